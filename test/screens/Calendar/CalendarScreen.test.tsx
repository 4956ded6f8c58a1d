import { screen } from '@testing-library/react-native';
import type { CommunityResponse, EventDetail } from '../../../src/api/schema';
import { buildCommunity, buildManagedCommunity, buildPage } from '../../builders/common';
import { buildAllDayEvent, buildEvent } from '../../builders/events';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, renderScreen } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

const FEED_URL = '/communities/elm/calendar-feed';

function renderCalendar(events: EventDetail[], community?: CommunityResponse) {
  server.onGet('/communities/elm/events').reply(200, buildPage(events));
  return renderCommunityTab('Calendar', community);
}

describe('the month view', () => {
  it('marks only 10 March for an all-day event on 2027-03-10', async () => {
    await renderCalendar([buildAllDayEvent()]);

    await pressControl('Next month');
    await pressControl('Next month');

    expect(screen.getByLabelText(/Has events/)).toHaveAccessibleName(
      'Wednesday, March 10 · Has events',
    );
  });

  it.each([
    [0, 'SMTWTFS'],
    [1, 'MTWTFSS'],
    [6, 'SSMTWTF'],
  ])("starts the week on the device's weekday %i", async (firstWeekday, expectedHeader) => {
    const { adapters } = await renderCalendar([]);
    adapters.getFirstWeekday.mockReturnValue(firstWeekday);

    await pressControl('Next month');

    const labels = screen.getAllByText(/^[SMTWF]$/, { includeHiddenElements: true });
    expect(labels.flatMap((label) => label.children).join('')).toBe(expectedHeader);
  });

  it('marks the events of every page', async () => {
    server
      .onGet('/communities/elm/events')
      .reply(({ params }) => [
        200,
        params.cursor ? buildPage([buildEvent()]) : buildPage([], 'next'),
      ]);

    await renderCommunityTab('Calendar');

    expect(await screen.findByLabelText('Tuesday, January 12 · Has events')).toBeOnTheScreen();
  });

  it('lists the events of the selected day', async () => {
    await renderCalendar([
      buildEvent({ startsAt: '2027-01-05T23:00:00Z', endsAt: '2027-01-06T01:00:00Z' }),
    ]);

    await pressControl('Tuesday, January 5 · Has events');

    expect(screen.getByText('Tue 6:00 PM · Laundry room')).toBeOnTheScreen();
  });

  it('selects today on returning to the current month', async () => {
    await renderCalendar([]);
    await pressControl('Next month');

    await pressControl('Previous month');

    expect(screen.getByLabelText('Friday, January 8')).toBeSelected();
  });

  it('starts a new event on the selected day', async () => {
    await renderCalendar([], buildManagedCommunity());
    await pressControl('Wednesday, January 20');

    await pressControl('New event');

    expect(screen.getByText('Jan 20, 7:00 PM')).toBeOnTheScreen();
  });
});

describe('the list view', () => {
  it.each([
    ['Cancelled', buildEvent({ status: 'cancelled', myAnswer: 'going' })],
    ['Full', buildEvent({ capacity: 1, goingCount: 1 })],
    ['Going', buildEvent({ capacity: 1, goingCount: 1, myAnswer: 'going' })],
    ['10', buildAllDayEvent()],
    ['All day · Mar 10 – Mar 12 · Laundry room', buildAllDayEvent({ endDate: '2027-03-12' })],
  ])('shows "%s" in the row of a matching event', async (text, event) => {
    await renderCalendar([event]);

    await pressControl('List', 'radio');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('the subscription link', () => {
  const url = 'https://convoca.example/calendar-feeds/secret.ics';

  function renderFeed(
    feedUrl: string | null,
    community = buildCommunity({ calendarFeedEnabled: true }),
  ) {
    server.onGet('/communities').reply(200, buildPage([community]));
    server.onGet(FEED_URL).reply(200, { url: feedUrl });
    return renderScreen('CalendarFeed', { communityId: 'elm' });
  }

  it('is shown after its creation', async () => {
    await renderFeed(null);
    server.onPost(FEED_URL).reply(201, { url });
    server.onGet(FEED_URL).reply(200, { url });

    await pressControl('Create my link');

    expect(screen.getByText(url)).toBeOnTheScreen();
  });

  it('is revoked after confirming', async () => {
    server.onDelete(FEED_URL).reply(204, '');
    await renderFeed(url);
    await pressControl('Turn off this link');

    await pressSheetButton('Turn off this link');

    expect(listRequestBodies('delete', FEED_URL)).toHaveLength(1);
  });

  it('leads an organizer to the setting that enables it', async () => {
    const { navigation } = await renderFeed(null, buildManagedCommunity());

    await pressControl('Community settings');

    expect(navigation.getCurrentRoute()?.name).toBe('CommunitySettings');
  });
});
