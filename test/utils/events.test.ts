import type { EventSummary } from '../../src/api/schema';
import { hasStarted, isEventFull, occursOnDate } from '../../src/utils/events';
import { buildAllDayEvent, buildEvent } from '../builders/events';

describe('isEventFull', () => {
  it.each([
    [false, 500, null],
    [false, 1, 2],
    [true, 2, 2],
    [true, 3, 2],
  ])('is %s for goingCount=%d and capacity=%s', (expected, goingCount, capacity) => {
    expect(isEventFull(buildEvent({ goingCount, capacity }))).toBe(expected);
  });
});

describe('hasStarted', () => {
  it.each([
    [false, '2027-03-09T23:59-05:00'],
    [true, '2027-03-10T00:00-05:00'],
  ])('is %s for an all-day event on 2027-03-10 at %s', (expected, currentTime) => {
    jest.setSystemTime(new Date(currentTime));

    expect(hasStarted(buildAllDayEvent())).toBe(expected);
  });
});

describe('occursOnDate', () => {
  const DATES = ['2027-03-09', '2027-03-10', '2027-03-11', '2027-03-12'];
  const listEventDates = (event: EventSummary) => DATES.filter((date) => occursOnDate(event, date));

  it('keeps an all-day event on its calendar date west of UTC', () => {
    expect(listEventDates(buildAllDayEvent())).toEqual(['2027-03-10']);
  });

  it('includes the end date of an all-day event', () => {
    const event = buildAllDayEvent({ endDate: '2027-03-11', endsAt: '2027-03-12T00:00:00Z' });

    expect(listEventDates(event)).toEqual(['2027-03-10', '2027-03-11']);
  });

  it('includes both dates of an event that crosses local midnight', () => {
    const event = buildEvent({ startsAt: '2027-03-11T03:00:00Z', endsAt: '2027-03-11T06:00:00Z' });

    expect(listEventDates(event)).toEqual(['2027-03-10', '2027-03-11']);
  });

  it('excludes the next date of an event that ends at local midnight', () => {
    const event = buildEvent({ startsAt: '2027-03-11T03:00:00Z', endsAt: '2027-03-11T05:00:00Z' });

    expect(listEventDates(event)).toEqual(['2027-03-10']);
  });
});
