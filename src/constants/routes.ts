import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CommunityResponse, ReportCreate } from '../api/schema';

export type RootTabParams = Record<'Home' | 'Communities' | 'Inbox' | 'Settings', undefined>;

export type CommunityTabName =
  'Announcements' | 'Polls' | 'Discussions' | 'Calendar' | 'Files' | 'Members';

type InCommunity = { communityId: string };
type InMeeting = { meetingId: string };

export type ReportTarget = Pick<ReportCreate, 'communityId' | 'targetType' | 'targetId'>;

export type RootStackParams = {
  SignIn: undefined;
  SignInCode: { email: string; code?: string };
  Welcome: undefined;
  UpdateRequired: undefined;
  Tabs: NavigatorScreenParams<RootTabParams> | undefined;

  JoinOrCreate: { code?: string } | undefined;
  AwaitingApproval: InCommunity;
  Community: InCommunity & { initialTab?: CommunityTabName };
  CommunityAbout: InCommunity;
  CommunitySettings: InCommunity;
  CoverEditor: InCommunity;
  SubCommunities: InCommunity;
  SubCommunityEditor: InCommunity;
  MemberDirectory: InCommunity;
  AddMembers: InCommunity & { parentId: string };
  Invite: InCommunity;
  JoinRequests: InCommunity;
  Search: InCommunity;

  Roster: InCommunity;
  RosterImport: InCommunity & {
    file: { uri: string; name: string; type: string; sizeBytes: number };
  };
  RosterEntry: { entryId: string };
  RosterEntryEditor: InCommunity | { entryId: string };
  RosterLink: InCommunity & { entryId: string };

  Announcement: { announcementId: string };
  AnnouncementEditor: InCommunity | { announcementId: string };
  AnnouncementVersions: { announcementId: string };
  DeletedAnnouncements: InCommunity;
  Recipients: { announcementId: string; acknowledged: boolean };

  Poll: { pollId: string };
  PollEditor:
    | (InCommunity & { agendaItemId?: string })
    | { pollId: string }
    | { tiedPollId: string }
    | { sourcePollId: string };
  PollVoters: { pollId: string };
  PaperCount: { pollId: string };
  PollVotes: { pollId: string };
  PollComments: { pollId: string; optionId?: string };
  PollAddendum: { pollId: string };
  PollOutcome: { pollId: string };

  Thread: { threadId: string; postId?: string };
  Reactions: { postId: string };
  ThreadEditor: InCommunity;
  ThreadTitle: { threadId: string };

  Event: { eventId: string };
  EventEditor:
    | (InCommunity & { startDate?: string })
    | { eventId: string }
    | { sourceEventId: string; extendsSeries?: boolean }
    | { pollId: string; optionId: string };
  Attendees: { eventId: string };
  CalendarFeed: InCommunity;

  Meeting: InMeeting & { code?: string };
  MeetingRules: InMeeting | (InCommunity & { eventId: string });
  AgendaItem: InMeeting & { itemId: string };
  AgendaItemEditor: (InMeeting & InCommunity) | { itemId: string };
  AmendmentEditor: { motionId: string };
  ProxyHolder: InMeeting & InCommunity & { voterId: string };
  SignedProxy: InMeeting & { voterId: string };
  Chair: InMeeting;
  ShowOfHands: InMeeting & { pollId: string };
  NoteEditor: { itemId: string; noteId: string };
  Minutes: InMeeting;
  MinutesAttendees: InMeeting;
  MinutesCorrection: InMeeting;
  MinutesList: InCommunity;

  File: { fileId: string };
  Directory: InCommunity & { directoryId: string };

  Report: ReportTarget;
  Hide: ReportTarget;
  Moderation: InCommunity & { initialSection?: 'reports' | 'appeals' };
  Decisions: { refId: string } | undefined;
  Appeal: { actionId: string };

  DisplayName: undefined;
  NotificationSettings: undefined;
  QuietHours: undefined;
  BlockedMembers: undefined;
  Outbox: undefined;
  DeleteAccount: undefined;
  Servers: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type CommunityTabProps = { community: CommunityResponse };
