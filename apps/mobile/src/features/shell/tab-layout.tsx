import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../i18n';
import { FONTS, Icon, useColors } from '../../ui';
import { useUnreadChatCount } from '../chat/use-unread-chat-count';
import { shellStrings } from './strings';

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const TABS = [
  { name: 'index', titleKey: 'home', icon: House },
  { name: 'chat', titleKey: 'chat', icon: MessageCircle },
  { name: 'tasks', titleKey: 'tasks', icon: SquareCheckBig },
  { name: 'schedule', titleKey: 'schedule', icon: CalendarDays },
  { name: 'more', titleKey: 'more', icon: LayoutGrid },
] as const;

const TabNavigator = memo(function TabNavigator({ unreadCount }: { unreadCount: number }): ReactElement {
  const t = useStrings(shellStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const badgeOptions = {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('unreadCount', { name: t('chat'), count: unreadCount }),
  };

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
        tabBarBadgeStyle: {
          backgroundColor: colors.primary,
          color: colors.onPrimary,
          fontFamily: FONTS.semibold,
          fontSize: 11,
        },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => <Icon icon={icon} size={24} color={focused ? 'primary' : 'textMuted'} />,
            ...(name === 'chat' && unreadCount > 0 && badgeOptions),
          }}
        />
      ))}
    </Tabs>
  );
});

/** Every message changes the channel list, but the tab bar renders again only when the count changes. */
export function TabLayout(): ReactElement {
  return <TabNavigator unreadCount={useUnreadChatCount()} />;
}
