import { screen } from '@testing-library/react-native';
import type { PollDetail, PollPhase } from '../../../src/api/schema';
import { buildCommunity, buildManagedCommunity, buildPage } from '../../builders/common';
import { buildPoll } from '../../builders/polls';
import { server } from '../../support/fakeServer';
import { pressControl } from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';
import { getSubmitButton, servePoll } from './renderPoll';

async function renderPollList(
  pollsByPhase: Partial<Record<PollPhase, PollDetail[]>>,
  community = buildCommunity(),
) {
  server.onGet('/communities/elm/polls').reply(({ params }) => {
    const phase: PollPhase = params.phase;
    return [200, buildPage(pollsByPhase[phase] ?? [])];
  });
  await renderCommunityTab('Polls', community);
}

it.each<[string, Partial<PollDetail>]>([
  ['Vote', {}],
  ['You voted', { hasVoted: true }],
  ['Vote', { hasVoted: true, hasPendingBallot: true }],
  ['Anonymous', { anonymous: true }],
  ['12 of 48 voted · 3 replies', { ballotCount: 12, replyCount: 3 }],
  ['Closes Jan 15', {}],
  ['2 h left', { closesAt: '2027-01-08T17:30:00Z' }],
])('shows "%s" on an open poll with %j', async (expectedText, overrides) => {
  await renderPollList({ open: [buildPoll(overrides)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([{ canVote: false }, { hasVoted: true }])(
  'omits Vote on a poll with %j',
  async (overrides) => {
    await renderPollList({ open: [buildPoll(overrides)] });

    expect(await screen.findByText('What should we repair first?')).toBeOnTheScreen();
    expect(screen.queryByText('Vote')).not.toBeOnTheScreen();
  },
);

it.each([
  ['Opens Jan 12', 'Upcoming'],
  ['Closed Jan 5', 'Closed'],
  ['Cancelled', 'Closed'],
])('shows "%s" under %s', async (expectedText, phaseLabel) => {
  await renderPollList({
    upcoming: [buildPoll({ status: 'draft', opensAt: '2027-01-12T15:00:00Z', canVote: false })],
    ended: [
      buildPoll({ status: 'closed', closesAt: '2027-01-05T15:00:00Z', canVote: false }),
      buildPoll({ id: 'garden', status: 'cancelled', canVote: false }),
    ],
  });

  await pressControl(phaseLabel, 'radio');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the ballot from a card', async () => {
  servePoll(buildPoll());
  await renderPollList({ open: [buildPoll()] });

  await pressControl('What should we repair first?');

  expect(getSubmitButton()).toBeOnTheScreen();
});

it('shows a member an empty state without New poll', async () => {
  await renderPollList({});

  expect(await screen.findByText('No open polls')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New poll' })).not.toBeOnTheScreen();
});

it('opens the editor for an organizer', async () => {
  await renderPollList({}, buildManagedCommunity());

  await pressControl('New poll');

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
