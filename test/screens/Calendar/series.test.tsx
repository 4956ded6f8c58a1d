import { screen } from '@testing-library/react-native';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildEvent } from '../../builders/events';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  pickDateTime,
  pressControl,
  renderScreen,
  setOnline,
  typeText,
} from '../../support/renderApp';

const CREATE_URL = '/communities/elm/events';
const OCCURRENCE = buildEvent({
  canManage: true,
  canDelete: true,
  series: {
    id: 'series',
    frequency: 'weekly',
    interval: 2,
    weekdays: [2],
    monthlyPattern: 'date',
    lastDate: '2027-06-22',
    extensionDate: '2027-07-06',
    precedingDates: [],
  },
});

describe('a new series', () => {
  beforeEach(async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost(CREATE_URL).reply(201, OCCURRENCE);
    server.onPost('/recurrence-preview').reply(200, { dates: ['2027-01-29', '2027-02-26'] });
    await renderScreen('EventEditor', { communityId: 'elm' });
    await typeText('Title', 'Training');
    await pickDateTime(/^Starts: /, '2027-01-29T19:00');
    await pressControl('More options');
    await pressControl(/^Repeat: /);
    await pressControl('Every month', 'radio');
  });

  it('sends the rule with the time zone and the skipped dates', async () => {
    await pressControl('On the last Friday', 'radio');
    await pressControl('Feb 26', 'checkbox');

    await pressControl('Publish');

    const recurrence = {
      frequency: 'monthly',
      monthlyPattern: 'last_weekday',
      until: '2027-04-29',
      timeZone: 'America/New_York',
      excludedDates: ['2027-02-26'],
    };
    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([{ recurrence }]);
  });

  it('keeps its dates in a corrected retry, if the start date is skipped', async () => {
    const schedule = { startsAt: '2027-02-27T00:00:00.000Z', endsAt: '2027-02-27T01:30:00.000Z' };
    server.onPut('/events/meeting').reply(200, OCCURRENCE);
    server.onPost(CREATE_URL).reply(500);
    await pressControl('Jan 29', 'checkbox');
    await pressControl('Publish');
    server.onPost(CREATE_URL).reply(201, { ...OCCURRENCE, ...schedule });

    await typeText('Title', 'Practice');
    await pressControl('Publish');

    expect(listRequestBodies('put', '/events/meeting')).toMatchObject([schedule]);
  });

  it('limits a corrected retry to the dates that it created', async () => {
    server.onPut('/events/meeting').reply(200, OCCURRENCE);
    server.onPost(CREATE_URL).reply(500);
    await pressControl('Publish');
    server.onPost(CREATE_URL).reply(201, OCCURRENCE);

    await typeText('Title', 'Practice');
    await pressControl('Publish');

    expect(server.history.put).toMatchObject([{ params: { scope: 'batch' } }]);
  });

  it('previews the dates when the connection returns', async () => {
    await setOnline(false);
    await pressControl('On the last Friday', 'radio');

    await setOnline(true);

    expect(screen.getByText('2 dates')).toBeOnTheScreen();
  });

  it('explains a rule with too many dates', async () => {
    server.onPost('/recurrence-preview').reply(422, { code: 'too_many_occurrences' });

    await pickDateTime(/^Last date: /, '2040-01-01T00:00');

    expect(screen.getByText(/at most 120 times/)).toBeOnTheScreen();
  });
});

it("starts the weekday choices on the device's first weekday", async () => {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server.onPost('/recurrence-preview').reply(200, { dates: ['2027-01-29'] });
  const { adapters } = await renderScreen('EventEditor', { communityId: 'elm' });
  adapters.getFirstWeekday.mockReturnValue(1);
  await pressControl('More options');
  await pressControl(/^Repeat: /);

  await pressControl('Every week', 'radio');

  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent('Mon');
});

