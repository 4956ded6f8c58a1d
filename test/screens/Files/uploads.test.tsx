import { screen } from '@testing-library/react-native';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildFile, buildFileStore, buildPickedFile } from '../../builders/files';
import { server } from '../../support/fakeServer';
import { pressControl, setOnline } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const FILES_URL = '/communities/elm/files';

const listUploadRequests = () => server.history.post.filter(({ url }) => url === '/files');

function renderEmptyStore() {
  server.onGet('/communities/elm/file-store').reply(200, buildFileStore());
  server.onGet(FILES_URL).reply(200, buildPage([]));
  return renderCommunityTab('Files', buildManagedCommunity());
}

async function uploadFile(file = buildPickedFile()) {
  const { adapters } = await renderEmptyStore();
  adapters.filePicker.pickDocuments.mockResolvedValue([file]);
  await pressControl('Upload');
  await pressControl('Choose files');
}

function acceptUploads() {
  server.onPost('/files').reply(() => {
    server.onGet(FILES_URL).reply(200, buildPage([buildFile()]));
    return [201, buildFile()];
  });
}

it('replaces the upload row with the stored file', async () => {
  acceptUploads();

  await uploadFile();

  expect(screen.getByLabelText('Options for Bylaws.pdf')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cancel upload')).not.toBeOnTheScreen();
});

describe('during an upload', () => {
  beforeEach(async () => {
    server.onPost('/files').reply(({ onUploadProgress }) => {
      onUploadProgress?.({ loaded: 40, bytes: 40, progress: 0.4, lengthComputable: true });
      return new Promise(() => {});
    });
    await uploadFile();
  });

  it('shows the progress', () => {
    expect(screen.getByText('40%')).toBeOnTheScreen();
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
    await uploadFile();
    acceptUploads();
  });

  it('stores the file on Retry', async () => {
    await pressControl('Retry');

    expect(screen.getByLabelText('Options for Bylaws.pdf')).toBeOnTheScreen();
  });

  it('repeats the upload id, so that the server stores one copy', async () => {
    await pressControl('Retry');

    const uploadIds = listUploadRequests().map(({ params }) => params.id);
    expect(uploadIds).toEqual([expect.any(String), uploadIds[0]]);
  });
});

it('rejects a file over 50 MB without sending it', async () => {
  await uploadFile(buildPickedFile({ sizeBytes: 50 * 1024 ** 2 + 1 }));

  expect(screen.getByText('Files can be at most 50 MB.')).toBeOnTheScreen();
  expect(listUploadRequests()).toEqual([]);
});

it('offers no Retry for an executable', async () => {
  server.onPost('/files').reply(422, { code: 'executable_file' });

  await uploadFile();

  expect(screen.getByText("Programs and scripts can't be uploaded.")).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('offers Retry when the quota is reached', async () => {
  server.onPost('/files').reply(409, { code: 'quota_exceeded' });

  await uploadFile();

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
