import dayjs from 'dayjs';
import type { AnnouncementDetail, EventDetail } from '../../src/api/schema';
import { buildPdf, pickFiles } from '../support/files';
import { captureScreens } from './captureScreens';

const NOW = dayjs().toISOString();

const ANNOUNCEMENT_STATES: Record<string, Partial<AnnouncementDetail>> = {
  'edited-and-acknowledged': { editedAt: NOW, acknowledgedAt: NOW },
  hidden: { status: 'hidden', isOwn: true },
};

const EVENT_STATES: Record<string, Partial<EventDetail>> = {
  'several-days': {
    endsAt: dayjs().add(9, 'day').startOf('hour').toISOString(),
    location:
      'Community room, 42 Elm Street. Enter through the courtyard, take the rear stairs and ring twice. Online: https://meet.example.org/elm-street',
  },
  past: { hasEnded: true },
  'full-and-going': { capacity: 24, myAnswer: 'going' },
};

const UPLOAD_FAILURES = {
  'setup.exe': 'executable_file',
  'Walkthrough.mp4': 'file_too_large',
  'Photos.zip': 'quota_exceeded',
} as const;

captureScreens(
  'announcement and event states',
  async ({ page, signIn, pressControl, patchResponse, captureScreen, goBack }) => {
    await signIn('maria');
    for (const [name, changes] of Object.entries(ANNOUNCEMENT_STATES)) {
      await patchResponse(/\/announcements\/[\w-]+$/, changes);
      await pressControl('Water off Tuesday');
      await captureScreen(`announcement-${name}`);
      await goBack();
    }
    for (const [name, changes] of Object.entries(EVENT_STATES)) {
      await patchResponse(/\/events\/[\w-]+$/, changes);
      await page.getByRole('button', { name: /General meeting/ }).click();
      await captureScreen(`calendar-event-${name}`);
      await goBack();
    }
  },
);

captureScreens(
  'composer states',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    fillField,
    failRequests,
    captureScreen,
  }) => {
    await signIn('maria');
    await openCommunity('discussions');
    await pressControl('rent reduction');
    await page
      .getByRole('button', { name: t('discussions.messageOptions') })
      .nth(1)
      .click();
    await pressControl(t('common.edit'));
    await captureScreen('discussion-editing');
    await pressControl(t('common.cancel'));
    await pressControl(t('discussions.reply'));
    await fillField(t('discussions.writeReply'), 'I would ask for a third.');
    await captureScreen('discussion-replying');
    await failRequests(/\/posts$/, 403, 'muted');
    await pressExactButton(t('common.send'));
    await page.getByText(t('outbox.discard'), { exact: true }).waitFor();
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await captureScreen('discussion-refused');
  },
);

captureScreens(
  'upload states',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    pressExactButton,
    failRequests,
    captureScreen,
    goBack,
    pressControl,
  }) => {
    async function uploadFile(name: string) {
      await pressExactButton(t('files.upload'));
      await pickFiles(page, t('files.chooseFiles'), buildPdf(name));
    }

    await signIn('dana');
    await openCommunity('files');
    for (const [name, code] of Object.entries(UPLOAD_FAILURES)) {
      await failRequests(/\/files\?id=/, 409, code);
      await uploadFile(name);
      await page.getByText(t(`errors.${code}`)).waitFor();
    }
    await page.route(/\/files\?id=/, () => {});
    await uploadFile('Rent ledger.pdf');
    await captureScreen('files-uploading');
    await goBack();
    await pressControl(t('files.activeUploads', { count: 1 }));
    await captureScreen('files-uploads-sheet');
    // Otherwise the file would be stored when the route is removed.
    await pressExactButton(t('files.cancelUpload'));
  },
);
