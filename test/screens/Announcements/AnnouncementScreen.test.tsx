import { screen } from '@testing-library/react-native';
import type { AnnouncementDetail } from '../../../src/api/schema';
import { buildAnnouncement } from '../../builders/announcements';
import { buildCommunity, buildPage, DANA, MARIA } from '../../builders/common';
import { buildFile } from '../../builders/files';
import { buildSubCommunity } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { scrollToRow } from '../../support/listLayout';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';

const PROGRESS = { acknowledgedCount: 1, recipientCount: 2 };
const RECIPIENTS_URL = '/announcements/water/recipients';

const buildRecipient = (user: object) => ({ ...user, subCommunityIds: [] });

function renderAnnouncement(overrides: Partial<AnnouncementDetail> = {}) {
  server.onGet('/announcements/water').reply(200, buildAnnouncement(overrides));
  return renderScreen('Announcement', { announcementId: 'water' });
}

describe('as a member', () => {
  beforeEach(() => {
    server.onPut('/announcements/water/acknowledgement').reply(200, {});
  });

  it('sends the acknowledgement when the member confirms', async () => {
    await renderAnnouncement();

    await pressControl('I have read this');

    expect(listRequestBodies('put', '/announcements/water/acknowledgement')).toHaveLength(1);
  });

  it('keeps the button busy until the acknowledged announcement has loaded', async () => {
    await renderAnnouncement();
    server.onGet('/announcements/water').reply(() => new Promise(() => {}));

    await pressControl('I have read this');

    expect(screen.getByRole('button', { name: 'I have read this' })).toBeBusy();
  });

  it('replaces the button with the time of the acknowledgement', async () => {
    await renderAnnouncement({ acknowledgedAt: '2027-01-08T14:30:00Z' });

    expect(screen.getByText('You confirmed this on Jan 8, 9:30 AM')).toBeOnTheScreen();
    expect(screen.queryByText('I have read this')).not.toBeOnTheScreen();
  });

  it('offers no button when no acknowledgement is required', async () => {
    await renderAnnouncement({ requiresAck: false });

    expect(screen.getByText('Fill some bottles.')).toBeOnTheScreen();
    expect(screen.queryByText('I have read this')).not.toBeOnTheScreen();
  });

  it('marks an unseen announcement as seen once', async () => {
    server.onPut('/announcements/water/seen').reply(204, '');

    await renderAnnouncement({ isSeen: false });
    await advanceTime();

    expect(listRequestBodies('put', '/announcements/water/seen')).toHaveLength(1);
  });

  it('marks an edited announcement', async () => {
    await renderAnnouncement({ editedAt: '2027-01-08T14:00:00Z' });

    expect(screen.getByText('Elm St Tenants · 2 h ago · edited')).toBeOnTheScreen();
  });

  it('says that a deleted announcement is no longer available', async () => {
    server.onGet('/announcements/water').reply(404, { code: 'not_found' });

    await renderScreen('Announcement', { announcementId: 'water' });

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('opens an attachment in the share sheet', async () => {
    server.onGet('/files/bylaws/metadata').reply(200, buildFile());
    const { adapters } = await renderAnnouncement({ attachments: [buildFile()] });

    await pressControl(/Bylaws\.pdf/);

    expect(adapters.fileSharing.openDownload).toHaveBeenCalledTimes(1);
  });

  it('offers Report, but neither Edit nor Delete', async () => {
    await renderAnnouncement();

    await pressControl('Menu');

    expect(screen.getByText('Report')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Delete)$/)).not.toBeOnTheScreen();
  });
});

describe('as an organizer', () => {
  beforeEach(() => {
    server
      .onGet(RECIPIENTS_URL)
      .reply(({ params }) => [
        200,
        buildPage([buildRecipient(params.acknowledged ? MARIA : DANA)]),
      ]);
  });

  it('shows the acknowledgement count', async () => {
    await renderAnnouncement({ progress: PROGRESS });

    expect(screen.getByText('1/2 acknowledged')).toBeOnTheScreen();
  });

  it('lists who has acknowledged', async () => {
    await renderAnnouncement({ progress: PROGRESS });

    await pressControl('Read · 1', 'radio');

    expect(await screen.findByText('María Ortiz')).toBeOnTheScreen();
  });

  it('reminds those who have not acknowledged', async () => {
    server.onPost('/announcements/water/reminder').reply(204, '');
    await renderAnnouncement({ progress: PROGRESS, canManage: true, canRemind: true });

    await pressControl('Remind 1 person');

    expect(listRequestBodies('post', '/announcements/water/reminder')).toHaveLength(1);
  });

  it('says how many did not get the reminder', async () => {
    server.onGet('/announcements/water/reminder-reach').reply(200, { optedOutCount: 3 });

    await renderAnnouncement({ progress: PROGRESS, canManage: true, canRemind: false });

    expect(
      await screen.findByText("3 people have alerts off and didn't get it."),
    ).toBeOnTheScreen();
  });

  it('offers no reminder when only the viewer has not acknowledged', async () => {
    server.onGet(RECIPIENTS_URL).reply(200, buildPage([buildRecipient(MARIA)]));

    await renderAnnouncement({ progress: PROGRESS, canManage: true, canRemind: true });

    expect(await screen.findByText('María Ortiz')).toBeOnTheScreen();
    expect(screen.queryByText(/^Remind/)).not.toBeOnTheScreen();
  });

  it('explains a count that includes a former member', async () => {
    server.onGet(RECIPIENTS_URL).reply(200, buildPage([]));

    await renderAnnouncement({ progress: PROGRESS });

    expect(await screen.findByText(/^People who have left are counted/)).toBeOnTheScreen();
  });

  it("names a recipient's building", async () => {
    const recipient = { ...DANA, subCommunityIds: ['building-a'] };
    server.onGet('/communities').reply(200, buildPage([buildCommunity(), buildSubCommunity()]));
    server.onGet(RECIPIENTS_URL).reply(200, buildPage([recipient]));

    await renderAnnouncement({ progress: PROGRESS });

    expect(await screen.findByText('Building A')).toBeOnTheScreen();
  });

  it('leads the author of a hidden announcement to the decision', async () => {
    const { navigation } = await renderAnnouncement({ status: 'hidden', isOwn: true });

    await pressControl('See the decision or appeal');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Decisions',
      params: { refId: 'water' },
    });
  });

  it('closes the announcement after a confirmed deletion', async () => {
    server.onDelete('/announcements/water').reply(204, '');
    const { navigation } = await renderAnnouncement({ canManage: true });
    await pressControl('Menu');
    await pressControl('Delete');

    await pressControl('Delete');

    expect(navigation.getCurrentRoute()?.name).toBe('Home');
  });
});

describe('with 300 recipients', () => {
  beforeEach(async () => {
    const recipients = Array.from({ length: 300 }, (_, index) => ({
      id: `tenant-${index}`,
      displayName: `Tenant ${index}`,
    }));
    server.onGet(RECIPIENTS_URL).reply(200, buildPage(recipients.map(buildRecipient)));
    await renderAnnouncement({ progress: { acknowledgedCount: 0, recipientCount: 300 } });
  });

  it('previews three names', async () => {
    expect(await screen.findAllByText(/^Tenant \d+$/)).toHaveLength(3);
  });

  it('reaches the last name in the full list', async () => {
    await pressControl('See all');

    await scrollToRow(screen.getByText('Tenant 0'), 295);

    expect(screen.getByText('Tenant 299')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Tenant \d+$/).length).toBeLessThan(30);
  });
});
