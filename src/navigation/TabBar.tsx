import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useUnreadChatCount } from '../hooks/queries/chats';
import { createThemedStyles } from '../styles/theme';
import { fixedColors, radii, spacing } from '../styles/tokens';

const TABS = {
  Map: { icon: 'map', label: 'tabs.map' },
  Discover: { icon: 'compass', label: 'tabs.discover' },
  Chats: { icon: 'chatbubble', label: 'tabs.chats' },
  OwnProfile: { icon: 'person', label: 'tabs.profile' },
} as const;

/** iOS's inset is mostly empty, but Android's may be filled by the navigation buttons. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadChatCount();

  function renderTab(name: keyof typeof TABS, badgeCount = 0) {
    const { icon, label } = TABS[name];
    const isActive = state.routes[state.index]?.name === name;
    const tone = isActive ? 'text' : 'textTertiary';
    return (
      <Touchable
        label={
          badgeCount > 0
            ? t('tabs.chatsUnread', { count: badgeCount })
            : t(label)
        }
        accessibilityState={{ selected: isActive }}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon
          name={isActive ? icon : `${icon}-outline`}
          size={23}
          tone={tone}
        />
        <AppText
          variant="captionBold"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
        >
          {t(label)}
        </AppText>
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="captionBold"
              color={fixedColors.white}
              allowFontScaling={false}
            >
              {Math.min(badgeCount, 99)}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) },
      ]}
    >
      {renderTab('Map')}
      {renderTab('Discover')}
      <Touchable
        label={t('tabs.createPlace')}
        onPress={() => navigation.navigate('CreatePlace')}
        style={styles.tab}
      >
        <View style={styles.cameraButton}>
          <Icon name="camera" size={24} color={fixedColors.ink} />
        </View>
      </Touchable>
      {renderTab('Chats', unreadCount)}
      {renderTab('OwnProfile')}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  cameraButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: '55%',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: fixedColors.newBadge,
  },
}));
