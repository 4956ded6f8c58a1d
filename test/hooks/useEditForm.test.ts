import { screen } from '@testing-library/react-native';
import type { EventDetail } from '../../src/api/schema';
import { buildEvent } from '../builders/events';
import { buildPoll } from '../builders/polls';
import { restartApp } from '../support/device';
import { listRequestBodies, server } from '../support/fakeServer';
import { getSheetQueries, pressSheetButton } from '../support/openSheet';
import {
  pickDateTime,
  pressControl,
  renderScreen,
  typeText,
  waitForTapGuard,
} from '../support/renderApp';

const EVENT_URL = '/events/meeting';
const LATER_SCHEDULE = { startsAt: '2027-01-20T00:00:00Z', endsAt: '2027-01-20T01:30:00Z' };

const getLastRequest = () => listRequestBodies('put', EVENT_URL).at(-1);

function serveEvent(changes: Partial<EventDetail>) {
  const event = buildEvent(changes);
  server.onGet(EVENT_URL).reply(200, event);
  server
    .onPut(EVENT_URL)
    .reply(({ data }) =>
      JSON.parse(data).expectedVersion === event.version
        ? [200, event]
        : [409, { code: 'version_conflict' }],
    );
}

async function renderEditedTitle() {
  serveEvent({});
  const app = await renderScreen('EventEditor', { eventId: 'meeting' });
  await typeText('Title', 'Annual meeting');
  return app;
}

it('stores only the changed field', async () => {
  const { store } = await renderEditedTitle();

  expect(store.getState().drafts['event:meeting']).toEqual({
    requestId: expect.any(String),
    values: { title: 'Annual meeting' },
    baseValues: { title: 'General meeting' },
    sentValues: [],
  });
});

it('keeps a field that another organizer changed while the editor was open', async () => {
  await renderEditedTitle();
  serveEvent({ version: 2, ...LATER_SCHEDULE });

  await pressControl('Save');

  expect(getLastRequest()).toMatchObject({
    expectedVersion: 2,
    title: 'Annual meeting',
    startsAt: '2027-01-20T00:00:00Z',
  });
});

it('keeps a field that another organizer changed after the draft was stored', async () => {
  const { adapters } = await renderEditedTitle();
  serveEvent({ version: 2, location: 'Courtyard' });
  await restartApp(adapters, [
    { name: 'Tabs' },
    { name: 'EventEditor', params: { eventId: 'meeting' } },
  ]);

  await pressControl('Save');

  expect(getLastRequest()).toMatchObject({ title: 'Annual meeting', location: 'Courtyard' });
});

it('does not ask about its own save whose response was lost', async () => {
  await renderEditedTitle();
  server.onPut(EVENT_URL).networkError();
  await pressControl('Save');
  serveEvent({ version: 2, title: 'Annual meeting' });
  await typeText('Title', 'General meeting');

  await pressControl('Save');

  expect(getLastRequest()).toMatchObject({ expectedVersion: 2, title: 'General meeting' });
});

it('treats the start and the end as one field', async () => {
  await renderEditedTitle();
  await pickDateTime(/^Ends: /, '2027-01-12T22:00');
  serveEvent({ version: 2, ...LATER_SCHEDULE });

  await pressControl('Save');

  expect(screen.getByText('Jan 12, 7:00 PM – Jan 12, 10:00 PM')).toBeOnTheScreen();
  expect(screen.getByText('Jan 19, 7:00 PM – Jan 19, 8:30 PM')).toBeOnTheScreen();
});

describe('when both changed the title', () => {
  beforeEach(async () => {
    await renderEditedTitle();
    serveEvent({ version: 2, title: 'Winter meeting', location: 'Courtyard' });
    await pressControl('Save');
  });

  it('needs a choice before it saves', async () => {
    await waitForTapGuard();

    expect(getSheetQueries().getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each(['Annual meeting', 'Winter meeting'])('saves the chosen "%s"', async (title) => {
    await pressControl(new RegExp(title), 'radio');

    await pressSheetButton('Save');

    expect(getLastRequest()).toMatchObject({ expectedVersion: 2, title, location: 'Courtyard' });
  });

  it('keeps the typed text and saves nothing on Keep editing', async () => {
    await pressSheetButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Annual meeting');
    expect(listRequestBodies('put', EVENT_URL)).toMatchObject([{ expectedVersion: 1 }]);
  });
});

it('shows the outcome that another organizer published first', async () => {
  const poll = buildPoll({ status: 'closed', canManage: true });
  const outcome = { text: 'Boiler first.', author: null, publishedAt: '2027-01-08T14:00:00Z' };
  server.onGet('/polls/repairs').reply(200, poll);
  await renderScreen('PollOutcome', { pollId: 'repairs' });
  await typeText('Message', 'Roof first.');
  server.onGet('/polls/repairs').reply(200, { ...poll, version: 2, outcome });
  server.onPut('/polls/repairs/outcome').reply(409, { code: 'version_conflict' });

  await pressControl('Publish');

  expect(screen.getByRole('radio', { name: /Boiler first/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Roof first/ })).toBeOnTheScreen();
});

it('shows both ranges of an estimate', async () => {
  const config = { kind: 'numeric_estimate', unit: 'USD', min: 0, max: 100 } as const;
  const poll = buildPoll({ kind: 'numeric_estimate', config, options: [] });
  server.onGet('/polls/repairs').reply(200, poll);
  await renderScreen('PollEditor', { pollId: 'repairs' });
  await typeText('Highest answer (optional)', '200');
  await pressControl('Next');
  server
    .onGet('/polls/repairs')
    .reply(200, { ...poll, version: 2, config: { ...config, max: 300 } });
  server.onPut('/polls/repairs').reply(409, { code: 'version_conflict' });

  await pressControl('Save');

  expect(screen.getByRole('radio', { name: /At most 200/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /At most 300/ })).toBeOnTheScreen();
});
