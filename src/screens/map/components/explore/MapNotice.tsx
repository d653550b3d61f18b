import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { sizes, spacing } from '../../../../styles/tokens';
import { MapCard } from '../MapDock';

type Props = {
  title: string;
  message?: string;
  leading?: ReactNode;
  /** Beside the text while both fit on a line, otherwise below it. */
  trailing?: ReactNode;
  /** Below the text. */
  children?: ReactNode;
};

export function MapNotice({
  title,
  message,
  leading,
  trailing,
  children,
}: Props) {
  return (
    <MapCard>
      <View style={styles.row}>
        {leading}
        <View style={styles.text}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          {message && (
            <AppText variant="small" tone="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: 6,
  },
  text: { flexGrow: 1, flexBasis: 130 },
});
