import { fireEvent, screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../builders/announcements';
import { buildPage, DANA } from '../builders/common';
import { foregroundApp } from '../support/device';
import { setNetworkConnected } from '../support/fakeNetwork';
import { replyAfter, server } from '../support/fakeServer';
import { advanceTime, pressControl, renderScreen } from '../support/renderApp';

describe('QueryFallback', () => {
  const renderDetail = () => renderScreen('Announcement', { announcementId: 'water' });

  it('shows a skeleton while loading', async () => {
    server.onGet('/announcements/water').reply(replyAfter(1000, [200, buildAnnouncement()]));

    await renderDetail();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the content on Retry after an error', async () => {
    server.onGet('/announcements/water').replyOnce(500);
    server.onGet('/announcements/water').reply(200, buildAnnouncement());
    await renderDetail();

    await pressControl('Retry');

    expect(screen.getByText('Water off Tuesday')).toBeOnTheScreen();
  });

  it('says offline that uncached content is not saved', async () => {
    setNetworkConnected(false);

    await renderDetail();

    expect(screen.getByText('Not saved on this phone')).toBeOnTheScreen();
  });

  it('offers no Retry for content that is gone', async () => {
    server.onGet('/announcements/water').reply(404, { code: 'not_found' });

    await renderDetail();

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

describe('PagedList', () => {
  const LIST_URL = '/announcements/water/recipients';
  const LAST_PAGE = buildPage([{ id: 'luc', displayName: 'Luc Martin' }]);
  const renderList = () =>
    renderScreen('Recipients', { announcementId: 'water', acknowledged: false });

  async function scrollToSecondPage(replyToSecondPage: () => Promise<[number, object?]>) {
    server
      .onGet(LIST_URL)
      .reply(({ params }) =>
        params.cursor ? replyToSecondPage() : [200, buildPage([DANA], 'second')],
      );
    await renderList();
    await scrollToEnd();
  }

  async function scrollToEnd() {
    fireEvent(await screen.findByText('Dana Reyes'), 'endReached');
    await advanceTime();
  }

  it('appends the next page at the end of the list', async () => {
    await scrollToSecondPage(async () => [200, LAST_PAGE]);

    expect(screen.getByText('Luc Martin')).toBeOnTheScreen();
  });

  it('does not repeat a failed page request by itself', async () => {
    const replyWithError = jest.fn(replyAfter(10, [500]));
    await scrollToSecondPage(replyWithError);

    await scrollToEnd();

    expect(replyWithError).toHaveBeenCalledTimes(1);
  });

  it('repeats a failed page request on Load more', async () => {
    await scrollToSecondPage(
      jest.fn().mockResolvedValueOnce([500]).mockResolvedValue([200, LAST_PAGE]),
    );

    await pressControl('Load more');

    expect(await screen.findByText('Luc Martin')).toBeOnTheScreen();
  });

  it('refetches on pull-to-refresh', async () => {
    server.onGet(LIST_URL).replyOnce(200, buildPage([DANA]));
    server.onGet(LIST_URL).reply(200, LAST_PAGE);
    await renderList();

    fireEvent(await screen.findByText('Dana Reyes'), 'refresh');
    await advanceTime();

    expect(await screen.findByText('Luc Martin')).toBeOnTheScreen();
  });

  it('shows the error instead of the empty state after a failed refresh', async () => {
    server.onGet(LIST_URL).replyOnce(200, buildPage([]));
    server.onGet(LIST_URL).reply(500);
    await renderList();

    await foregroundApp();

    expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  });
});
