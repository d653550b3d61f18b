import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Profile } from '../../../api/generated';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import type { FollowListKind } from '../../../hooks/queries/follows';
import { formatCount } from '../../../i18n/format';
import { sizes, spacing } from '../../../styles/tokens';

type StatProps = { count: number; unit: string; onPress?(): void };

function Stat({ count, unit, onPress }: StatProps) {
  const countText = formatCount(count);
  const content = (
    <>
      <AppText variant="subhead">{countText}</AppText>
      <AppText variant="small" tone="textSecondary">
        {unit}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      label={`${countText} ${unit}`}
      onPress={onPress}
      style={styles.stat}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.stat}>
      {content}
    </View>
  );
}

type Props = { profile: Profile };

export function ProfileStats({ profile }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: userId, username, placeCount, followerCount } = profile;
  const openList = (kind: FollowListKind) =>
    navigation.dispatch(
      StackActions.push('FollowList', { userId, username, kind }),
    );

  return (
    <View style={styles.stats}>
      <Stat
        count={placeCount}
        unit={t('people.placeUnit', { count: placeCount })}
      />
      <Stat
        count={followerCount}
        unit={t('people.followerUnit', { count: followerCount })}
        onPress={() => openList('followers')}
      />
      <Stat
        count={profile.followeeCount}
        unit={t('people.followeeUnit')}
        onPress={() => openList('followees')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  stat: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
