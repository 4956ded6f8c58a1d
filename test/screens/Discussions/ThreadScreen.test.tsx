import { screen } from '@testing-library/react-native';
import * as postViewModule from '../../../src/screens/Discussions/ThreadScreen/PostView';
import { buildPost, buildThread } from '../../builders/discussions';
import { foregroundApp } from '../../support/device';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  setOnline,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';
import {
  getComposer,
  MUTED_THREAD,
  POSTS_URL,
  renderThread,
  sendReply,
  serveThread,
} from './renderThread';

beforeEach(() => serveThread([buildPost()]));

describe('reading', () => {
  it.each([
    ['deleted', 'This message was deleted'],
    ['hidden', 'Hidden by moderation'],
  ] as const)(
    'shows a placeholder for a %s post and keeps its reply',
    async (status, placeholder) => {
      serveThread([
        buildPost({ id: 'parent', status, body: null, author: null }),
        buildPost({ parentId: 'parent', depth: 2 }),
      ]);

      await renderThread();

      expect(screen.getByText(placeholder)).toBeOnTheScreen();
      expect(screen.getByText('Mine is cold too.')).toBeOnTheScreen();
    },
  );

  it.each([
    [
      'the author of a hidden post',
      buildPost({ status: 'hidden', isOwn: true }),
      buildThread(),
      'reply',
    ],
    ['a muted member', buildPost(), MUTED_THREAD, 'action'],
  ])('leads %s to the decision', async (_viewer, post, thread, refId) => {
    serveThread([post], thread);
    const { navigation } = await renderThread();

    await pressControl('See the decision or appeal');

    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Decisions', params: { refId } });
  });

  it('marks the posts on screen as read', async () => {
    await renderThread();
    await advanceTime(2000);

    expect(listRequestBodies('put', '/threads/boiler/read-marker')).toEqual([
      { postIds: ['boiler', 'reply'] },
    ]);
  });

  it('leaves the thread unread when its posts fail to load', async () => {
    server.onGet(POSTS_URL).reply(500);

    await renderThread();

    expect(await screen.findByText("This didn't load")).toBeOnTheScreen();
    expect(listRequestBodies('put', '/threads/boiler/read-marker')).toEqual([]);
  });
});

describe('the composer', () => {
  it('shows a sent reply once and empties the field', async () => {
    await renderThread();

    await sendReply('I called the landlord.');

    expect(screen.getAllByText('I called the landlord.')).toHaveLength(1);
    expect(getComposer()).toHaveDisplayValue('');
  });

  it.each([
    ['blank', '  '],
    ['over 5,000 characters', 'a'.repeat(5001)],
  ])('disables Send when the text is %s', async (_description, text) => {
    await renderThread();

    await typeText('Write a reply', text);
    await waitForTapGuard();

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows a reply written offline as pending', async () => {
    await renderThread();
    await setOnline(false);

    await sendReply('I called the landlord.');

    expect(screen.getByText("Sends when you're back online")).toBeOnTheScreen();
  });

  it('keeps the text of a refused reply and gives the reason', async () => {
    server.onPost(POSTS_URL).reply(403, { code: 'muted' });
    await renderThread();

    await sendReply('I called the landlord.');

    expect(screen.getByText('I called the landlord.')).toBeOnTheScreen();
    expect(screen.getByText("Not sent: You are muted and can't post for now.")).toBeOnTheScreen();
  });

  it('is disabled for a muted member and shows when the mute ends', async () => {
    serveThread([], MUTED_THREAD);

    await renderThread();

    expect(getComposer()).toBeDisabled();
    expect(screen.getByText('You are muted until Jan 15, 3:00 PM')).toBeOnTheScreen();
  });

  it('unlocks when the mute ends', async () => {
    serveThread([], {
      ...MUTED_THREAD,
      mute: { actionId: 'action', until: '2027-01-08T15:00:20Z' },
    });
    await renderThread();

    await advanceTime(20_000);

    expect(getComposer()).toBeEnabled();
  });

  it('does not re-render the posts during typing', async () => {
    const renderItem = jest.spyOn(postViewModule, 'PostView');
    await renderThread();
    await advanceTime();
    const renderCount = renderItem.mock.calls.length;

    await typeText('Write a reply', 'I called');

    expect(renderCount).toBeGreaterThan(0);
    expect(renderItem).toHaveBeenCalledTimes(renderCount);
  });
});

it('keeps a typed reply readable once the thread is unavailable', async () => {
  await renderThread();
  await typeText('Write a reply', 'I have the receipts.');
  server.onGet('/threads/boiler').reply(404, { code: 'not_found' });

  await foregroundApp();

  expect(screen.getByText('I have the receipts.')).toBeOnTheScreen();
});
