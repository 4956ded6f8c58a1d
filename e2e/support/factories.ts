import dayjs from 'dayjs';
import type {
  ActionCreate,
  AnnouncementCreate,
  AnnouncementDetail,
  BallotRequest,
  CommunityCreate,
  CommunityResponse,
  EventCreate,
  EventDetail,
  PollCreate,
  PollDetail,
  PostCreate,
  PostResponse,
  ReportCreate,
  RsvpAnswer,
  ThreadCreate,
  ThreadDetail,
} from '../../src/api/schema';
import type { User } from './users';

type Entity = { id: string };

export function createCommunity(organizer: User, overrides: Partial<CommunityCreate> = {}) {
  const body: Partial<CommunityCreate> = { name: 'Elm St Tenants', ...overrides };
  return organizer.api.post<CommunityResponse>('/communities', body);
}

export async function acceptInvite(user: User, community: CommunityResponse) {
  await user.api.post(`/invites/${community.inviteCode}/accept`);
}

export function createAnnouncement(
  author: User,
  community: Entity,
  overrides: Partial<AnnouncementCreate> = {},
) {
  const body: AnnouncementCreate = {
    title: 'Water is off on Friday',
    body: 'From nine until noon.',
    requiresAck: true,
    ...overrides,
  };
  return author.api.post<AnnouncementDetail>(`/communities/${community.id}/announcements`, body);
}

export function createPoll(author: User, community: Entity, overrides: Partial<PollCreate> = {}) {
  const config = overrides.config ?? {
    kind: 'yes_no',
    threshold: 'majority',
    thresholdBase: 'votes_cast',
  };
  const body: Partial<PollCreate> = {
    kind: config.kind,
    config,
    question: 'Should we hire a lawyer?',
    liveResults: true,
    closesAt: dayjs().add(3, 'day').toISOString(),
    ...overrides,
  };
  return author.api.post<PollDetail>(`/communities/${community.id}/polls`, body);
}

export async function castBallot(voter: User, poll: Entity, answer: BallotRequest['answer']) {
  await voter.api.put(`/polls/${poll.id}/ballot`, { answer });
}

export function createThread(
  author: User,
  community: Entity,
  overrides: Partial<ThreadCreate> = {},
) {
  const body: ThreadCreate = { title: 'Broken elevator', body: 'It stopped again.', ...overrides };
  return author.api.post<ThreadDetail>(`/communities/${community.id}/threads`, body);
}

export function createPost(author: User, thread: Entity, post: PostCreate) {
  return author.api.post<PostResponse>(`/threads/${thread.id}/posts`, post);
}

export function createEvent(author: User, community: Entity, overrides: Partial<EventCreate> = {}) {
  const startsAt = dayjs().add(2, 'day');
  const body: Partial<EventCreate> = {
    title: 'General meeting',
    startsAt: startsAt.toISOString(),
    endsAt: startsAt.add(1, 'hour').toISOString(),
    ...overrides,
  };
  return author.api.post<EventDetail>(`/communities/${community.id}/events`, body);
}

export async function sendRsvp(user: User, event: Entity, answer: RsvpAnswer) {
  await user.api.put(`/events/${event.id}/rsvp`, { answer });
}

/** The root post of a general thread has the thread's id. */
export function buildRootPostTarget(thread: ThreadDetail) {
  return { communityId: thread.communityId, targetType: 'post', targetId: thread.id } as const;
}

export async function createReport(reporter: User, report: Omit<ReportCreate, 'note'>) {
  await reporter.api.post('/reports', report);
}

export async function createModerationAction(moderator: User, action: ActionCreate) {
  await moderator.api.post('/moderation-actions', action);
}
