import { screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { buildAnnouncement } from '../builders/announcements';
import { buildManagedCommunity, buildPage } from '../builders/common';
import { buildEvent } from '../builders/events';
import { buildFile } from '../builders/files';
import { buildPoll } from '../builders/polls';
import { server } from '../support/fakeServer';
import { pressControl, renderScreen, waitForTapGuard } from '../support/renderApp';

const HTML = '<h1>Water off</h1>';
const NOTICE_URL = '/announcements/water/print';

async function selectMenuAction(name: string) {
  await pressControl('Menu');
  await pressControl(name);
}

beforeEach(() => {
  server.onGet('/announcements/water').reply(200, buildAnnouncement({ title: 'Water: off' }));
  server.onGet('/polls/repairs').reply(200, buildPoll({ question: 'Roof first?' }));
  server.onGet('/events/meeting').reply(200, buildEvent({ title: 'Meeting' }));
});

it.each([
  [
    'Announcement',
    { announcementId: 'water' },
    'Water: off\nhttps://convoca.example/links/announcement/water',
  ],
  ['Poll', { pollId: 'repairs' }, 'Roof first?\nhttps://convoca.example/links/poll/repairs'],
  ['Event', { eventId: 'meeting' }, 'Meeting\nhttps://convoca.example/links/event/meeting'],
] as const)('shares the link of the screen %s', async (name, params, expectedText) => {
  const { adapters } = await renderScreen(name, params);

  await selectMenuAction('Share a link');

  expect(adapters.fileSharing.shareText).toHaveBeenCalledWith(expectedText);
});

describe('a notice', () => {
  const renderAnnouncement = () => renderScreen('Announcement', { announcementId: 'water' });

  it("is printed in the device's language and time zone", async () => {
    jest
      .mocked(getCalendars)
      .mockReturnValue([{ ...getCalendars()[0], timeZone: 'America/New_York' }]);
    const params = { language: 'en', timeZone: 'America/New_York' };
    server.onGet(NOTICE_URL, { params }).reply(200, HTML);
    const { adapters } = await renderAnnouncement();

    await selectMenuAction('Print');

    expect(adapters.printer.printHtml.mock.calls).toEqual([[HTML]]);
  });

  it('is saved as a PDF that is named after its title', async () => {
    server.onGet(NOTICE_URL).reply(200, HTML);
    const { adapters } = await renderAnnouncement();

    await selectMenuAction('Save as PDF');

    expect(adapters.printer.sharePdf.mock.calls).toEqual([['Water off.pdf', HTML]]);
  });

  it('shows an error when the server cannot render it', async () => {
    server.onGet(NOTICE_URL).reply(500);
    await renderAnnouncement();

    await selectMenuAction('Print');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('is not offered for a hidden announcement', async () => {
    server.onGet('/announcements/water').reply(200, buildAnnouncement({ status: 'hidden' }));
    await renderAnnouncement();

    await pressControl('Menu');

    expect(screen.queryByText('Print')).not.toBeOnTheScreen();
  });
});

it('prints the list of those who have not acknowledged', async () => {
  server.onGet('/announcements/water/unacknowledged/print').reply(200, HTML);
  const { adapters } = await renderScreen('Recipients', {
    announcementId: 'water',
    acknowledged: false,
  });

  await selectMenuAction('Print');

  expect(adapters.printer.printHtml).toHaveBeenCalledWith(HTML);
});

describe('a poster', () => {
  async function openPosterSheet() {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity({ language: 'es' })]));
    const app = await renderScreen('Invite', { communityId: 'elm' });
    await pressControl('Print a poster');
    return app;
  }

  it("has the community's language first, then the chosen ones", async () => {
    server.onGet('/communities/elm/invite-code/print?languages=es&languages=en').reply(200, HTML);
    const { adapters } = await openPosterSheet();

    await pressControl('English', 'checkbox');
    await pressControl('Print');

    expect(adapters.printer.printHtml).toHaveBeenCalledWith(HTML);
  });

  it('needs a language', async () => {
    await openPosterSheet();

    await pressControl('Español', 'checkbox');
    await waitForTapGuard();

    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  });
});

it('opens a file in a viewer', async () => {
  server.onGet('/files/bylaws/metadata').reply(200, buildFile());
  const { adapters } = await renderScreen('File', { fileId: 'bylaws' });

  await pressControl('Open');

  expect(adapters.fileSharing.openDownload).toHaveBeenCalledTimes(1);
});
