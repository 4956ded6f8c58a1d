import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { wrapScreenInErrorBoundary } from '../components/states/ErrorBoundaries';
import type { RootStackParams } from '../constants/routes';
import { useRegistryState, useServerRegistry } from '../context/ServersContext';
import { useSession } from '../context/SessionContext';
import { useServerStatus } from '../hooks/useServerStatus';
import { AnnouncementEditorScreen } from '../screens/Announcements/AnnouncementEditorScreen/AnnouncementEditorScreen';
import { AnnouncementScreen } from '../screens/Announcements/AnnouncementScreen/AnnouncementScreen';
import { AnnouncementVersionsScreen } from '../screens/Announcements/AnnouncementVersionsScreen';
import { DeletedAnnouncementsScreen } from '../screens/Announcements/DeletedAnnouncementsScreen';
import { RecipientsScreen } from '../screens/Announcements/RecipientsScreen';
import { SignInCodeScreen } from '../screens/Auth/SignInCodeScreen/SignInCodeScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen/SignInScreen';
import { AttendeesScreen } from '../screens/Calendar/AttendeesScreen';
import { CalendarFeedScreen } from '../screens/Calendar/CalendarFeedScreen';
import { EventEditorScreen } from '../screens/Calendar/EventEditorScreen/EventEditorScreen';
import { EventScreen } from '../screens/Calendar/EventScreen/EventScreen';
import { AwaitingApprovalScreen } from '../screens/Communities/AwaitingApprovalScreen';
import { CommunityAboutScreen } from '../screens/Communities/CommunityAboutScreen';
import { CommunitySettingsScreen } from '../screens/Communities/CommunitySettingsScreen';
import { CoverEditorScreen } from '../screens/Communities/CoverEditorScreen';
import { JoinOrCreateScreen } from '../screens/Communities/JoinOrCreateScreen/JoinOrCreateScreen';
import { SearchScreen } from '../screens/Communities/SearchScreen';
import { SubCommunitiesScreen } from '../screens/Communities/SubCommunitiesScreen';
import { SubCommunityEditorScreen } from '../screens/Communities/SubCommunityEditorScreen';
import { ReactionsScreen } from '../screens/Discussions/ReactionsScreen';
import { ThreadEditorScreen } from '../screens/Discussions/ThreadEditorScreen';
import { ThreadScreen } from '../screens/Discussions/ThreadScreen/ThreadScreen';
import { ThreadTitleScreen } from '../screens/Discussions/ThreadTitleScreen';
import { DirectoryScreen } from '../screens/Files/DirectoryScreen';
import { FileScreen } from '../screens/Files/FileScreen';
import { AgendaItemEditorScreen } from '../screens/Meetings/AgendaItemEditorScreen';
import { AgendaItemScreen } from '../screens/Meetings/AgendaItemScreen';
import { AmendmentEditorScreen } from '../screens/Meetings/AmendmentEditorScreen';
import { ChairScreen } from '../screens/Meetings/ChairScreen/ChairScreen';
import { MeetingRulesScreen } from '../screens/Meetings/MeetingRulesScreen';
import { MeetingScreen } from '../screens/Meetings/MeetingScreen/MeetingScreen';
import { MinutesAttendeesScreen } from '../screens/Meetings/MinutesAttendeesScreen';
import { MinutesCorrectionScreen } from '../screens/Meetings/MinutesCorrectionScreen';
import { MinutesListScreen } from '../screens/Meetings/MinutesListScreen';
import { MinutesScreen } from '../screens/Meetings/MinutesScreen/MinutesScreen';
import { NoteEditorScreen } from '../screens/Meetings/notes/NoteEditorScreen';
import { ProxyHolderScreen } from '../screens/Meetings/ProxyHolderScreen';
import { ShowOfHandsScreen } from '../screens/Meetings/ShowOfHandsScreen';
import { SignedProxyScreen } from '../screens/Meetings/SignedProxyScreen';
import { AddMembersScreen } from '../screens/Members/AddMembersScreen';
import { InviteScreen } from '../screens/Members/InviteScreen';
import { JoinRequestsScreen } from '../screens/Members/JoinRequestsScreen';
import { MemberDirectoryScreen } from '../screens/Members/MemberDirectoryScreen';
import { AppealScreen } from '../screens/Moderation/AppealScreen';
import { DecisionsScreen } from '../screens/Moderation/DecisionsScreen';
import { HideScreen } from '../screens/Moderation/HideScreen';
import { ModerationScreen } from '../screens/Moderation/ModerationScreen/ModerationScreen';
import { ReportScreen } from '../screens/Moderation/ReportScreen';
import { PaperCountScreen } from '../screens/Polls/PaperCountScreen/PaperCountScreen';
import { PollAddendumScreen } from '../screens/Polls/PollAddendumScreen';
import { PollCommentsScreen } from '../screens/Polls/PollCommentsScreen';
import { PollEditorScreen } from '../screens/Polls/PollEditorScreen/PollEditorScreen';
import { PollOutcomeScreen } from '../screens/Polls/PollOutcomeScreen';
import { PollScreen } from '../screens/Polls/PollScreen/PollScreen';
import { PollVotersScreen } from '../screens/Polls/PollVotersScreen';
import { PollVotesScreen } from '../screens/Polls/PollVotesScreen';
import { DisplayNameScreen } from '../screens/Profile/DisplayNameScreen';
import { WelcomeScreen } from '../screens/Profile/WelcomeScreen';
import { RosterEntryEditorScreen } from '../screens/Roster/RosterEntryEditorScreen/RosterEntryEditorScreen';
import { RosterEntryScreen } from '../screens/Roster/RosterEntryScreen/RosterEntryScreen';
import { RosterImportScreen } from '../screens/Roster/RosterImportScreen/RosterImportScreen';
import { RosterLinkScreen } from '../screens/Roster/RosterLinkScreen';
import { RosterScreen } from '../screens/Roster/RosterScreen/RosterScreen';
import { AboutScreen } from '../screens/Servers/AboutScreen';
import { ConnectOverlay } from '../screens/Servers/ConnectOverlay';
import { ServersScreen } from '../screens/Servers/ServersScreen';
import { UpdateRequiredScreen } from '../screens/Servers/UpdateRequiredScreen';
import { BlockedMembersScreen } from '../screens/Settings/BlockedMembersScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen/DeleteAccountScreen';
import { NotificationSettingsScreen } from '../screens/Settings/NotificationSettingsScreen';
import { OutboxScreen } from '../screens/Settings/OutboxScreen';
import { QuietHoursScreen } from '../screens/Settings/QuietHoursScreen';
import { CommunityTabs } from './CommunityTabs';
import { RootTabs } from './RootTabs';

