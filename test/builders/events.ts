import type { EventDetail } from '../../src/api/schema';
import { UNTRANSLATED } from './texts';

/** Tuesday 12 January, 19:00 to 20:30 in New York. */
export function buildEvent(overrides: Partial<EventDetail> = {}): EventDetail {
  return {
    id: 'meeting',
    version: 1,
    communityId: 'elm',
    threadId: 'meeting-thread',
    title: 'General meeting',
    location: 'Laundry room',
    description: '',
    status: 'scheduled',
    allDay: false,
    startsAt: '2027-01-13T00:00:00Z',
    endsAt: '2027-01-13T01:30:00Z',
    startDate: null,
    endDate: null,
    capacity: null,
    goingCount: 0,
    maybeCount: 0,
    noCount: 0,
    guestCount: 0,
    waitlistCount: 0,
    unansweredCount: null,
    myAnswer: null,
    myGuestCount: 0,
    waitlistPosition: null,
    maxGuestsPerMember: 0,
    series: null,
    tasks: [],
    attachments: [],
    firstAttendees: [],
    replyCount: 0,
    hasEnded: false,
    canManage: false,
    canDelete: false,
    canRemind: false,
    canExportAttendees: false,
    ...UNTRANSLATED,
    ...overrides,
  };
}

/** Its instants are UTC midnights, so in New York `startsAt` falls on the day before. */
export function buildAllDayEvent(overrides: Partial<EventDetail> = {}): EventDetail {
  return buildEvent({
    allDay: true,
    startDate: '2027-03-10',
    endDate: '2027-03-10',
    startsAt: '2027-03-10T00:00:00Z',
    endsAt: '2027-03-11T00:00:00Z',
    ...overrides,
  });
}
