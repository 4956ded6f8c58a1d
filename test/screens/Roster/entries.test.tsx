import { screen } from '@testing-library/react-native';
import { buildPage } from '../../builders/common';
import { buildMember } from '../../builders/members';
import { buildRosterEntry } from '../../builders/roster';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, renderScreen, setSwitch, typeText } from '../../support/renderApp';

const ENTRY_URL = '/roster-entries/ana';

beforeEach(() => {
  server.onGet(ENTRY_URL).reply(200, buildRosterEntry());
  server.onAny(/roster(-entries|$)/).reply(200, buildRosterEntry());
});

it('adds a person with only a name', async () => {
  await renderScreen('RosterEntryEditor', { communityId: 'elm' });
  await typeText('Name', 'Ruth Weiss');

  await pressControl('Save');

  expect(listRequestBodies('post', '/communities/elm/roster')).toMatchObject([
    { displayName: 'Ruth Weiss', email: null, isVoting: true },
  ]);
});

it('refuses an incomplete address', async () => {
  await renderScreen('RosterEntryEditor', { entryId: 'ana' });
  await typeText('E-mail (optional)', 'ruth@example');

  await pressControl('Save');

  expect(screen.getByText('Enter a full e-mail address, or leave this empty')).toBeOnTheScreen();
});

it('marks an entry as non-voting', async () => {
  await renderScreen('RosterEntryEditor', { entryId: 'ana' });
  await setSwitch('Can vote', false);

  await pressControl('Save');

  expect(listRequestBodies('put', ENTRY_URL)).toMatchObject([
    { household: '4B', isVoting: false, expectedVersion: 1 },
  ]);
});

it("designates the household's voter", async () => {
  await renderScreen('RosterEntry', { entryId: 'ana' });

  await pressControl("Make the household's voter");

  expect(listRequestBodies('put', `${ENTRY_URL}/designation`)).toHaveLength(1);
});

it('links the chosen member', async () => {
  const member = buildMember({ userId: 'tom', displayName: 'Tom Becker' });
  server.onGet('/communities/elm/members').reply(200, buildPage([member]));
  await renderScreen('RosterLink', { communityId: 'elm', entryId: 'ana' });
  await pressControl(/Tom Becker/);

  await pressControl('Link to Tom Becker');

  expect(listRequestBodies('put', `${ENTRY_URL}/user`)).toEqual([{ userId: 'tom' }]);
});

it('leaves the choice of an account once someone else has linked the entry', async () => {
  await renderScreen('RosterEntry', { entryId: 'ana' });
  server.onGet(ENTRY_URL).reply(200, buildRosterEntry({ userId: 'ana', memberName: 'Ana G.' }));

  await pressControl('Link to an account');

  expect(await screen.findByText('Ana G.')).toBeOnTheScreen();
  expect(screen.queryByText('Link to an account')).toBeNull();
});

it('removes an entry after a confirmation', async () => {
  await renderScreen('RosterEntry', { entryId: 'ana' });
  await pressControl('Menu');
  await pressSheetButton('Remove from the list');

  await pressSheetButton('Remove from the list');

  expect(listRequestBodies('delete', ENTRY_URL)).toHaveLength(1);
});