describe('an occurrence', () => {
  beforeEach(() => {
    server.onGet('/events/meeting').reply(200, OCCURRENCE);
  });

  it('is edited alone by default', async () => {
    server.onPut('/events/meeting').reply(200, OCCURRENCE);
    await renderScreen('EventEditor', { eventId: 'meeting' });

    await pressControl('Save');

    expect(server.history.put).toMatchObject([{ params: { scope: 'this' } }]);
  });

  it('can be saved alone from a draft for the following ones, after it has started', async () => {
    const startedOccurrence = { ...OCCURRENCE, startsAt: '2027-01-01T00:00:00Z' };
    server.onGet('/events/meeting').reply(200, startedOccurrence);
    server.onPut('/events/meeting').reply(200, startedOccurrence);
    const drafts = { 'event:meeting': { values: { editScope: 'following' } } };
    await renderScreen('EventEditor', { eventId: 'meeting' }, { drafts });

    await pressControl('This event', 'radio');
    await pressControl('Save');

    expect(server.history.put).toMatchObject([{ params: { scope: 'this' } }]);
  });

  it('sends the values from before an edit of the following ones', async () => {
    server.onPut('/events/meeting').replyOnce(409, { code: 'version_conflict' });
    server.onPut('/events/meeting').reply(200, OCCURRENCE);
    await renderScreen('EventEditor', { eventId: 'meeting' });
    await pressControl('This and following', 'radio');
    await typeText('Place (optional)', 'Gym');
    server
      .onGet('/events/meeting')
      .reply(200, { ...OCCURRENCE, version: 2, title: 'Match', location: 'Gym' });

    await pressControl('Save');

    expect(listRequestBodies('put', '/events/meeting')[1]).toMatchObject({
      title: 'Match',
      location: 'Gym',
      baseContent: { title: 'Match', location: 'Laundry room' },
    });
  });

  it('sends a declined change as unchanged for the following ones', async () => {
    server.onPut('/events/meeting').replyOnce(409, { code: 'version_conflict' });
    server.onPut('/events/meeting').reply(200, OCCURRENCE);
    await renderScreen('EventEditor', { eventId: 'meeting' });
    await pressControl('This and following', 'radio');
    await typeText('Place (optional)', 'Gym');
    server.onGet('/events/meeting').reply(200, { ...OCCURRENCE, version: 2, location: 'Park' });
    await pressControl('Save');

    await pressControl(/Current version/, 'radio');
    await pressControl('Save');

    expect(listRequestBodies('put', '/events/meeting')[1]).toMatchObject({
      location: 'Park',
      baseContent: { location: 'Park' },
    });
  });

  it('sends the cover from before an edit of the following ones', async () => {
    server.onGet('/events/meeting').reply(200, { ...OCCURRENCE, cover: { scene: 'garden' } });
    server.onPut('/events/meeting').reply(200, OCCURRENCE);
    const draft = {
      values: { editScope: 'following', cover: { scene: 'harbor' } },
      baseValues: { cover: { scene: 'garden' } },
    };
    await renderScreen(
      'EventEditor',
      { eventId: 'meeting' },
      { drafts: { 'event:meeting': draft } },
    );

    await pressControl('Save');

    expect(listRequestBodies('put', '/events/meeting')).toMatchObject([
      { cover: { scene: 'harbor' }, baseContent: { cover: { scene: 'garden' } } },
    ]);
  });

  it('starts an extension at the preceding dates, and excludes them', async () => {
    const series = { ...OCCURRENCE.series, weekdays: [1, 2], precedingDates: ['2027-07-05'] };
    server.onGet('/events/meeting').reply(200, { ...OCCURRENCE, series });
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost(CREATE_URL).reply(201, OCCURRENCE);
    await renderScreen('EventEditor', { sourceEventId: 'meeting', extendsSeries: true });

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
      { startsAt: '2027-07-05T23:00:00.000Z', recurrence: { excludedDates: ['2027-07-05'] } },
    ]);
  });

  it('asks before removing a task from the following ones', async () => {
    const task = { id: 'snacks', title: 'Snacks', slotCount: 1, volunteers: [], isSignedUp: false };
    server.onGet('/events/meeting').reply(200, { ...OCCURRENCE, tasks: [task] });
    await renderScreen('EventEditor', { eventId: 'meeting' });
    await pressControl('This and following', 'radio');

    await pressControl('Remove task');

    expect(screen.getByText(/^Saving cancels every sign-up/)).toBeOnTheScreen();
  });

  it('extends its series at the same local time after a clock change', async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost(CREATE_URL).reply(201, OCCURRENCE);
    await renderScreen('Event', { eventId: 'meeting' });
    await pressControl('Menu');
    await pressControl('Add more dates');

    await pressControl('Publish');

    expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
      {
        seriesId: 'series',
        startsAt: '2027-07-06T23:00:00.000Z',
        recurrence: { frequency: 'weekly', interval: 2, until: '2027-10-06' },
      },
    ]);
  });

  it('titles the editor of an extension "Add more dates"', async () => {
    await renderScreen('EventEditor', { sourceEventId: 'meeting', extendsSeries: true });

    expect(await screen.findByText('Add more dates')).toBeOnTheScreen();
  });

  it('is deleted with the chosen scope', async () => {
    server.onDelete('/events/meeting').reply(204, '');
    await renderScreen('Event', { eventId: 'meeting' });
    await pressControl('Menu');
    await pressControl('Delete event');

    await pressControl('This and following');

    expect(server.history.delete).toMatchObject([{ params: { scope: 'following' } }]);
  });
});
