import { randomUUID } from 'node:crypto';
import type { PostPage } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

captureScreens(
  'new posts and search results',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    selectMenuAction,
    fillField,
    patchResponse,
    failRequests,
    captureScreen,
    goBack,
    closeOverlay,
  }) => {
    await signIn('dana');
    await openCommunity('discussions');
    const postsResponse = page.waitForResponse(/\/posts\?/);
    await pressControl('rent reduction');
    const { items }: PostPage = await (await postsResponse).json();
    await goBack();
    await patchResponse(/\/threads\/[\w-]+$/, {
      unreadPostIds: items.slice(1).map(({ id }) => id),
    });
    await pressControl('rent reduction');
    await captureScreen('discussion-new-posts');
    await selectMenuAction(t('discussions.editTitle'));
    await captureScreen('discussion-title');
    await closeOverlay();

    await failRequests(/\/posts$/, 403, 'muted');
    await fillField(t('discussions.writeReply'), 'I would ask for a third.');
    await pressExactButton(t('common.send'));
    await page.getByText(t('common.retry'), { exact: true }).waitFor();
    await goBack();
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await captureScreen('discussions-refused-banner');
    await pressControl(t('outbox.review'));
    await captureScreen('outbox-refused');
    await goBack();

    await pressExactButton(t('search.title'));
    await fillField(t('search.title'), 'heating');
    await page.getByRole('button', { name: 'rent reduction' }).first().waitFor();
    await captureScreen('search-excerpts');
    await fillField(t('search.title'), 'logs');
    await page.getByText('log', { exact: true }).first().waitFor();
    await pressControl(t('contentTypes.thread'));
    await captureScreen('search-opened-post');
    await goBack();
    await fillField(t('search.title'), 'minutes');
    await pressControl(t('contentTypes.directory'));
    await captureScreen('search-opened-directory');
  },
);

captureScreens(
  'jump buttons',
  async ({ page, t, signIn, openCommunity, pressControl, patchResponse, captureScreen }) => {
    await signIn('maria');
    await openCommunity('discussions');
    await patchResponse(/\/threads\/[\w-]+$/, { unreadPostIds: [randomUUID()] });
    await page.route(/\/posts\?/, async (route) => {
      const { items }: PostPage = await (await route.fetch()).json();
      const copies = items.slice(1).map((post) => ({ ...post, id: randomUUID() }));
      await route.fulfill({ json: { items: [...items, ...copies], nextCursor: null } });
    });
    await pressControl('rent reduction');
    await page.getByRole('button', { name: t('discussions.goToEnd') }).waitFor();
    await captureScreen('discussion-jump-buttons');
  },
);
