import { type Locator, type Page, test } from '@playwright/test';
import type {
  Dashboard,
  PageCommunityResponse,
  PageMember,
  PageRosterEntryResponse,
  PostPage,
  PageThreadSummary,
} from '../../src/api/schema';
import { getButton, getTab, pressButton } from '../support/controls';
import { createPoll } from '../support/factories';
import { openCommunityTab, signIn } from '../support/navigation';
import { authenticateUser } from '../support/users';
import { countMountedRows, stallApi, timeClick, timeRestart } from './measurements';

const ORGANIZER_EMAIL = 'member0@example.org';
/** Belongs to all ten communities of the dataset. */
const MEMBER_EMAIL = 'member9@example.org';
const COMMUNITY_NAME = 'Tenants';
const SCROLLED_SCREEN_COUNT = 60;

const printMetrics = (figures: object) => process.stdout.write(`${JSON.stringify(figures)}\n`);
const getItem = (page: Page, text: string) => page.getByRole('button').filter({ hasText: text });

async function signInMember(page: Page, email = MEMBER_EMAIL) {
  const { api } = await authenticateUser(page.request, email);
  const { items } = await api.get<PageCommunityResponse>('/communities');
  await signIn(page, { email });
  return { api, communityId: items[0]?.rootId ?? '' };
}

/** Times the first visit, runs `measureExtraMetrics`, then times a visit from the cache after a restart. */
async function timeScreen(
  page: Page,
  text: string,
  findControl: () => Promise<Locator>,
  measureExtraMetrics: () => Promise<object> = async () => ({}),
) {
  const firstVisitMs = await timeClick(await findControl(), text);
  const otherFigures = await measureExtraMetrics();
  await stallApi(page, text);
  await page.goto('/');
  const cachedMs = await timeClick(await findControl(), text);
  printMetrics({ firstVisitMs, cachedMs, ...otherFigures });
}

test('dashboard', async ({ page }) => {
  const { api } = await signInMember(page);
  const { polls } = await api.get<Dashboard>('/dashboard');
  const question = polls[0]?.question ?? '';
  await stallApi(page, question);
  printMetrics({ cachedStartMs: await timeRestart(page, question) });
});

test('member directory', async ({ page }) => {
  const { api, communityId } = await signInMember(page);
  const { items } = await api.get<PageMember>(`/communities/${communityId}/members`);
  await timeScreen(
    page,
    items[0]?.displayName ?? '',
    async () => {
      await openCommunityTab(page, 'Calendar', COMMUNITY_NAME);
      return getTab(page, 'Members');
    },
    async () => ({
      mountedRowCount: await countMountedRows(
        page,
        getItem(page, 'Building'),
        SCROLLED_SCREEN_COUNT,
      ),
    }),
  );
});

test('thread of 2,000 posts', async ({ page }) => {
  // The dataset stores no bytes for its photos.
  await page.route('**/images/**', (route) => route.fulfill({ path: 'assets/icon.png' }));
  const { api, communityId } = await signInMember(page);
  const threads = await api.get<PageThreadSummary>(`/communities/${communityId}/threads`);
  const thread = threads.items.find(({ replyCount }) => replyCount > 1_900);
  const posts = await api.get<PostPage>(`/threads/${thread?.id}/posts`);
  // A thread without unread posts opens at its first post on every visit.
  await api.put(`/threads/${thread?.id}/read-marker`, { lastPostNumber: thread?.lastPostNumber });
  const rows = getButton(page, 'Reply');
  await timeScreen(
    page,
    posts.items[0]?.body ?? '',
    async () => {
      await openCommunityTab(page, 'Discussions', COMMUNITY_NAME);
      return getItem(page, thread?.title ?? '');
    },
    async () => ({ mountedRowCount: await countMountedRows(page, rows, SCROLLED_SCREEN_COUNT) }),
  );
});

test('ranked ballot of 30 options', async ({ page }) => {
  const { communityId } = await signInMember(page);
  const labels = Array.from({ length: 30 }, (_, index) => `Candidate ${index + 10}`);
  await createPoll(
    await authenticateUser(page.request, ORGANIZER_EMAIL),
    { id: communityId },
    {
      question: 'Who should chair?',
      config: { kind: 'ranked', seatCount: 1 },
      options: labels.map((label) => ({ label })),
    },
  );
  await timeScreen(
    page,
    'Candidate 39',
    async () => {
      await openCommunityTab(page, 'Polls', COMMUNITY_NAME);
      return getItem(page, 'Who should chair?');
    },
    async () => {
      for (const label of labels.slice(0, -1)) await pressButton(page, label);
      return { lastRankMs: await timeClick(getButton(page, 'Candidate 39'), '30\nCandidate 39') };
    },
  );
});

test('first start', async ({ page }) => {
  printMetrics({ firstStartMs: await timeRestart(page, 'Sign in with your e-mail') });
});

test('member list', async ({ page }) => {
  const { api, communityId } = await signInMember(page, ORGANIZER_EMAIL);
  const { items } = await api.get<PageRosterEntryResponse>(`/communities/${communityId}/roster`);
  await timeScreen(page, items[0]?.displayName ?? '', async () => {
    await openCommunityTab(page, 'Members', COMMUNITY_NAME);
    return getItem(page, 'Only organizers see it');
  });
});

test('meeting', async ({ page }) => {
  await signInMember(page);
  await timeScreen(page, 'Item 2', async () => getButton(page, /Go to the meeting/).first());
});

test('minutes', async ({ page }) => {
  await signInMember(page);
  await timeScreen(page, 'Item 2', async () => {
    await openCommunityTab(page, 'Files', COMMUNITY_NAME);
    await getItem(page, 'Meeting minutes').click();
    return getItem(page, 'General meeting');
  });
});
