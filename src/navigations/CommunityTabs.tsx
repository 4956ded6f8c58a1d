import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CommunityLoader } from '../components/content/CommunityLoader';
import { wrapTabInErrorBoundary } from '../components/states/ErrorBoundaries';
import type { CommunityTabName, CommunityTabProps, ScreenProps } from '../constants/routes';
import { AnnouncementListScreen } from '../screens/Announcements/AnnouncementListScreen';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen/CalendarScreen';
import { CommunityHomeScreen } from '../screens/Communities/CommunityHomeScreen/CommunityHomeScreen';
import { CommunityTab } from '../screens/Communities/CommunityHomeScreen/CommunityTab';
import { ThreadListScreen } from '../screens/Discussions/ThreadListScreen';
import { FileListScreen } from '../screens/Files/FileListScreen/FileListScreen';
import { MemberListScreen } from '../screens/Members/MemberListScreen/MemberListScreen';
import { PollListScreen } from '../screens/Polls/PollListScreen';
import { TabBar, type TabItem } from './TabBar';

const Tabs = createBottomTabNavigator<Record<CommunityTabName, undefined>>();

const HOME_TAB = 'Announcements';

const TAB_SCREENS: [CommunityTabName, ComponentType<CommunityTabProps>][] = [
  ['Announcements', AnnouncementListScreen],
  ['Polls', PollListScreen],
  ['Discussions', ThreadListScreen],
  ['Calendar', CalendarScreen],
  ['Files', FileListScreen],
  ['Members', MemberListScreen],
];

export function CommunityTabs({ route, navigation }: ScreenProps<'Community'>) {
  const { t } = useTranslation();
  const { communityId, initialTab = HOME_TAB } = route.params;
  const [isHeaderExpanded, setIsHeaderExpanded] = useState(initialTab === HOME_TAB);

  const items: Record<CommunityTabName, TabItem> = {
    Announcements: {
      label: t('tabs.announcements'),
      icon: 'bullhorn-outline',
      activeIcon: 'bullhorn',
    },
    Polls: { label: t('tabs.polls'), icon: 'vote-outline', activeIcon: 'vote' },
    Discussions: { label: t('tabs.discussions'), icon: 'forum-outline', activeIcon: 'forum' },
    Calendar: {
      label: t('tabs.calendar'),
      icon: 'calendar-month-outline',
      activeIcon: 'calendar-month',
    },
    Files: { label: t('tabs.files'), icon: 'folder-outline', activeIcon: 'folder' },
    Members: {
      label: t('tabs.members'),
      icon: 'account-multiple-outline',
      activeIcon: 'account-multiple',
    },
  };

  return (
    <CommunityLoader communityId={communityId}>
      {(community) => (
        <CommunityHomeScreen
          community={community}
          isHeaderExpanded={isHeaderExpanded}
          onSelectCommunity={(id) => navigation.setParams({ communityId: id })}
        >
          <Tabs.Navigator
            screenLayout={wrapTabInErrorBoundary}
            initialRouteName={initialTab}
            backBehavior="none"
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} items={items} />}
          >
            {TAB_SCREENS.map(([name, TabScreen]) => (
              <Tabs.Screen key={name} name={name}>
                {() => (
                  <CommunityTab
                    key={community.id}
                    isHome={name === HOME_TAB}
                    onHeaderExpandedChange={setIsHeaderExpanded}
                  >
                    <TabScreen community={community} />
                  </CommunityTab>
                )}
              </Tabs.Screen>
            ))}
          </Tabs.Navigator>
        </CommunityHomeScreen>
      )}
    </CommunityLoader>
  );
}
