import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';

type Props = { title: string; message?: string };

export function ImportHeading({ title, message }: Props) {
  return (
    <View aria-live="polite">
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {message && <AppText tone="textSecondary">{message}</AppText>}
    </View>
  );
}
