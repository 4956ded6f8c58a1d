import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import type { RootStackParams } from '../../src/constants/routes';
import { buildAnnouncement } from '../builders/announcements';
import { buildManagedCommunity, buildPage } from '../builders/common';
import { buildEvent } from '../builders/events';
import { buildFile } from '../builders/files';
import { buildPoll } from '../builders/polls';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, server } from '../support/fakeServer';
import { pressSheetButton } from '../support/openSheet';
import { pressControl, startApp, typeText } from '../support/renderApp';

/** As the released app wrote it. */
const VERSION_1_JSON = `{
  "version": 1,
  "drafts": {
    "announcement:water": {
      "communityId": "elm", "title": "Water off Tuesday", "body": "Fill some bottles.",
      "requiresAck": true, "resetAcknowledgements": false, "initialAttachmentIds": ["bylaws"],
      "attachments": [{"id": "lease", "name": "Lease.pdf", "sizeBytes": 900}],
      "requestId": "request-1"
    },
    "community:elm": {
      "parentId": null, "name": "Elm Union", "description": "", "language": "en",
      "requiresApproval": false, "isOpen": false, "membersCanUpload": false,
      "calendarFeedEnabled": false, "requestId": "request-2"
    },
    "event:elm": {
      "communityId": "elm", "title": "Picnik", "location": "", "description": "", "capacity": "",
      "allDay": false, "startsAt": "2027-02-02T00:00:00.000Z", "endsAt": "2027-02-02T01:30:00.000Z",
      "startDate": "2027-02-01", "endDate": "2027-02-01", "requestId": "request-3"
    },
    "poll:repairs": {
      "communityId": "elm", "kind": "single_choice", "question": "What comes first?",
      "description": "", "options": [{"label": "Roof"}, {"label": "Boiler"}, {"label": "Lift"}],
      "slots": [
        {"startsAt": "2027-01-09T00:00:00.000Z", "endsAt": "2027-01-09T01:30:00.000Z"},
        {"startsAt": "2027-01-10T00:00:00.000Z", "endsAt": "2027-01-10T01:30:00.000Z"}
      ],
      "hasAllDaySlots": false, "maxChoices": "2", "budgetTotal": "100", "unit": "", "minimum": "",
      "maximum": "", "threshold": "majority", "quorumPercent": "", "anonymous": false,
      "liveResults": false, "opensLater": false, "opensAt": "2027-01-01T15:00:00Z",
      "closesAt": "2027-01-15T23:00:00Z", "requestId": "request-4"
    }
  },
  "preferences": {"language": "en", "pushPermission": "granted"},
  "outbox": [],
  "profile": {"id": "maria", "email": "maria@example.org", "displayName": "María Ortiz", "locale": "en"},
  "inviteCode": null
}`;

async function startUpgradedApp(
  name: keyof RootStackParams,
  params: object,
  json = VERSION_1_JSON,
) {
  await AsyncStorage.setItem('convoca.state', json);
  await startApp(createFakeAdapters({ token: 'token-1' }), [{ name: 'Tabs' }, { name, params }]);
}

it('asks about each community setting that differs from the saved one', async () => {
  const community = buildManagedCommunity({ description: '', requiresApproval: true });
  server.onGet('/communities').reply(200, buildPage([community]));
  server.onPatch('/communities/elm').reply(200, community);
  await startUpgradedApp('CommunitySettings', { communityId: 'elm' });
  await pressControl('Save');
  await pressControl(/Elm Union/, 'radio');
  await pressControl(/^On$/, 'radio');

  await pressSheetButton('Save');

  expect(listRequestBodies('patch', '/communities/elm')).toEqual([
    { name: 'Elm Union', expectedVersion: 1 },
  ]);
});

it('shows the anonymity and quorum that a poll has gained, instead of reverting them', async () => {
  server.onGet('/polls/repairs').reply(200, buildPoll({ anonymous: true, quorumPercent: 40 }));
  await startUpgradedApp('PollEditor', { pollId: 'repairs' });
  await pressControl('Next');

  await pressControl('Save');

  expect(screen.getAllByRole('radio', { name: /Current version/ })).toHaveLength(3);
  expect(screen.getByRole('radio', { name: /40%/ })).toBeOnTheScreen();
  expect(listRequestBodies('put', '/polls/repairs')).toEqual([]);
});

it('keeps the attachments that an announcement draft added and removed', async () => {
  const attachments = [buildFile(), buildFile({ id: 'quote', name: 'Quote.pdf' })];
  server
    .onAny('/announcements/water')
    .reply(200, buildAnnouncement({ attachments, textFormat: 'plain' }));
  await startUpgradedApp('AnnouncementEditor', { announcementId: 'water' });

  await pressControl('Save');

  expect(listRequestBodies('put', '/announcements/water')).toMatchObject([
    { attachmentIds: ['lease'], removedAttachmentIds: ['bylaws'] },
  ]);
});

it('corrects an event that the released app published without a response', async () => {
  server.onPost('/communities/elm/events').reply(201, buildEvent({ id: 'request-3' }));
  server.onPut('/events/request-3').reply(200, buildEvent({ id: 'request-3' }));
  await startUpgradedApp('EventEditor', { communityId: 'elm' });
  await typeText('Title', 'Picnic');

  await pressControl('Publish');

  expect(listRequestBodies('post', '/communities/elm/events')).toMatchObject([{ id: 'request-3' }]);
  expect(listRequestBodies('put', '/events/request-3')).toMatchObject([
    { title: 'Picnic', startsAt: '2027-02-02T00:00:00.000Z' },
  ]);
});

it('keeps the text of a draft plain', async () => {
  const state = JSON.parse(VERSION_1_JSON);
  state.drafts['event:elm'].description = '# 4B brings **plates**';
  server.onPost('/communities/elm/events').reply(201, buildEvent({ id: 'request-3' }));
  await startUpgradedApp('EventEditor', { communityId: 'elm' }, JSON.stringify(state));

  await pressControl('Publish');

  expect(listRequestBodies('post', '/communities/elm/events')).toMatchObject([
    { description: '# 4B brings **plates**', textFormat: 'plain' },
  ]);
});
