import { act, screen } from '@testing-library/react-native';
import type { PollDetail, Voter } from '../../../src/api/schema';
import { buildPage } from '../../builders/common';
import { buildClosedPoll, buildPluralityResults, buildPoll } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { advanceTime, pressControl } from '../../support/renderApp';
import { emitPollChange, renderPoll } from './renderPoll';

const TERMS: Partial<PollDetail> = {
  electorate: 'households',
  paperBallots: true,
  anonymous: true,
};
const PAPER_URL = '/polls/repairs/voters/ruth/paper-ballot';

function serveVoter(status: Voter['status'], overrides: Partial<Voter> = {}) {
  const voter: Voter = {
    id: 'ruth',
    displayName: 'Ruth Weiss',
    household: '4C',
    subCommunityName: null,
    isEntryRemoved: false,
    holder: null,
    status,
    ...overrides,
  };
  server.onGet('/polls/repairs/voters').reply(200, buildPage([voter]));
}

async function openVoterList(status: Voter['status'], overrides: Partial<Voter> = {}) {
  serveVoter(status, overrides);
  const app = await renderPoll(buildPoll({ ...TERMS, isTeller: true }));
  await pressControl(/^Paper ballots/);
  return app;
}

it.each<[RegExp, Partial<PollDetail>]>([
  [/can see whether you voted, never how/, {}],
  [/You were given a paper ballot/, { canVote: false, hasPaperBallot: true }],
  [/your account isn't linked/, { canVote: false, ineligibilityReason: 'not_linked' }],
  [/once the paper ballots are counted/, { canVote: false, status: 'counting' }],
  [/The quorum is 40 votes/, { quorumCount: 40, requiredBallotCount: 40 }],
])('tells a member %s', async (expectedText, overrides) => {
  await renderPoll(buildPoll({ ...TERMS, ...overrides }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows how many ballots came from each source', async () => {
  const results = { ...buildPluralityResults(), paperCount: 3, spoiledCount: 1 };

  await renderPoll(buildClosedPoll(results, { ...TERMS, issuedPaperCount: 5 }));

  expect(screen.getByText('11 of 48 households voted')).toBeOnTheScreen();
  expect(screen.getByText('7 in the app, 3 on paper · 1 spoiled')).toBeOnTheScreen();
});

it("tells the teller who holds an absent voter's proxy", async () => {
  await openVoterList('pending', { holder: { displayName: 'Ana García', household: '4B' } });

  expect(screen.getByText(/Proxy given to Ana García \(4B\)/)).toBeOnTheScreen();
});

it('marks a voter whose roster entry has been removed', async () => {
  const { adapters } = await openVoterList('pending');
  serveVoter('pending', { isEntryRemoved: true });

  act(() =>
    adapters.socket.emitMessage({
      type: 'members.changed',
      communityId: 'elm',
      refId: 'elm',
      counts: { memberCount: 48 },
    }),
  );
  await advanceTime(11_000);

  expect(screen.getByText(/No longer on the member list/)).toBeOnTheScreen();
});

it('hands out a paper', async () => {
  await openVoterList('pending');
  server.onPost(PAPER_URL).reply(204, '');
  serveVoter('paper_issued');

  await pressControl('Hand out');

  expect(await screen.findByText('On paper')).toBeOnTheScreen();
});

it('warns the teller about a voter who has just voted in the app', async () => {
  await openVoterList('pending');
  server.onPost(PAPER_URL).reply(409, { code: 'already_voted' });

  await pressControl('Hand out');

  expect(screen.getByText(/Don't hand out a paper ballot/)).toBeOnTheScreen();
});

it('takes a paper back after a confirmation', async () => {
  await openVoterList('paper_issued');
  server.onDelete(PAPER_URL).reply(204, '');

  await pressControl(/^Take back the paper from/);
  await pressControl('Take back');

  expect(listRequestBodies('delete', PAPER_URL)).toHaveLength(1);
});

it('leads from the voters to the count when the poll closes', async () => {
  const { adapters } = await openVoterList('paper_issued');

  await emitPollChange(
    adapters,
    buildPoll({ ...TERMS, isTeller: true, canVote: false, status: 'counting' }),
  );

  expect(screen.getByText('Count the papers')).toBeOnTheScreen();
  expect(screen.queryByText('Ruth Weiss')).toBeNull();
});

it('prints the blank ballot', async () => {
  server.onGet('/polls/repairs/blank-ballot').reply(200, '<h1>Ballot</h1>');
  const { adapters } = await openVoterList('pending');

  await pressControl('Print blank ballots');

  expect(adapters.printer.printHtml).toHaveBeenCalledWith('<h1>Ballot</h1>');
});
