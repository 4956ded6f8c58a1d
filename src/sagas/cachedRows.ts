import { isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import type { SagaIterator } from 'redux-saga';
import { call, takeEvery } from 'redux-saga/effects';
import { announcementsApi } from '../api/announcements';
import { updateResponses } from '../api/cacheUpdates';
import { conversationApi } from '../api/conversation';
import { discussionsApi } from '../api/discussions';
import { type EventFilter, eventsApi } from '../api/events';
import { flattenPages, type Page } from '../api/paging';
import { pollsApi } from '../api/polls';
import type { AnnouncementSummary, EventSummary, PollSummary, ReactionCount } from '../api/schema';
import { getLocalEnd, getLocalStart } from '../utils/events';
import { runThunk } from './effects';

type Pages<Row> = { pages: Page<Row>[] };

const { getAnnouncement, listAnnouncements } = announcementsApi.endpoints;
const { getEvent, listEvents, createEvent, updateEvent, cancelEvent, setRsvp } =
  eventsApi.endpoints;
const { getPoll, listPolls } = pollsApi.endpoints;

const eventReceived = isAnyOf(
  getEvent.matchFulfilled,
  createEvent.matchFulfilled,
  updateEvent.matchFulfilled,
  cancelEvent.matchFulfilled,
  setRsvp.matchFulfilled,
);

/** Copies only the fields that the row has, so that a list does not grow by the detail's texts. */
function updateRow<Row extends { id: string }>(list: Pages<Row>, detail: Row): Row | undefined {
  const row = flattenPages(list).find(({ id }) => id === detail.id);
  for (const key in row) row[key] = detail[key];
  return row;
}

function compareEvents(first: EventSummary, second: EventSummary): number {
  return getLocalStart(first).diff(getLocalStart(second)) || (first.id < second.id ? -1 : 1);
}

function matchesFilter(event: EventSummary, filter: EventFilter): boolean {
  return (
    event.communityId === filter.communityId &&
    getLocalEnd(event).isAfter(filter.endsAfter ?? dayjs()) &&
    (!filter.startsBefore || getLocalStart(event).isBefore(filter.startsBefore))
  );
}

/** Adds, moves or removes the event's row, as its dates require. */
function positionEvent(list: Pages<EventSummary>, filter: EventFilter, event: EventSummary) {
  const row = updateRow(list, event);
  const previousPage = list.pages.find(({ items }) => items.some(({ id }) => id === event.id));
  if (previousPage) previousPage.items = previousPage.items.filter(({ id }) => id !== event.id);
  if (!matchesFilter(event, filter)) return;

  const page = list.pages.find(
    ({ items, nextCursor }) => !nextCursor || items.some((item) => compareEvents(event, item) < 0),
  );
  const targetPage = page ?? previousPage;
  if (targetPage) targetPage.items = [...targetPage.items, row ?? event].sort(compareEvents);
}

function* updateEventLists({ payload }: PayloadAction<EventSummary>): SagaIterator {
  const update = updateResponses(listEvents, (list, filter) =>
    positionEvent(list, filter, payload),
  );
  yield call(runThunk, update);
}

export function buildPollListUpdate(poll: PollSummary) {
  return updateResponses(listPolls, (list) => updateRow(list, poll));
}

function* updateAnnouncementLists({ payload }: PayloadAction<AnnouncementSummary>): SagaIterator {
  const update = updateResponses(listAnnouncements, (list) => updateRow(list, payload));
  yield call(runThunk, update);
}

export function buildReactionUpdate(threadId: string, postId: string, counts: ReactionCount[]) {
  return updateResponses(discussionsApi.endpoints.listPosts, (list, filter) => {
    if (filter.threadId !== threadId) return;
    const post = flattenPages(list).find(({ id }) => id === postId);
    if (post) post.reactions = counts;
  });
}

/** A list that no screen shows is not refetched, and would contradict a newer detail offline. */
export function* copyDetailsToLists(): SagaIterator {
  yield takeEvery(eventReceived, updateEventLists);
  yield takeEvery(getPoll.matchFulfilled, ({ payload }) => runThunk(buildPollListUpdate(payload)));
  yield takeEvery(getAnnouncement.matchFulfilled, updateAnnouncementLists);
  yield takeEvery(conversationApi.endpoints.setReaction.matchFulfilled, ({ meta, payload }) => {
    const { threadId, postId } = meta.arg.originalArgs;
    return runThunk(buildReactionUpdate(threadId, postId, payload));
  });
}
