import { screen } from '@testing-library/react-native';
import { buildPage } from '../../builders/common';
import { buildThread, buildThreadSummary } from '../../builders/discussions';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, typeText } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const THREADS_URL = '/communities/elm/threads';

it('shows the unread count and the latest reply of a thread', async () => {
  server.onGet(THREADS_URL).reply(200, buildPage([buildThreadSummary({ unreadCount: 3 })]));

  await renderCommunityTab('Discussions');

  expect(screen.getByText('3 new')).toBeOnTheScreen();
  expect(screen.getByText('Mine is cold too.')).toBeOnTheScreen();
});

it.each([
  ['Mine is cold too.', 'ltr'],
  ['شقتي باردة أيضًا.', 'rtl'],
] as const)(
  'truncates the preview "%s" in its own direction',
  async (latestExcerpt, writingDirection) => {
    const thread = buildThreadSummary({ latestExcerpt, latestAuthorName: 'أمل خوري' });
    server.onGet(THREADS_URL).reply(200, buildPage([thread]));

    await renderCommunityTab('Discussions');

    expect(screen.getByText(latestExcerpt)).toHaveStyle({ writingDirection });
  },
);

it('labels a thread whose title was erased', async () => {
  server.onGet(THREADS_URL).reply(200, buildPage([buildThreadSummary({ title: '' })]));

  await renderCommunityTab('Discussions');

  expect(screen.getByText('Discussion without a title')).toBeOnTheScreen();
});

it('lets a member start a thread and opens it', async () => {
  server.onGet(THREADS_URL).reply(200, buildPage([]));
  server.onPost(THREADS_URL).reply(201, buildThread());
  const { navigation } = await renderCommunityTab('Discussions');
  await pressControl('New discussion');
  await typeText('Title', 'Broken boiler');
  await typeText('Message', 'Who else has no heat?');

  await pressControl('Start discussion');

  expect(listRequestBodies('post', THREADS_URL)).toMatchObject([
    { title: 'Broken boiler', body: 'Who else has no heat?' },
  ]);
  expect(navigation.getCurrentRoute()?.name).toBe('Thread');
});
