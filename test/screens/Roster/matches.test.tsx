import { screen } from '@testing-library/react-native';
import { buildPage } from '../../builders/common';
import { buildInvite } from '../../builders/members';
import { buildRosterEntry, ROSTER_MATCH } from '../../builders/roster';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

it('links a member who confirms on Home', async () => {
  server.onGet('/me/roster-matches').reply(200, buildPage([ROSTER_MATCH]));
  server.onPost('/me/roster-matches/ana/confirm').reply(204, '');
  await renderScreen('Tabs', { screen: 'Home' });

  await pressControl("Yes, that's me");

  expect(listRequestBodies('post', '/me/roster-matches/ana/confirm')).toHaveLength(1);
});

it('shows a member who votes for their household', async () => {
  const entry = { ...buildRosterEntry(), hasHouseholdVoter: true, householdVoterName: 'Jorge' };
  server.onGet('/communities/elm/roster/own-entry').reply(200, { entry });

  await renderScreen('Community', { communityId: 'elm', initialTab: 'Members' });

  expect(await screen.findByText(/Jorge.? votes for your household/)).toBeOnTheScreen();
});

describe('a listed newcomer', () => {
  const INVITE_URL = '/invites/K7MQ4XPD';
  const INVITE = buildInvite({ requiresApproval: true, joinQuestion: 'Which unit?' });

  beforeEach(async () => {
    server.onGet(INVITE_URL).reply(200, { ...INVITE, rosterMatches: [ROSTER_MATCH] });
    await renderScreen('JoinOrCreate', { code: 'K7MQ4XPD' });
  });

  it('joins on Yes, without answering the question', async () => {
    server.onPost(`${INVITE_URL}/accept`).reply(200, { ...INVITE, status: 'member' });

    await pressControl("Yes, that's me");

    expect(listRequestBodies('post', `${INVITE_URL}/accept`)).toEqual([
      { answer: '', rosterEntryId: 'ana' },
    ]);
  });

  it('applies like anyone else on No', async () => {
    server.onPost('/me/roster-matches/ana/reject').reply(204, '');
    server.onGet(INVITE_URL).reply(200, INVITE);

    await pressControl('No');

    expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeOnTheScreen();
  });
});
