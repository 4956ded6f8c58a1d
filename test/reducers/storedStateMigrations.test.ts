import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../../src/store';
import { createFakeAdapters } from '../support/fakeAdapters';

/** As the released app wrote it. Add cases to it, but never change its shape. */
const VERSION_1_JSON = `{
  "version": 1,
  "drafts": {
    "reply:boiler": {"body": "Count me in", "parent": {"id": "first", "authorName": "Dana"}},
    "thread:elm": {"title": "Rent strike", "body": "Who is in?", "requestId": "request-1"}
  },
  "preferences": {"language": "es", "pushPermission": "granted"},
  "outbox": [
    {"id": "post-1", "kind": "post", "threadId": "boiler", "parentId": null, "body": "No heat"},
    {"id": "thread-1", "kind": "thread", "communityId": "elm", "title": "Keys", "body": "Lost"},
    {"id": "rsvp-1", "kind": "rsvp", "eventId": "meeting", "answer": "going", "failureCode": "event_full"}
  ],
  "profile": {"id": "maria", "email": "maria@example.org", "displayName": "María Ortiz", "locale": "en"},
  "inviteCode": "ELM7K2PQ"
}`;

async function loadStoredJson(json: string) {
  await AsyncStorage.setItem('convoca.state', json);
  const store = createStore(createFakeAdapters());
  const stopSagas = store.startSagas();
  await jest.advanceTimersByTimeAsync(0);
  stopSagas();
  return store.getState();
}

describe('a state of version 1', () => {
  it('keeps the drafts', async () => {
    const { drafts } = await loadStoredJson(VERSION_1_JSON);

    expect(drafts).toEqual({
      'reply:boiler': { body: 'Count me in', parent: { id: 'first', authorName: 'Dana' } },
      'thread:elm': {
        requestId: 'request-1',
        values: { title: 'Rent strike', body: 'Who is in?' },
        baseValues: {},
        sentValues: [{ title: 'Rent strike', body: 'Who is in?' }],
      },
    });
  });

  it("gives a poll draft's options an empty description", async () => {
    const pollDrafts = { 'poll:elm': { options: [{ label: 'Roof' }] } };
    const json = JSON.stringify({ ...JSON.parse(VERSION_1_JSON), drafts: pollDrafts });

    const { drafts } = await loadStoredJson(json);

    expect(drafts['poll:elm']).toMatchObject({
      values: { options: [{ label: 'Roof', description: '' }] },
    });
  });

  it('bases an outcome draft on an empty text, so that a first outcome is no conflict', async () => {
    const outcomeDrafts = { 'outcome:repairs': { text: 'We call the roofer.' } };
    const json = JSON.stringify({ ...JSON.parse(VERSION_1_JSON), drafts: outcomeDrafts });

    const { drafts } = await loadStoredJson(json);

    expect(drafts['outcome:repairs']).toMatchObject({ baseValues: { text: '' } });
  });

  it('keeps the outbox in order', async () => {
    const { outbox } = await loadStoredJson(VERSION_1_JSON);

    expect(outbox).toMatchObject([
      { id: 'post-1', kind: 'post', threadId: 'boiler', parentId: null, body: 'No heat' },
      { id: 'thread-1', kind: 'thread', communityId: 'elm', title: 'Keys', body: 'Lost' },
      {
        id: 'rsvp-1',
        kind: 'rsvp',
        eventId: 'meeting',
        answer: 'going',
        failureCode: 'event_full',
      },
    ]);
  });

  it('keeps the preferences, with the language still to be sent', async () => {
    const { preferences } = await loadStoredJson(VERSION_1_JSON);

    expect(preferences).toEqual({
      language: 'es',
      syncedLanguage: 'en',
      pushPermission: 'granted',
    });
  });

  it('starts without uploads', async () => {
    const { uploads } = await loadStoredJson(VERSION_1_JSON);

    expect(uploads.items).toEqual([]);
  });

  it('keeps the profile', async () => {
    const { session } = await loadStoredJson(VERSION_1_JSON);

    expect(session.profile).toEqual({
      id: 'maria',
      email: 'maria@example.org',
      displayName: 'María Ortiz',
      locale: 'en',
    });
  });

  it('keeps the opened invite code', async () => {
    const { links } = await loadStoredJson(VERSION_1_JSON);

    expect(links.inviteCode).toBe('ELM7K2PQ');
  });
});

it('does not load a state of an unknown version', async () => {
  const logError = jest.fn();
  jest.mocked(console.error).mockImplementationOnce(logError);

  const { outbox } = await loadStoredJson('{"version": 99, "outbox": {"items": []}}');

  expect(outbox).toEqual([]);
  expect(logError).toHaveBeenCalledWith(new Error('stored state version=99 is not supported'));
});
