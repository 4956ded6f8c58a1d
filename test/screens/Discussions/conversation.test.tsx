import { act, fireEvent, screen } from '@testing-library/react-native';
import * as mentions from '../../../src/utils/mentions';
import { buildPage } from '../../builders/common';
import { buildPost } from '../../builders/discussions';
import { buildMember } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { advanceTime, pressControl, renderScreen, typeText } from '../../support/renderApp';
import { buildReplies, getComposer, POSTS_URL, renderThread, serveThread } from './renderThread';

const IRINA = { id: 'irina', displayName: 'Irina Volkova' };

describe('reactions', () => {
  const LIKE_URL = '/posts/liked/reactions/like';
  const getChip = () => screen.getByRole('checkbox', { name: /Like/ });

  beforeEach(() => {
    const reactions = [{ kind: 'like' as const, count: 2, isOwn: false }];
    serveThread([buildPost({ id: 'liked', body: 'Agreed', reactions }), ...buildReplies(2)]);
    server.onPut(LIKE_URL).reply(200, [{ kind: 'like', count: 3, isOwn: true }]);
  });

  it('counts a double tap once, without refetching the thread', async () => {
    await renderThread();
    server.resetHistory();

    await pressControl(/Like/, 'checkbox');
    fireEvent.press(getChip());
    await advanceTime();

    expect(getChip()).toHaveAccessibleName(/3/);
    expect(server.history.map(({ method, url }) => [method, url])).toEqual([['put', LIKE_URL]]);
  });

  it('restores the count after a refusal', async () => {
    server.onPut(LIKE_URL).reply(409, { code: 'content_unavailable' });
    await renderThread();

    await pressControl(/Like/, 'checkbox');

    expect(getChip()).toHaveAccessibleName(/2/);
  });

  it("renders one row for another member's reaction", async () => {
    const { adapters } = await renderThread();
    const renderMessage = jest.spyOn(mentions, 'buildMessageSpans');

    act(() =>
      adapters.socket.emitMessage({
        type: 'reactions.changed',
        communityId: 'elm',
        threadId: 'boiler',
        refId: 'liked',
        counts: [{ kind: 'like', count: 7, isOwn: false }],
      }),
    );
    await advanceTime(1000);

    expect(getChip()).toHaveAccessibleName(/7/);
    expect(renderMessage.mock.calls.map(([body]) => body)).toEqual(['Agreed']);
    expect(listRequestBodies('get', POSTS_URL)).toHaveLength(1);
  });

  it('lists who reacted', async () => {
    server.onGet('/posts/liked/reactions').reply(200, buildPage([{ user: IRINA, kind: 'like' }]));

    await renderScreen('Reactions', { postId: 'liked' });

    expect(screen.getByText('Irina Volkova')).toBeOnTheScreen();
  });
});

describe('a picked mention', () => {
  beforeEach(async () => {
    serveThread([]);
    const member = buildMember({ userId: 'irina', displayName: 'Irina Volkova' });
    server.onGet(/\/members$/).reply(200, buildPage([member]));
    await renderThread();
    await typeText('Write a reply', 'Ask @Ir');
    await pressControl(/^Mention .*Irina/);
  });

  it('completes the name', () => {
    expect(getComposer()).toHaveDisplayValue('Ask @Irina Volkova ');
  });

  it("is sent with the member's id", async () => {
    await pressControl('Send');

    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([
      { mentions: [{ userId: 'irina', name: 'Irina Volkova' }] },
    ]);
  });

  it('is dropped with its name', async () => {
    await typeText('Write a reply', 'Ask her');
    await pressControl('Send');

    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([{ mentions: [] }]);
  });
});

it('mutes a thread', async () => {
  serveThread([]);
  server.onPut('/threads/boiler/subscription').reply(204, '');
  await renderThread();

  await pressControl('Follow');
  await pressSheetButton('Mute');

  expect(listRequestBodies('put', '/threads/boiler/subscription')).toEqual([{ state: 'muted' }]);
});

describe('blocking', () => {
  it('blocks the author of a message after a confirmation', async () => {
    serveThread([]);
    server.onPut('/me/blocks/dana').reply(204, '');
    await renderThread();

    await pressControl('Message options');
    await pressSheetButton('Block');
    await pressSheetButton('Block');

    expect(screen.getByText('Member blocked')).toBeOnTheScreen();
  });

  it('collapses a blocked message until the user asks for it', async () => {
    serveThread([buildPost({ body: 'Move out', isAuthorBlocked: true })]);
    await renderThread();
    expect(screen.queryByText('Move out')).not.toBeOnTheScreen();

    await pressControl('Show message');

    expect(screen.getByText('Move out')).toBeOnTheScreen();
  });

  it('unblocks a member from the list', async () => {
    server.onGet('/me/blocks').reply(200, buildPage([IRINA]));
    server.onDelete('/me/blocks/irina').reply(204, '');
    await renderScreen('BlockedMembers', undefined);
    server.onGet('/me/blocks').reply(200, buildPage([]));

    await pressControl('Unblock');

    expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
