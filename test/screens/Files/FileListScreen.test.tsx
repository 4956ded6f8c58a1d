import { fireEvent, screen } from '@testing-library/react-native';
import type { FileMetadata } from '../../../src/api/schema';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildDirectory, buildFile, buildFileStore } from '../../builders/files';
import { listRequestBodies, server } from '../../support/fakeServer';
import { getSheetQueries } from '../../support/openSheet';
import {
  advanceTime,
  pressControl,
  setOnline,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const STORE_URL = '/communities/elm/file-store';

function serveFiles(files: FileMetadata[], directories = [buildDirectory({ canManage: true })]) {
  server.onGet(STORE_URL).reply(200, buildFileStore({ directories }));
  server
    .onGet('/communities/elm/files')
    .reply(({ params }) => [
      200,
      buildPage(files.filter((file) => file.directoryPath === params.directoryPath)),
    ]);
}

async function selectAction(entryName: string, label: string) {
  await pressControl(`Options for ${entryName}`);
  await pressControl(label);
}

it('shows an error instead of the empty state when the directories fail to load', async () => {
  serveFiles([]);
  server.onGet(STORE_URL).reply(500);

  await renderCommunityTab('Files');

  expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  expect(screen.queryByText('No files here yet')).not.toBeOnTheScreen();
});

describe('as a member', () => {
  beforeEach(() => {
    serveFiles([
      buildFile(),
      buildFile({ id: 'january', name: 'محضر.pdf', directoryPath: '/Minutes' }),
    ]);
    server.onGet('/files/bylaws/metadata').reply(200, buildFile());
  });

  it('shows the size, the uploader and the date of a file', async () => {
    await renderCommunityTab('Files');

    expect(screen.getByText('2 MB · Dana Reyes · Jan 7')).toBeOnTheScreen();
  });

  it('offers no upload', async () => {
    await renderCommunityTab('Files');

    expect(screen.queryByRole('button', { name: 'Upload' })).not.toBeOnTheScreen();
  });

  it('lists the files of an opened directory', async () => {
    await renderCommunityTab('Files');

    await pressControl('Minutes');

    expect(screen.getByText('محضر.pdf')).toBeOnTheScreen();
    expect(screen.queryByText('Bylaws.pdf')).not.toBeOnTheScreen();
  });

  it("shows an opened directory's file count instead of the community's storage", async () => {
    serveFiles([], [buildDirectory({ fileCount: 4 })]);
    await renderCommunityTab('Files');

    await pressControl('Minutes');

    expect(screen.getByText('4 files')).toBeOnTheScreen();
    expect(screen.queryByText('2 MB of 5 GB used')).not.toBeOnTheScreen();
  });

  it('returns to the cached parent directory while offline', async () => {
    await renderCommunityTab('Files');
    await pressControl('Minutes');
    await setOnline(false);

    await pressControl('Up one folder');

    expect(screen.getByText('Bylaws.pdf')).toBeOnTheScreen();
  });

  it('marks an opened file as seen', async () => {
    await renderCommunityTab('Files');

    await pressControl('Bylaws.pdf');

    expect(listRequestBodies('put', '/files/seen')).toEqual([{ fileIds: ['bylaws'] }]);
  });

  it('downloads an opened file with the session token', async () => {
    const { adapters } = await renderCommunityTab('Files');
    await pressControl('Bylaws.pdf');

    await pressControl('Download or share');

    expect(adapters.fileSharing.shareDownload).toHaveBeenCalledWith(
      { name: 'Bylaws.pdf', mimeType: 'application/pdf' },
      'https://convoca.example/files/bylaws',
      { Authorization: 'Bearer token-1' },
    );
  });

  it('marks a file as seen when it is downloaded from the menu', async () => {
    await renderCommunityTab('Files');

    await selectAction('Bylaws.pdf', 'Download or share');

    expect(listRequestBodies('put', '/files/seen')).toEqual([{ fileIds: ['bylaws'] }]);
  });

  it('shows activity during a download from the menu', async () => {
    const { adapters } = await renderCommunityTab('Files');
    adapters.fileSharing.shareDownload.mockReturnValue(new Promise(() => {}));

    await selectAction('Bylaws.pdf', 'Download or share');

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('as an organizer', () => {
  beforeEach(async () => {
    serveFiles([buildFile({ canManage: true })]);
    server.onPatch('/files/bylaws').reply(200, buildFile());
    await renderCommunityTab('Files', buildManagedCommunity());
  });

  it("creates a nested directory with the keyboard's return key", async () => {
    server.onPost('/communities/elm/directories').reply(204, '');
    await pressControl('Minutes');
    await pressControl('New folder');
    await typeText('Name', ' 2027 ');

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    await advanceTime();

    expect(listRequestBodies('post', '/communities/elm/directories')).toEqual([
      { path: '/Minutes/2027' },
    ]);
  });

  it('closes the sheet when a directory is created again after a lost response', async () => {
    server.onPost('/communities/elm/directories').networkError();
    await pressControl('New folder');
    await typeText('Name', 'Forms');
    await pressControl('Save');
    server.onPost('/communities/elm/directories').reply(409, { code: 'name_taken' });

    await pressControl('Save');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('rejects a name with a slash', async () => {
    await pressControl('New folder');

    await typeText('Name', '2026/2027');
    await waitForTapGuard();

    expect(screen.getByText("A name can't contain slashes")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('renames a file', async () => {
    await selectAction('Bylaws.pdf', 'Rename');
    await typeText('Name', 'Устав 2027.pdf');

    await pressControl('Save');

    expect(listRequestBodies('patch', '/files/bylaws')).toEqual([{ name: 'Устав 2027.pdf' }]);
  });

  it('keeps the typed name when it is taken', async () => {
    server.onPatch('/directories/minutes').reply(409, { code: 'name_taken' });
    await selectAction('Minutes', 'Rename');
    await typeText('Name', 'Forms');

    await pressControl('Save');

    expect(screen.getByText('That name is already used in this folder.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Forms');
  });

  it('moves a file', async () => {
    await selectAction('Bylaws.pdf', 'Move to…');

    await pressControl('Minutes', 'radio');

    expect(listRequestBodies('patch', '/files/bylaws')).toEqual([{ directoryPath: '/Minutes' }]);
  });

  it('does not offer a directory as its own destination', async () => {
    await selectAction('Minutes', 'Move to…');

    expect(getSheetQueries().queryByRole('radio', { name: 'Minutes' })).not.toBeOnTheScreen();
  });

  it('sends no request for a move to the current directory', async () => {
    await selectAction('Minutes', 'Move to…');

    await pressControl('Files', 'radio');

    expect(listRequestBodies('patch', '/directories/minutes')).toEqual([]);
  });

  it.each([
    ['Bylaws.pdf', '/files/bylaws'],
    ['Minutes', '/directories/minutes'],
  ])('deletes %s after confirming', async (name, url) => {
    server.onDelete(url).reply(204, '');
    await selectAction(name, 'Delete');

    await pressControl('Delete');

    expect(listRequestBodies('delete', url)).toHaveLength(1);
  });
});
