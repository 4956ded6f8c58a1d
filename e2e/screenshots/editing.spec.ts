import dayjs from 'dayjs';
import type { AnnouncementDeletion } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

const ANNOUNCEMENT_URL = /\/announcements\/[\w-]+$/;
const DELETION: AnnouncementDeletion = {
  id: 'deleted',
  publishedAt: dayjs().subtract(4, 'day').toISOString(),
  deletedBy: { id: 'dana', displayName: 'Dana Reyes' },
  deletedAt: dayjs().subtract(1, 'day').toISOString(),
};

captureScreens(
  'announcement history',
  async ({ page, t, signIn, openCommunity, pressControl, failRequests, captureScreen, goBack }) => {
    await page.route(/\/deleted-announcements$/, (route) =>
      route.fulfill({ json: { items: [DELETION], nextCursor: null } }),
    );
    await page.route(/\/deleted-announcements\//, (route) => route.fulfill({ json: DELETION }));
    await signIn('dana');
    await openCommunity('announcements');
    await page.getByText('Building A', { exact: true }).last().click();
    await pressControl('Keep the rear stairs clear');
    await captureScreen('announcement-edited-after-confirmation');
    await pressControl(t('announcements.readVersions'));
    await captureScreen('announcement-versions');
    await goBack();
    await goBack();
    await pressControl(t('announcements.deletedList'));
    await captureScreen('announcements-deleted');
    await goBack();
    await failRequests(ANNOUNCEMENT_URL, 404, 'not_found');
    await pressControl('Keep the rear stairs clear');
    await page.getByText(t('announcements.wasDeleted')).waitFor();
    await captureScreen('announcement-deleted');
  },
);

captureScreens(
  'edit conflict',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    pressControl,
    selectMenuAction,
    fillField,
    patchResponse,
    captureScreen,
  }) => {
    await signIn('dana');
    await openCommunity('announcements');
    await pressControl('Water off Tuesday');
    await selectMenuAction(t('common.edit'));
    await fillField(t('common.title'), 'Water off Tuesday, 9 am to 3 pm');
    await fillField(t('common.message'), 'The riser is being replaced. Fill a few bottles.');
    await captureScreen('announcement-editor-confirmed');

    await patchResponse(ANNOUNCEMENT_URL, {
      version: 2,
      title: 'Water off Wednesday, 9 am to 1 pm',
      body: 'The plumber has moved the work to Wednesday. Fill a few bottles the night before.',
    });
    await page.route(ANNOUNCEMENT_URL, (route) =>
      route.request().method() === 'PUT'
        ? route.fulfill({ status: 409, json: { code: 'version_conflict' } })
        : route.fallback(),
    );
    await pressControl(t('common.save'));
    await page
      .getByRole('radio', { name: t('conflicts.savedValue') })
      .first()
      .click();
    await captureScreen('edit-conflict');
  },
);
