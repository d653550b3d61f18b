import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { RowGroup } from '../../../components/common/RowGroup';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { SupportRow } from '../../../components/safety/SupportRow';
import { spacing } from '../../../styles/tokens';

type Props = { name: 'terms' | 'privacy' | 'credits' };

export function LegalDocument({ name }: Props) {
  const { t } = useTranslation();
  const { title, summary, sections } = t(`legal.${name}`, {
    returnObjects: true,
  });

  return (
    <Screen title={title}>
      <ScrollBody contentContainerStyle={styles.content}>
        <AppText variant="heading">{summary}</AppText>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="subhead">
              {heading}
            </AppText>
            {paragraphs.map(paragraph => (
              <AppText key={paragraph} selectable tone="textSecondary">
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
        <RowGroup>
          <SupportRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.sm },
});
