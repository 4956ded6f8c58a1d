import { screen } from '@testing-library/react-native';
import { restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, replyAfter, server } from '../support/fakeServer';
import { pressSheetButton } from '../support/openSheet';
import { pressControl, renderScreen, typeText } from '../support/renderApp';

const THREADS_URL = '/communities/elm/threads';
const PARAMS = { communityId: 'elm' };
const RESTORED_NOTICE = 'We kept what you wrote earlier.';

const submitForm = () => pressControl('Start discussion');
const countRequestIds = () =>
  new Set(listRequestBodies('post', THREADS_URL).map(({ id }) => id)).size;

function restartInEditor() {
  const adapters = createFakeAdapters({ token: 'token-1' });
  return restartApp(adapters, [{ name: 'Tabs' }, { name: 'ThreadEditor', params: PARAMS }]);
}

beforeEach(async () => {
  await renderScreen('ThreadEditor', PARAMS);
  await typeText('Title', 'Rent strike');
  await typeText('Message', 'Who is in?');
});

it('restores the draft after Back and a restart', async () => {
  await pressControl('Close');

  await restartInEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rent strike');
  expect(screen.getByText(RESTORED_NOTICE)).toBeOnTheScreen();
});

it.each([
  ['keeps', 409, 'Rent strike'],
  ['deletes', 201, ''],
])('%s the draft on status %d', async (_outcome, status, expectedTitle) => {
  server.onPost(THREADS_URL).reply(status, {});

  await submitForm();
  await restartInEditor();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(expectedTitle);
});

it('deletes the draft when its fields are emptied', async () => {
  await typeText('Title', '');
  await typeText('Message', '');

  await restartInEditor();

  expect(screen.queryByText(RESTORED_NOTICE)).toBeNull();
});

it.each([
  ['Discard draft', ''],
  ['Not now', 'Rent strike'],
])('answering the discard question with "%s" leaves the title "%s"', async (name, title) => {
  await restartInEditor();
  await pressControl('Discard draft');

  await pressSheetButton(name);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title);
});

it('shows the error of an invalid field and sends nothing', async () => {
  await typeText('Title', ' ');

  await submitForm();

  expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
  expect(listRequestBodies('post', THREADS_URL)).toEqual([]);
});

it('ignores a second tap while the request runs', async () => {
  server.onPost(THREADS_URL).reply(replyAfter(1000, [201, {}]));

  await submitForm();
  await submitForm();

  expect(listRequestBodies('post', THREADS_URL)).toHaveLength(1);
});

describe('after a server error', () => {
  beforeEach(async () => {
    server.onPost(THREADS_URL).reply(500, { code: 'internal_error' });
    await submitForm();
  });

  it('repeats the request id after a restart', async () => {
    await restartInEditor();

    await submitForm();

    expect(listRequestBodies('post', THREADS_URL)).toHaveLength(2);
    expect(countRequestIds()).toBe(1);
  });

  it('repeats the request id for changed values', async () => {
    await typeText('Title', 'Rent strike in March');

    await submitForm();

    expect(countRequestIds()).toBe(1);
  });
});
