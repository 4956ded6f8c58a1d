import { screen } from '@testing-library/react-native';
import { buildPage } from '../../builders/common';
import { buildRootPost, buildThread } from '../../builders/discussions';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, typeText } from '../../support/renderApp';
import { POSTS_URL, renderThread, serveThread } from './renderThread';

it('saves an edited title', async () => {
  serveThread([], buildThread({ canEditTitle: true }));
  server.onPatch('/threads/boiler').reply(200, buildThread());
  await renderThread();
  await pressControl('Menu');
  await pressSheetButton('Edit title');
  await typeText('Title', 'No heat');

  await pressControl('Save');

  expect(listRequestBodies('patch', '/threads/boiler')).toEqual([{ title: 'No heat' }]);
});

it.each([
  [1, /The title and the replies stay/],
  [0, /erased, including its title/],
])(
  'says what deleting the first message does to the title when replyCount=%i',
  async (replyCount, expectedMessage) => {
    serveThread([], buildThread({ replyCount }));
    server.onGet(POSTS_URL).reply(200, buildPage([buildRootPost({ isOwn: true })]));
    await renderThread();
    await pressControl('Message options');

    await pressSheetButton('Delete');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);
