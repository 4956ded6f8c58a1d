import { act, fireEvent, screen } from '@testing-library/react-native';
import { signedIn, signedOut } from '../../../src/reducers/session';
import { buildManagedCommunity, buildPage, MARIA } from '../../builders/common';
import { buildDirectory, buildFile, buildFileStore, buildPickedFile } from '../../builders/files';
import { restartApp } from '../../support/device';
import { createFakeAdapters } from '../../support/fakeAdapters';
import { replyAfter, server } from '../../support/fakeServer';
import { advanceTime, pressControl, setOnline, waitForTapGuard } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const FILES_URL = '/communities/elm/files';

const listUploadRequests = () => server.history.post.filter(({ url }) => url === '/files');

function renderEmptyStore() {
  server.onGet('/communities/elm/file-store').reply(200, buildFileStore());
  server.onGet(FILES_URL).reply(200, buildPage([]));
  return renderCommunityTab('Files', buildManagedCommunity());
}

async function uploadFiles(files = [buildPickedFile()]) {
  const { adapters, store } = await renderEmptyStore();
  adapters.filePicker.pickDocuments.mockResolvedValue(files);
  await pressControl('Upload');
  await pressControl('Choose files');
  return store;
}

function acceptUploads() {
  server.onPost('/files').reply(() => {
    server.onGet(FILES_URL).reply(200, buildPage([buildFile()]));
    return [201, buildFile()];
  });
}

it('replaces the upload row with the stored file', async () => {
  acceptUploads();

  await uploadFiles();

  expect(screen.getByLabelText('Options for Bylaws.pdf')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cancel upload')).not.toBeOnTheScreen();
});

describe('during an upload', () => {
  beforeEach(async () => {
    server.onPost('/files').reply(({ onUploadProgress }) => {
      onUploadProgress?.({ loaded: 40, bytes: 40, progress: 0.4, lengthComputable: true });
      return new Promise(() => {});
    });
    await uploadFiles();
  });

  it('shows the progress', () => {
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });

  it('shows the progress on another screen', async () => {
    await pressControl('Back');

    expect(screen.getByText('Uploading 1 file · 40%')).toBeOnTheScreen();
  });

  it('sends the same upload again after a restart', async () => {
    await restartApp(createFakeAdapters({ token: 'token-1' }));

    const uploadIds = listUploadRequests().map(({ params }) => params.id);
    expect(uploadIds).toEqual([expect.any(String), uploadIds[0]]);
  });

  it('aborts the request and removes the row on Cancel', async () => {
    await pressControl('Cancel upload');

    expect(listUploadRequests()[0]?.signal?.aborted).toBe(true);
    expect(screen.queryByText('Bylaws.pdf')).not.toBeOnTheScreen();
  });
});

describe('after a dropped connection', () => {
  beforeEach(async () => {
    server.onPost('/files').networkError();
    await uploadFiles();
    acceptUploads();
  });

  it('stores the file on Retry', async () => {
    await pressControl('Retry');

    expect(screen.getByLabelText('Options for Bylaws.pdf')).toBeOnTheScreen();
  });

  it('drops the failure once the list shows that the file was stored', async () => {
    const storedFile = buildFile({ id: listUploadRequests()[0]?.params.id });
    server.onGet(FILES_URL).reply(200, buildPage([storedFile]));
    server.onGet('/health').reply(200, {});

    await advanceTime(15_000);

    expect(screen.queryByText('1 upload failed')).not.toBeOnTheScreen();
  });

  it('offers Retry on another screen', async () => {
    await pressControl('Back');
    await pressControl('1 upload failed');

    await pressControl('Retry');

    expect(listUploadRequests()).toHaveLength(2);
    expect(screen.queryByText('Uploads')).not.toBeOnTheScreen();
  });

  it('repeats the upload id, so that the server stores one copy', async () => {
    await pressControl('Retry');

    const uploadIds = listUploadRequests().map(({ params }) => params.id);
    expect(uploadIds).toEqual([expect.any(String), uploadIds[0]]);
  });
});

it("sends the open directory's id, which a rename does not change", async () => {
  acceptUploads();
  server
    .onGet('/communities/elm/file-store')
    .reply(200, buildFileStore({ directories: [buildDirectory()] }));
  server.onGet(FILES_URL).reply(200, buildPage([]));
  const { adapters } = await renderCommunityTab('Files', buildManagedCommunity());
  adapters.filePicker.pickDocuments.mockResolvedValue([buildPickedFile()]);
  await pressControl(/^Minutes/);

  await pressControl('Upload');
  await pressControl('Choose files');

  expect(listUploadRequests()[0]?.params.directoryId).toBe('minutes');
});

it('rejects a file over 50 MB without sending it', async () => {
  await uploadFiles([buildPickedFile({ sizeBytes: 50 * 1024 ** 2 + 1 })]);

  expect(screen.getByText('Files can be at most 50 MB.')).toBeOnTheScreen();
  expect(listUploadRequests()).toEqual([]);
});

it('offers no Retry for an executable', async () => {
  server.onPost('/files').reply(422, { code: 'executable_file' });

  await uploadFiles();

  expect(screen.getByText("Programs and scripts can't be uploaded.")).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('offers Retry when the quota is reached', async () => {
  server.onPost('/files').reply(409, { code: 'quota_exceeded' });

  await uploadFiles();

  expect(
    screen.getByText("The community's 5 GB are used up. Delete some files first."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});

it('refuses to start an upload while offline', async () => {
  await renderEmptyStore();
  await setOnline(false);

  await pressControl('Upload');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Choose files')).not.toBeOnTheScreen();
});

describe('with two files', () => {
  beforeEach(async () => {
    server.onPost('/files').reply(replyAfter(5000, [201, buildFile()]));
    await uploadFiles([buildPickedFile(), buildPickedFile({ name: 'Lease.pdf' })]);
  });

  it('starts the second when the first has finished', async () => {
    expect(listUploadRequests()).toHaveLength(1);

    await advanceTime(5000);

    expect(listUploadRequests()).toHaveLength(2);
  });

  it('never sends a file that is cancelled while it waits', async () => {
    await waitForTapGuard();

    screen
      .getAllByLabelText('Cancel upload')
      .slice(1)
      .forEach((button) => fireEvent.press(button));

    await advanceTime(5000);

    expect(listUploadRequests()).toHaveLength(1);
  });
});

it("never sends a waiting file with the next user's session", async () => {
  server.onPost('/files').reply(replyAfter(5000, [201, buildFile()]));
  const store = await uploadFiles([buildPickedFile(), buildPickedFile()]);

  act(() => void store.dispatch(signedOut()));
  act(() => void store.dispatch(signedIn({ token: 'token-2', user: { ...MARIA, id: 'dana' } })));
  await advanceTime(5000);

  expect(listUploadRequests()).toHaveLength(1);
});

it('shows a muted member the mute instead of Upload', async () => {
  const mute = { actionId: 'mute', until: '2027-01-15T23:00:00Z' };
  server.onGet('/communities/elm/mute').reply(200, mute);

  await renderEmptyStore();

  expect(screen.getByText('You are muted until Jan 15, 6:00 PM')).toBeOnTheScreen();
  expect(screen.queryByText('Upload')).not.toBeOnTheScreen();
});
