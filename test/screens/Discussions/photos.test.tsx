import { screen } from '@testing-library/react-native';
import { buildPost } from '../../builders/discussions';
import { buildImage } from '../../builders/images';
import { restartApp } from '../../support/device';
import type { FakeAdapters } from '../../support/fakeAdapters';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { advanceTime, pressControl, setOnline, typeText } from '../../support/renderApp';
import { POSTS_URL, renderThread, sendReply, serveThread } from './renderThread';

describe('a reply with a photo', () => {
  let adapters: FakeAdapters;

  beforeEach(async () => {
    serveThread([]);
    server.onPost('/images').reply(201, buildImage());
    ({ adapters } = await renderThread());
    adapters.photoStore.pickPhotos.mockResolvedValue([buildImage({ isLocal: true })]);
    await pressControl('Add photos');
    await pressSheetButton('Choose from library');
  });

  it('is sent without a text, with the description', async () => {
    await pressControl(/^Describe/);
    await typeText('Description', 'Black mold');
    await pressSheetButton('Save');

    await pressControl('Send');

    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([
      {
        body: '',
        imageIds: ['mold'],
        imageDescriptions: [{ imageId: 'mold', text: 'Black mold' }],
      },
    ]);
  });

  it('is sent after being offline, before a later reply', async () => {
    await setOnline(false);
    await sendReply('First');
    await sendReply('Second');

    await setOnline(true);

    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([
      { body: 'First', imageIds: ['mold'] },
      { body: 'Second', imageIds: [] },
    ]);
  });

  it('repeats the same id after a lost response', async () => {
    server.onPost('/images').networkError();
    await sendReply('Look');
    server.onPost('/images').reply(201, buildImage());
    server.onGet('/health').reply(200, {});

    await advanceTime(10_000);

    const uploads = server.history.post.filter(({ url }) => url === '/images');
    expect(uploads.map(({ params }) => params.id)).toEqual(['mold', 'mold']);
  });

  it('keeps its text and shows the reason when the upload is refused', async () => {
    server.onPost('/images').reply(422, { code: 'invalid_image' });

    await sendReply('Look');

    expect(screen.getByText('Look')).toBeOnTheScreen();
    expect(screen.getByText(/^Not sent: .*can't be read/)).toBeOnTheScreen();
  });

  it('keeps its photo on the phone after a restart, unlike an unused one', async () => {
    adapters.photoStore.listPhotoIds.mockReturnValue(['mold', 'unused']);

    await restartApp(adapters);

    expect(adapters.photoStore.deletePhoto.mock.calls).toEqual([['unused']]);
  });

  it('asks the camera for no more than the remaining three photos', async () => {
    adapters.photoStore.pickPhotos.mockResolvedValue([]);

    await pressControl('Add photos');
    await pressSheetButton('Take a photo');

    expect(adapters.photoStore.pickPhotos).toHaveBeenLastCalledWith('camera', 3);
  });

  it('recovers a shot during which Android closed the app', async () => {
    const shot = buildImage({ id: 'door', isLocal: true });
    adapters.photoStore.recoverPhotos.mockResolvedValueOnce([shot]);

    await pressControl('Add photos');
    await pressSheetButton('Take a photo');
    await pressControl('Send');

    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([{ imageIds: ['mold', 'door'] }]);
  });

  it('explains a denied camera permission', async () => {
    adapters.photoStore.requestCameraPermission.mockResolvedValue(false);

    await pressControl('Add photos');
    await pressSheetButton('Take a photo');

    expect(screen.getByText(/allow Convoca to use the camera/)).toBeOnTheScreen();
  });
});

it('shares the full image from the viewer', async () => {
  serveThread([buildPost({ images: [buildImage({ id: 'door' }), buildImage()] })]);
  server.onGet('/images/mold/thumbnail').reply(200);
  const { adapters } = await renderThread();

  await pressControl(/Photo .*2.* of/);
  await pressControl('Share photo');

  expect(adapters.fileSharing.shareDownload).toHaveBeenCalledWith(
    { name: 'Photo.jpg', mimeType: 'image/jpeg' },
    'https://convoca.example/images/mold',
    { Authorization: expect.stringMatching(/^Bearer /) },
  );
});
