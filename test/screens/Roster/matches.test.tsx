import { screen } from '@testing-library/react-native';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildInvite } from '../../builders/members';
import { buildPoll } from '../../builders/polls';
import { buildRosterEntry, buildRosterSummary, ROSTER_MATCH } from '../../builders/roster';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';
import { renderPoll, servePoll } from '../Polls/renderPoll';

it('links a member who confirms on Home', async () => {
  server.onGet('/me/roster-matches').reply(200, buildPage([ROSTER_MATCH]));
  server.onPost('/me/roster-matches/ana/confirm').reply(204, '');
  await renderScreen('Tabs', { screen: 'Home' });

  await pressControl("Yes, that's me");

  expect(listRequestBodies('post', '/me/roster-matches/ana/confirm')).toHaveLength(1);
});

describe('an unlinked member in a poll of the roster', () => {
  const POLL = buildPoll({ canVote: false, ineligibilityReason: 'not_linked' });

  it('gets the ballot after confirming a match there', async () => {
    server.onGet('/me/roster-matches').reply(200, buildPage([ROSTER_MATCH]));
    server.onPost('/me/roster-matches/ana/confirm').reply(204, '');
    await renderPoll(POLL);
    servePoll(buildPoll());

    await pressControl("Yes, that's me");

    expect(await screen.findByText('Submit vote')).toBeOnTheScreen();
  });

  it('is led to the roster as an organizer', async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onGet('/communities/elm/roster/summary').reply(200, buildRosterSummary());
    await renderPoll(POLL);

    await pressControl('Member list');

    expect(await screen.findByText('Add a person')).toBeOnTheScreen();
  });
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
