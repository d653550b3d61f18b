import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MeetupAudience } from '../../../api/generated';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Touchable } from '../../../components/common/Touchable';
import {
  AUDIENCE_ICONS,
  AUDIENCES,
} from '../../../components/meetup/audiences';
import { createThemedStyles } from '../../../styles/theme';
import { radii, spacing } from '../../../styles/tokens';
import { SelectionMark } from '../../../components/common/SelectionMark';

type Props = { value: MeetupAudience; onChange(value: MeetupAudience): void };

export function AudiencePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <SectionHeader title={t('meetups.audience')} />
      <View
        role="radiogroup"
        aria-label={t('meetups.audience')}
        style={styles.card}
      >
        {AUDIENCES.map(audience => {
          const title = t(`meetups.audiences.${audience}`);
          const hint = t(`meetups.audienceHints.${audience}`);
          const isSelected = audience === value;
          return (
            <Touchable
              key={audience}
              role="radio"
              label={`${title}, ${hint}`}
              aria-checked={isSelected}
              onPress={() => onChange(audience)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <ListRow
                icon={AUDIENCE_ICONS[audience]}
                title={title}
                subtitle={hint}
                trailing={<SelectionMark isSelected={isSelected} />}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  option: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  selected: { backgroundColor: colors.surfaceSecondary },
}));