const Stack = createNativeStackNavigator<RootStackParams>();

const SIGNED_OUT_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

// Editors use only the modal animation, because a native modal would cover sheets and toasts.
const EDITOR_SCREENS = (
  <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
    <Stack.Screen name="CoverEditor" component={CoverEditorScreen} />
    <Stack.Screen name="CommunitySettings" component={CommunitySettingsScreen} />
    <Stack.Screen name="SubCommunityEditor" component={SubCommunityEditorScreen} />
    <Stack.Screen name="RosterEntryEditor" component={RosterEntryEditorScreen} />
    <Stack.Screen name="AnnouncementEditor" component={AnnouncementEditorScreen} />
    <Stack.Screen name="PollEditor" component={PollEditorScreen} />
    <Stack.Screen name="PollAddendum" component={PollAddendumScreen} />
    <Stack.Screen name="PollOutcome" component={PollOutcomeScreen} />
    <Stack.Screen name="ThreadEditor" component={ThreadEditorScreen} />
    <Stack.Screen name="ThreadTitle" component={ThreadTitleScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} />
    <Stack.Screen name="MeetingRules" component={MeetingRulesScreen} />
    <Stack.Screen name="AgendaItemEditor" component={AgendaItemEditorScreen} />
    <Stack.Screen name="AmendmentEditor" component={AmendmentEditorScreen} />
    <Stack.Screen name="ShowOfHands" component={ShowOfHandsScreen} />
    <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
    <Stack.Screen name="MinutesCorrection" component={MinutesCorrectionScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="Hide" component={HideScreen} />
    <Stack.Screen name="Appeal" component={AppealScreen} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
    <Stack.Screen name="QuietHours" component={QuietHoursScreen} />
  </Stack.Group>
);

const SIGNED_IN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={RootTabs} />
    <Stack.Screen name="Community" component={CommunityTabs} />
    <Stack.Screen name="JoinOrCreate" component={JoinOrCreateScreen} />
    <Stack.Screen name="AwaitingApproval" component={AwaitingApprovalScreen} />
    <Stack.Screen name="SubCommunities" component={SubCommunitiesScreen} />
    <Stack.Screen name="CommunityAbout" component={CommunityAboutScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="MemberDirectory" component={MemberDirectoryScreen} />
    <Stack.Screen name="AddMembers" component={AddMembersScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} />
    <Stack.Screen name="Roster" component={RosterScreen} />
    <Stack.Screen name="RosterImport" component={RosterImportScreen} />
    <Stack.Screen name="RosterEntry" component={RosterEntryScreen} />
    <Stack.Screen name="RosterLink" component={RosterLinkScreen} />
    <Stack.Screen name="Announcement" component={AnnouncementScreen} />
    <Stack.Screen name="AnnouncementVersions" component={AnnouncementVersionsScreen} />
    <Stack.Screen name="DeletedAnnouncements" component={DeletedAnnouncementsScreen} />
    <Stack.Screen name="Recipients" component={RecipientsScreen} />
    <Stack.Screen name="Poll" component={PollScreen} />
    <Stack.Screen name="PollVoters" component={PollVotersScreen} />
    <Stack.Screen name="PaperCount" component={PaperCountScreen} />
    <Stack.Screen name="PollVotes" component={PollVotesScreen} />
    <Stack.Screen name="PollComments" component={PollCommentsScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="Reactions" component={ReactionsScreen} />
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="Attendees" component={AttendeesScreen} />
    <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    <Stack.Screen name="Meeting" component={MeetingScreen} />
    <Stack.Screen name="AgendaItem" component={AgendaItemScreen} />
    <Stack.Screen name="ProxyHolder" component={ProxyHolderScreen} />
    <Stack.Screen name="SignedProxy" component={SignedProxyScreen} />
    <Stack.Screen name="Chair" component={ChairScreen} />
    <Stack.Screen name="Minutes" component={MinutesScreen} />
    <Stack.Screen name="MinutesAttendees" component={MinutesAttendeesScreen} />
    <Stack.Screen name="MinutesList" component={MinutesListScreen} />
    <Stack.Screen name="File" component={FileScreen} />
    <Stack.Screen name="Directory" component={DirectoryScreen} />
    <Stack.Screen name="Moderation" component={ModerationScreen} />
    <Stack.Screen name="Decisions" component={DecisionsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    {EDITOR_SCREENS}
  </>
);

const SCREEN_SETS = {
  updateRequired: <Stack.Screen name="UpdateRequired" component={UpdateRequiredScreen} />,
  signedOut: SIGNED_OUT_SCREENS,
  welcome: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  signedIn: SIGNED_IN_SCREENS,
};

function useScreenSetName(): keyof typeof SCREEN_SETS {
  const { profile } = useSession();
  const { data: serverStatus } = useServerStatus();
  if (serverStatus?.versionProblem) return 'updateRequired';
  if (!profile) return 'signedOut';
  return profile.displayName ? 'signedIn' : 'welcome';
}

export function RootStack() {
  const screenSetName = useScreenSetName();
  const { pendingLink } = useRegistryState(useServerRegistry());
  return (
    <>
      <Stack.Navigator
        screenLayout={wrapScreenInErrorBoundary}
        screenOptions={{ headerShown: false }}
      >
        {SCREEN_SETS[screenSetName]}
        <Stack.Screen name="Servers" navigationKey={screenSetName} component={ServersScreen} />
      </Stack.Navigator>
      {pendingLink && <ConnectOverlay link={pendingLink} />}
    </>
  );
}
