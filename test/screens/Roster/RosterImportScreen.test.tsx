import { screen } from '@testing-library/react-native';
import { buildPickedFile } from '../../builders/files';
import { buildImportPreview } from '../../builders/roster';
import { server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

const PREVIEW_URL = '/communities/elm/roster/import-preview';
const IMPORT_URL = '/communities/elm/roster/import';

const renderImport = () =>
  renderScreen('RosterImport', {
    communityId: 'elm',
    file: buildPickedFile({ name: 'residents.csv' }),
  });

it('imports once, with the columns that the organizer chose', async () => {
  server.onPost(PREVIEW_URL).reply(200, buildImportPreview());
  server.onPost(IMPORT_URL).reply(200, { createdCount: 1 });
  await renderImport();
  await pressControl(/Door/);
  await pressControl('Household', 'radio');

  await pressControl('Import 1 person');

  const imports = server.history.post.filter(({ url }) => url === IMPORT_URL);
  expect(imports.map(({ params }) => params)).toEqual([{ columns: ['display_name', 'household'] }]);
});

it('names the row of a problem', async () => {
  const preview = buildImportPreview({
    problems: [{ rowNumber: 112, code: 'missing_name', value: '' }],
  });
  server.onPost(PREVIEW_URL).reply(200, preview);

  await renderImport();

  expect(screen.getByText('Row 112 has no name.')).toBeOnTheScreen();
});

it('asks for the name column before it imports', async () => {
  server.onPost(PREVIEW_URL).reply(200, buildImportPreview({ hasNameColumn: false, entries: [] }));

  await renderImport();

  expect(screen.getByText('Choose the column that has the names.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 0 people' })).toBeDisabled();
});

it('says how to save a file that is not UTF-8', async () => {
  server.onPost(PREVIEW_URL).reply(422, { code: 'spreadsheet_not_utf8' });

  await renderImport();

  expect(screen.getByText(/choose Save As, then “CSV UTF-8”/)).toBeOnTheScreen();
});

it('previews another file after an unreadable one', async () => {
  server.onPost(PREVIEW_URL).reply(422, { code: 'spreadsheet_unreadable' });
  const { adapters } = await renderImport();
  server.onPost(PREVIEW_URL).reply(200, buildImportPreview());
  adapters.filePicker.pickDocuments.mockResolvedValue([buildPickedFile({ name: 'fixed.xlsx' })]);

  await pressControl('Choose another file');

  expect(await screen.findByText('Import 1 person')).toBeOnTheScreen();
});

it('sends the same file again after a lost connection', async () => {
  server.onPost(PREVIEW_URL).networkError();
  await renderImport();
  server.onPost(PREVIEW_URL).reply(200, buildImportPreview());

  await pressControl('Retry');

  expect(await screen.findByText('Import 1 person')).toBeOnTheScreen();
});
