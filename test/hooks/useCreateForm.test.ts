import { screen } from '@testing-library/react-native';
import { buildAnnouncement } from '../builders/announcements';
import { buildManagedCommunity, buildPage } from '../builders/common';
import { buildThread } from '../builders/discussions';
import { buildFile } from '../builders/files';
import { buildSubCommunity } from '../builders/members';
import { dumpStorage, foregroundApp, restartApp } from '../support/device';
import { createFakeAdapters } from '../support/fakeAdapters';
import { listRequestBodies, server } from '../support/fakeServer';
import { pressSheetButton } from '../support/openSheet';
import { advanceTime, pressControl, renderScreen, typeText } from '../support/renderApp';

const CREATE_URL = '/communities/elm/announcements';
const DETAIL_URL = /^\/announcements\/[\w-]+$/;
const FIRST_ATTEMPT = buildAnnouncement({ title: 'Water off Tusday' });

const listEdits = () => listRequestBodies('put', '/announcements/water');
const countRequestIds = () =>
  new Set(listRequestBodies('post', CREATE_URL).map(({ id }) => id)).size;

describe('after the response to Publish was lost', () => {
  beforeEach(async () => {
    const subCommunity = buildSubCommunity({ role: 'organizer', canPublish: true });
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity(), subCommunity]));
    server.onPost(CREATE_URL).networkError();
    await renderScreen('AnnouncementEditor', { communityId: 'elm' });
    await typeText('Title', 'Water off Tusday');
    await typeText('Message', 'Fill some bottles.');
    await pressControl('Publish');
    server.onPost(CREATE_URL).reply(201, FIRST_ATTEMPT);
    server.onGet(DETAIL_URL).reply(200, FIRST_ATTEMPT);
    server.onPut(DETAIL_URL).reply(200, FIRST_ATTEMPT);
  });

  it('sends no edit for unchanged values', async () => {
    await pressControl('Publish');

    expect(countRequestIds()).toBe(1);
    expect(listEdits()).toEqual([]);
  });

  it("saves a correction as an edit that keeps another organizer's change", async () => {
    server.onPost(CREATE_URL).reply(201, { ...FIRST_ATTEMPT, version: 2, body: 'From 9 to 12.' });
    await typeText('Title', 'Water off Tuesday');

    await pressControl('Publish');

    expect(listEdits()).toMatchObject([
      { expectedVersion: 2, title: 'Water off Tuesday', body: 'From 9 to 12.' },
    ]);
  });

  it('keeps the id when every field is emptied and typed again', async () => {
    await typeText('Title', '');
    await typeText('Message', '');
    await typeText('Title', 'Water off Tuesday');
    await typeText('Message', 'From 9 to 12.');

    await pressControl('Publish');

    expect(countRequestIds()).toBe(1);
  });

  it('takes a new id if the item has been deleted', async () => {
    server.onPost(CREATE_URL).reply(409, { code: 'id_conflict' });
    server.onGet(DETAIL_URL).reply(404, { code: 'not_found' });

    await pressControl('Publish');

    expect(countRequestIds()).toBe(2);
  });

  it('offers to create another item from the restored draft', async () => {
    await restartApp(createFakeAdapters({ token: 'token-1' }), [
      { name: 'Tabs' },
      { name: 'AnnouncementEditor', params: { communityId: 'elm' } },
    ]);
    await pressControl('Create a new one instead');

    await pressControl('Publish');

    expect(countRequestIds()).toBe(2);
  });

  async function publishToOtherAudience() {
    server.onPost('/communities/building-a/announcements').reply(409, { code: 'id_conflict' });
    await typeText('Title', 'Water off Tuesday');
    await pressControl(/^Who is it for/);
    await pressControl(/Building A/, 'radio');
    await pressControl('Publish');
  }

  it('names the first audience after a change of audience', async () => {
    await publishToOtherAudience();

    expect(screen.getByText('Already published in Elm St Tenants')).toBeOnTheScreen();
  });

  it('leaves no draft when the account is deleted during that question', async () => {
    await publishToOtherAudience();
    server.onGet('/communities').reply(401, { code: 'account_deleted' });

    await foregroundApp();
    await advanceTime();

    expect(await dumpStorage()).not.toContain('Fill some bottles.');
  });

  it.each([
    ['Save there', [{ title: 'Water off Tuesday' }]],
    ['Not now', []],
  ])('asks after a change of audience, and follows "%s"', async (answer, expectedEdits) => {
    await publishToOtherAudience();

    await pressSheetButton(answer);

    expect(listEdits()).toMatchObject(expectedEdits);
  });
});

it('leaves a published attachment out of another item', async () => {
  const values = { title: 'Water off', body: 'From 9.', addedAttachments: [buildFile()] };
  const draft = { requestId: 'water', values, baseValues: {}, sentValues: [values] };
  server.onGet(DETAIL_URL).reply(200, buildAnnouncement({ attachments: [buildFile()] }));
  const drafts = { 'announcement:elm': draft };
  await renderScreen('AnnouncementEditor', { communityId: 'elm' }, { drafts });
  await pressControl('Create a new one instead');

  await pressControl('Publish');

  expect(listRequestBodies('post', CREATE_URL)).toMatchObject([
    { title: 'Water off', attachmentIds: [] },
  ]);
});

it('corrects the title and the first message of a discussion', async () => {
  server.onPost('/communities/elm/threads').reply(500, { code: 'internal_error' });
  await renderScreen('ThreadEditor', { communityId: 'elm' });
  await typeText('Title', 'Rent strik');
  await typeText('Message', 'Who is in');
  await pressControl('Start discussion');
  server.onPost('/communities/elm/threads').reply(201, buildThread({ id: 'strike' }));
  server.onPatch().reply(200, {});
  await typeText('Title', 'Rent strike');
  await typeText('Message', 'Who is in?');

  await pressControl('Start discussion');

  expect(listRequestBodies('patch', '/threads/strike')).toEqual([{ title: 'Rent strike' }]);
  expect(listRequestBodies('patch', '/posts/strike')).toMatchObject([{ body: 'Who is in?' }]);
});
