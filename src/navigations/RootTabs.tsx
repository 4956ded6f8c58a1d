import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useGetUnreadCountQuery } from '../api/notifications';
import { wrapTabInErrorBoundary } from '../components/states/ErrorBoundaries';
import type { RootTabParams } from '../constants/routes';
import { CommunityListScreen } from '../screens/Communities/CommunityListScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { InboxScreen } from '../screens/Inbox/InboxScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TabBar, type TabItem } from './TabBar';
import { useEntryNavigation } from './useEntryNavigation';

const Tabs = createBottomTabNavigator<RootTabParams>();

export function RootTabs() {
  const { t } = useTranslation();
  const { currentData: unread } = useGetUnreadCountQuery();
  useEntryNavigation();

  const items: Record<keyof RootTabParams, TabItem> = {
    Home: { label: t('tabs.home'), icon: 'home-variant-outline', activeIcon: 'home-variant' },
    Communities: {
      label: t('tabs.communities'),
      icon: 'account-group-outline',
      activeIcon: 'account-group',
    },
    Inbox: {
      label: t('tabs.inbox'),
      icon: 'bell-outline',
      activeIcon: 'bell',
      badgeCount: unread?.count,
    },
    Settings: { label: t('tabs.settings'), icon: 'cog-outline', activeIcon: 'cog' },
  };

  return (
    <Tabs.Navigator
      screenLayout={wrapTabInErrorBoundary}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} items={items} />}
    >
      <Tabs.Screen name="Home" component={DashboardScreen} />
      <Tabs.Screen name="Communities" component={CommunityListScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
