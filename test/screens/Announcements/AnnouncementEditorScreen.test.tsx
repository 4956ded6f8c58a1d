import { act, screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../../builders/announcements';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildFile, buildPickedFile } from '../../builders/files';
import { buildImage } from '../../builders/images';
import { listRequestBodies, replyAfter, server } from '../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  renderScreen,
  setSwitch,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';

const CREATE_URL = '/communities/elm/announcements';

beforeEach(() => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onPost(CREATE_URL).reply(201, buildAnnouncement());
  server.onPost('/files').reply(201, buildFile());
});

async function renderFilledEditor() {
  const app = await renderScreen('AnnouncementEditor', { communityId: 'elm' });
  app.adapters.filePicker.pickDocuments.mockResolvedValue([buildPickedFile()]);
  await typeText('Title', ' Water off Tuesday ');
  await typeText('Message', 'Fill some bottles.');
  return app;
}

it('publishes an announcement and opens it', async () => {
  const { navigation } = await renderFilledEditor();

  await pressControl('Publish');

  expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
    {
      title: 'Water off Tuesday',
      body: 'Fill some bottles.',
      requiresAck: true,
      attachmentIds: [],
    },
  ]);
  expect(navigation.getCurrentRoute()?.name).toBe('Announcement');
});

it('uploads a photo and publishes the announcement with it', async () => {
  server.onPost('/images').reply(201, buildImage());
  const { adapters } = await renderFilledEditor();
  adapters.photoStore.pickPhotos.mockResolvedValue([buildImage({ isLocal: true })]);
  await pressControl('Add photos');
  await pressControl('Choose from library');

  await pressControl('Publish');

  expect(server.history.post.map(({ url }) => url)).toEqual(['/images', CREATE_URL]);
  expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ imageIds: ['mold'] }]);
});

it('rejects a blank title', async () => {
  await renderFilledEditor();
  await typeText('Title', '  ');

  await pressControl('Publish');

  expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
  expect(listRequestBodies('post', CREATE_URL)).toEqual([]);
});

it('keeps the text when the server refuses', async () => {
  server.onPost(CREATE_URL).reply(403, { code: 'muted' });
  await renderFilledEditor();

  await pressControl('Publish');

  expect(screen.getByText("You are muted and can't post for now.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Fill some bottles.');
});

it('publishes with an uploaded attachment', async () => {
  await renderFilledEditor();
  await pressControl('Attach a file');

  await pressControl('Publish');

  expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ attachmentIds: ['bylaws'] }]);
});

it('omits a removed attachment', async () => {
  await renderFilledEditor();
  await pressControl('Attach a file');
  await pressControl('Remove Bylaws.pdf');

  await pressControl('Publish');

  expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ attachmentIds: [] }]);
});

it('deletes a removed attachment that was never published', async () => {
  await renderFilledEditor();
  await pressControl('Attach a file');

  await pressControl('Remove Bylaws.pdf');

  expect(listRequestBodies('delete', '/files/bylaws')).toHaveLength(1);
});

it('attaches a file whose upload finished while the editor was closed', async () => {
  server.onPost('/files').reply(replyAfter(5000, [201, buildFile()]));
  const { navigation } = await renderFilledEditor();
  await pressControl('Attach a file');
  await pressControl('Close');
  await advanceTime(5000);
  act(() => navigation.navigate('AnnouncementEditor', { communityId: 'elm' }));

  await pressControl('Publish');

  expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ attachmentIds: ['bylaws'] }]);
});

it('disables Publish while an attachment uploads', async () => {
  server.onPost('/files').reply(() => new Promise(() => {}));
  await renderFilledEditor();

  await pressControl('Attach a file');
  await waitForTapGuard();

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('requests acknowledgement again with an edit', async () => {
  server.onPut('/announcements/water').reply(200, buildAnnouncement());
  server.onGet('/announcements/water').reply(200, buildAnnouncement());
  await renderScreen('AnnouncementEditor', { announcementId: 'water' });
  await setSwitch('Ask everyone to confirm again', true);

  await pressControl('Save');

  expect(listRequestBodies('put', '/announcements/water')).toMatchObject([
    { title: 'Water off Tuesday', resetAcknowledgements: true },
  ]);
});

it('sends only the attachment that an edit removed', async () => {
  const attachments = [buildFile(), buildFile({ id: 'lease', name: 'Lease.pdf' })];
  const announcement = buildAnnouncement({ attachments });
  server.onPut('/announcements/water').reply(200, announcement);
  server.onGet('/announcements/water').reply(200, announcement);
  await renderScreen('AnnouncementEditor', { announcementId: 'water' });
  await pressControl('Remove Lease.pdf');

  await pressControl('Save');

  expect(listRequestBodies('put', '/announcements/water')).toMatchObject([
    { attachmentIds: [], removedAttachmentIds: ['lease'] },
  ]);
});

it('says that confirmed versions stay readable', async () => {
  server.onGet('/announcements/water').reply(200, buildAnnouncement());

  await renderScreen('AnnouncementEditor', { announcementId: 'water' });

  expect(screen.getByText(/^Members can still read every version/)).toBeOnTheScreen();
});
