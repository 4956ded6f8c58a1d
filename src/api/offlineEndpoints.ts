import { agendaApi } from './agenda';
import { announcementsApi } from './announcements';
import type { QueryEndpoint } from './baseApi';
import { communitiesApi } from './communities';
import { conversationApi } from './conversation';
import { dashboardApi } from './dashboard';
import { discussionsApi } from './discussions';
import { eventsApi } from './events';
import { filesApi } from './files';
import { identityApi } from './identity';
import { meetingsApi } from './meetings';
import { membershipsApi } from './memberships';
import { minutesApi } from './minutes';
import { moderationApi } from './moderation';
import { notificationsApi } from './notifications';
import { flattenPages, type Page } from './paging';
import { pollsApi } from './polls';
import { rosterApi } from './roster';
import type { Dashboard, NotificationResponse, PollDetail, RosterEntryResponse } from './schema';

type OfflineOptions<Data> = {
  /** Other screens open through this response, so the size limit excludes it last. */
  isEntryPoint?: boolean;
  /** Removes what must not be written to disk. */
  redactData?(data: Data): Data;
};

/** Returns the communities of the stored detail that a list belongs to. */
type FindParentIds = (endpoint: { name: string }, id: string) => string[] | undefined;

type OfflineEndpoint = OfflineOptions<unknown> & {
  endpoint: QueryEndpoint<unknown, unknown>;
  /** The response is kept only if these are known, and the user is a member of all of them. */
  listCommunityIds(data: unknown, arg: unknown, findParentIds: FindParentIds): string[] | undefined;
};

function keepOffline<Arg, Data>(
  endpoint: QueryEndpoint<Arg, Data>,
  listCommunityIds: NoInfer<
    (data: Data, arg: Arg, findParentIds: FindParentIds) => string[] | undefined
  >,
  options: NoInfer<OfflineOptions<Data>> = {},
): OfflineEndpoint {
  return { endpoint, listCommunityIds, ...options };
}

type InCommunity = { communityId: string };

const { getAnnouncement, listAnnouncements, listRecipients } = announcementsApi.endpoints;
const { getPoll, listPolls, listNamedVotes } = pollsApi.endpoints;
const { getThread, listThreads, listPosts, getOwnMute } = discussionsApi.endpoints;
const { getEvent, listEvents, listAttendees } = eventsApi.endpoints;

const listNoIds = () => [];
const listArgumentIds = (_data: unknown, communityId: string) => [communityId];
const listFilterIds = (_data: unknown, filter: InCommunity) => [filter.communityId];
const listDetailIds = (detail: InCommunity) => [detail.communityId];
const listRowIds = (data: { pages: Page<InCommunity>[] }) =>
  flattenPages(data).flatMap(listDetailIds);
const listDashboardIds = ({
  meetings = [],
  announcements,
  polls,
  events,
  files,
  threads,
}: Dashboard) =>
  [...meetings, ...announcements, ...polls, ...events, ...files, ...threads].flatMap(listDetailIds);

/** A declined applicant is alerted about a community that they never joined. */
function listNotificationIds(data: { pages: Page<NotificationResponse>[] }): string[] {
  return flattenPages(data)
    .filter(({ kind }) => kind !== 'join_declined')
    .flatMap(listDetailIds);
}

/** A live tally that was fetched just after an early ballot would reveal that ballot. */
function redactLiveAnonymousResults(poll: PollDetail): PollDetail {
  return poll.anonymous && poll.status === 'open' ? { ...poll, results: null } : poll;
}

/** The list does not show addresses, so a lost phone need not hold them. */
function redactEmails<Data extends { pages: Page<RosterEntryResponse>[] }>(data: Data): Data {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((entry) => ({ ...entry, email: null })),
  }));
  return { ...data, pages };
}

/** Only these responses are stored. Never add one that can hold an anonymous answer or a token. */
export const OFFLINE_ENDPOINTS = [
  keepOffline(communitiesApi.endpoints.listCommunities, listNoIds, { isEntryPoint: true }),
  keepOffline(dashboardApi.endpoints.getDashboard, listDashboardIds, { isEntryPoint: true }),
  keepOffline(identityApi.endpoints.listOverviews, (overviews) =>
    overviews.flatMap((overview) => listDetailIds(overview.nextEvent ?? overview)),
  ),
  keepOffline(identityApi.endpoints.getChecklist, listArgumentIds),
  keepOffline(identityApi.endpoints.listPins, listArgumentIds),
  keepOffline(listAnnouncements, listArgumentIds),
  keepOffline(getAnnouncement, listDetailIds),
  keepOffline(listRecipients, (_data, { id }, findParentIds) => findParentIds(getAnnouncement, id)),
  keepOffline(announcementsApi.endpoints.listAnnouncementVersions, (_data, id, findParentIds) =>
    findParentIds(getAnnouncement, id),
  ),
  keepOffline(announcementsApi.endpoints.listDeletedAnnouncements, listArgumentIds),
  keepOffline(listPolls, listFilterIds),
  keepOffline(getPoll, listDetailIds, { redactData: redactLiveAnonymousResults }),
  keepOffline(listNamedVotes, (_data, id, findParentIds) => findParentIds(getPoll, id)),
  keepOffline(listThreads, listArgumentIds),
  keepOffline(getThread, listDetailIds),
  keepOffline(listPosts, (_data, { threadId }, findParentIds) =>
    findParentIds(getThread, threadId),
  ),
  keepOffline(conversationApi.endpoints.listBlockedUsers, listNoIds),
  keepOffline(getOwnMute, listArgumentIds),
  keepOffline(listEvents, listFilterIds),
  keepOffline(getEvent, listDetailIds),
  keepOffline(listAttendees, (_data, { id }, findParentIds) => findParentIds(getEvent, id)),
  keepOffline(meetingsApi.endpoints.getMeeting, listDetailIds),
  keepOffline(agendaApi.endpoints.getAgendaItem, listDetailIds),
  keepOffline(minutesApi.endpoints.listMinutes, listArgumentIds),
  keepOffline(minutesApi.endpoints.getMinutes, listDetailIds),
  keepOffline(filesApi.endpoints.getFileStore, listArgumentIds),
  keepOffline(filesApi.endpoints.listFiles, listFilterIds),
  keepOffline(filesApi.endpoints.getFile, listDetailIds),
  keepOffline(membershipsApi.endpoints.listMembers, listFilterIds),
  keepOffline(membershipsApi.endpoints.listJoinRequests, listArgumentIds),
  keepOffline(membershipsApi.endpoints.listOwnJoinRequests, listNoIds),
  keepOffline(rosterApi.endpoints.listRosterEntries, listFilterIds, { redactData: redactEmails }),
  keepOffline(rosterApi.endpoints.getRosterSummary, listArgumentIds),
  keepOffline(rosterApi.endpoints.getOwnRosterStatus, listArgumentIds),
  // The moderation queue and history are absent, because they can quote an anonymous answer.
  keepOffline(moderationApi.endpoints.getQueueCounts, listArgumentIds),
  keepOffline(moderationApi.endpoints.listOwnActions, listRowIds),
  keepOffline(notificationsApi.endpoints.listNotifications, listNotificationIds),
  keepOffline(notificationsApi.endpoints.getUnreadCount, listNoIds),
  keepOffline(notificationsApi.endpoints.listPreferences, listArgumentIds),
  keepOffline(notificationsApi.endpoints.getEmailAlerts, listNoIds),
  keepOffline(notificationsApi.endpoints.getQuietHours, listNoIds),
];
