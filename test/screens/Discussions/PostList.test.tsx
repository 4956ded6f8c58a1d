import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { baseApi } from '../../../src/api/baseApi';
import { buildPost } from '../../builders/discussions';
import { listRequestBodies, server } from '../../support/fakeServer';
import { scrollToRow } from '../../support/listLayout';
import { pressSheetButton } from '../../support/openSheet';
import { pullToRefresh } from '../../support/pullToRefresh';
import { advanceTime, pressControl, waitForTapGuard } from '../../support/renderApp';
import { buildReplies, POSTS_URL, renderThread, sendReply, serveThread } from './renderThread';

const MAX_MOUNTED_ROW_COUNT = 30;

const countMountedPosts = () => screen.queryAllByText(/^Post \d+$/).length;

describe('in a thread of 2,000 posts', () => {
  beforeEach(() => serveThread(buildReplies(1999)));

  it('requests only the first page on opening', async () => {
    await renderThread();

    expect(listRequestBodies('get', POSTS_URL)).toHaveLength(1);
  });

  it('keeps the mounted rows bounded while scrolling loads more pages', async () => {
    await renderThread();

    await scrollToRow(screen.getByText('Post 1'), 44);
    await scrollToRow(screen.getByText('Post 44'), 94);
    await scrollToRow(screen.getByText('Post 94'), 120);

    expect(screen.getByText('Post 120')).toBeOnTheScreen();
    expect(countMountedPosts()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it.each([30, 1500, 1999])('shows post %i when an alert opens it', async (postNumber) => {
    await renderThread(`post-${postNumber}`);

    expect(await screen.findByText(`Post ${postNumber}`)).toBeOnTheScreen();
    expect(countMountedPosts()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  it('leaves room for context above a post opened by an alert', async () => {
    await renderThread('post-30');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 0, y: 1904 });
  });

  it('shows the replies directly before a post opened by an alert', async () => {
    await renderThread('post-1500');

    await pressControl('Show earlier replies');
    await advanceTime(1000);
    await scrollToRow(screen.getByText('Show earlier replies'), 47);

    expect(screen.getByText('Post 1479')).toBeOnTheScreen();
    expect(screen.getByText('Post 1480')).toBeOnTheScreen();
  });

  it('loads earlier replies on a tap during a refetch', async () => {
    const { store } = await renderThread('post-1500');
    await waitForTapGuard();

    act(() => {
      store.dispatch(baseApi.util.invalidateTags(['Thread']));
      fireEvent.press(screen.getByText('Show earlier replies'));
    });
    await advanceTime();

    expect(server.history.get.at(-1)?.params).toEqual({ fromPostId: 'post-1430', limit: 50 });
  });

  it('leaves no gap between earlier pages after a refetch', async () => {
    await renderThread('post-1500');
    await pressControl('Show earlier replies');
    await pressControl('Show earlier replies');

    await pullToRefresh();
    await advanceTime(1000);
    await scrollToRow(screen.getByText('Show earlier replies'), 47);

    expect(screen.getByText('Post 1430')).toBeOnTheScreen();
  });

  it('returns to the root post from a post opened by an alert', async () => {
    await renderThread('post-1500');

    await pressControl('Show from the beginning');

    expect(screen.getByText('Who else has no heat?')).toBeOnTheScreen();
  });

  it('shows a sent reply without loading the pages before it', async () => {
    await renderThread();

    await sendReply('I called the landlord.');
    await advanceTime();

    expect(screen.getByText('I called the landlord.')).toBeOnTheScreen();
    expect(screen.queryByText('Sending…')).not.toBeOnTheScreen();
    expect(listRequestBodies('get', POSTS_URL)).toHaveLength(3);
  });

  it('keeps a reply in view while it is being sent', async () => {
    server.onPost(POSTS_URL).reply(() => new Promise(() => {}));
    await renderThread();

    await sendReply('I called the landlord.');
    await advanceTime();

    expect(screen.getByText('I called the landlord.')).toBeOnTheScreen();
    expect(listRequestBodies('get', POSTS_URL)).toHaveLength(1);
  });

  describe('after a refused reply', () => {
    beforeEach(async () => {
      server.onPost(POSTS_URL).reply(403, { code: 'muted' });
      await renderThread();
      await sendReply('I called the landlord.');
    });

    it('keeps the posts when the reply is discarded', async () => {
      await pressControl('Discard');

      await pressSheetButton('Discard');

      expect(screen.queryByText('I called the landlord.')).not.toBeOnTheScreen();
      expect(screen.getByText('Post 1')).toBeOnTheScreen();
    });

    it('shows the reply once its retry succeeds', async () => {
      serveThread(buildReplies(1999));

      await pressControl('Retry');
      await advanceTime();

      expect(screen.getByText('I called the landlord.')).toBeOnTheScreen();
      expect(screen.queryByText(/^(Not sent|Sending)/)).not.toBeOnTheScreen();
    });
  });
});

describe('in a thread of one page', () => {
  it('keeps the earlier posts when an alert opens a reply that the cache lacks', async () => {
    serveThread(buildReplies(1));
    const { navigation } = await renderThread();
    await pressControl('Back');
    serveThread(buildReplies(2));

    act(() => navigation.navigate('Thread', { threadId: 'boiler', postId: 'post-2' }));
    await advanceTime();

    expect(screen.getByText('Post 2')).toBeOnTheScreen();
    expect(screen.getByText('Who else has no heat?')).toBeOnTheScreen();
  });

  it('does not scroll back to an opened post when a reply arrives above it', async () => {
    serveThread(buildReplies(45));
    const { adapters } = await renderThread('post-40');
    await scrollToRow(await screen.findByText('Post 40'), 0);
    serveThread([buildPost(), ...buildReplies(45)]);

    act(() =>
      adapters.socket.emitMessage({ type: 'post.created', communityId: 'elm', refId: 'boiler' }),
    );
    await advanceTime(1000);

    expect(screen.getByText('Mine is cold too.')).toBeOnTheScreen();
  });
});
