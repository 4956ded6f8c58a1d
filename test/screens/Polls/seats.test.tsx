import { screen } from '@testing-library/react-native';
import type { PluralityTally, PollDetail, StvStage, StvTally } from '../../../src/api/schema';
import { listStvLotDraws } from '../../../src/screens/Polls/kinds/ranked/stages';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildMeeting } from '../../builders/meetings';
import { buildClosedPoll, buildPoll, buildPollOfKind, buildResults } from '../../builders/polls';
import { server } from '../../support/fakeServer';
import { pressControl, typeText } from '../../support/renderApp';
import { emitAgenda, serveMeeting } from '../Meetings/serveMeeting';
import { publishPoll, startPoll, typeOptions } from './PollEditorScreen/editorActions';
import { renderPoll, servePoll } from './renderPoll';

const LIVE: Partial<PollDetail> = { status: 'open', hasVoted: true, liveResults: true };
const TIED_TALLY: PluralityTally = {
  kind: 'approval',
  seatCount: 2,
  voteCounts: { roof: 4, boiler: 9, lift: 4 },
  winnerIds: ['roof', 'boiler', 'lift'],
  tiedIds: ['roof', 'lift'],
};
const MEETING_VOTE: PollDetail['meetingVote'] = {
  agendaItemId: 'board',
  motionId: null,
  previousWording: null,
  proxyCount: 0,
  isShowOfHands: false,
};
const RUNOFF = buildPoll({ id: 'runoff', question: 'Roof or lift?' });
const STAGES: StvStage[] = [
  {
    transfer: null,
    voteTotals: { roof: 7, boiler: 2, lift: 1 },
    nonTransferableTotal: 0,
    electedIds: ['roof'],
  },
  {
    transfer: { optionId: 'roof', reason: 'surplus', votes: 3, tieBreak: null },
    voteTotals: { roof: 4, boiler: 2.99999, lift: 2.99999 },
    nonTransferableTotal: 0.00002,
    electedIds: [],
  },
  {
    transfer: {
      optionId: 'lift',
      reason: 'exclusion',
      votes: 2.99999,
      tieBreak: { tiedIds: ['boiler', 'lift'], roundNumber: null },
    },
    voteTotals: { roof: 4, boiler: 5.99998, lift: 0 },
    nonTransferableTotal: 0.00002,
    electedIds: ['boiler'],
  },
];
const STV: StvTally = { quota: 4, winnerIds: ['roof', 'boiler'], tiedIds: [], stages: STAGES };

function buildTiedPoll(overrides: Partial<PollDetail> = {}) {
  const config = { kind: 'approval', seatCount: 2 } as const;
  return buildClosedPoll(buildResults(TIED_TALLY, 10), { config, ...overrides });
}

function buildStvPoll(stv = STV, overrides: Partial<PollDetail> = {}) {
  const results = buildResults({ kind: 'ranked', winnerId: null, rounds: [], stv }, 10);
  return buildClosedPoll(results, { config: { kind: 'ranked', seatCount: 2 }, ...overrides });
}

describe('a tie for the last seat', () => {
  it('is named, and elects only the option above it', async () => {
    await renderPoll(buildTiedPoll());

    expect(screen.getByText('1 of 2 seats filled')).toBeOnTheScreen();
    expect(screen.getByText('Roof and Lift are tied for the last seat')).toBeOnTheScreen();
    expect(screen.getAllByText('Elected')).toHaveLength(1);
    expect(screen.queryByText('Start a runoff')).not.toBeOnTheScreen();
  });

  it('declares nothing while the poll is open', async () => {
    await renderPoll(buildTiedPoll({ ...LIVE, canManage: true }));

    expect(screen.getByText('Leading')).toBeOnTheScreen();
    expect(screen.queryByText(/Elected|filled|runoff/)).not.toBeOnTheScreen();
  });

  it('lets an organizer start a runoff under the same rules', async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost('/communities/elm/polls').reply(201, buildPoll());
    await renderPoll(buildTiedPoll({ canManage: true, anonymous: true, electorate: 'households' }));

    await pressControl('Start a runoff');
    await pressControl('Next');

    expect(await publishPoll()).toMatchObject({
      question: 'Runoff: What should we repair first?',
      options: [{ label: 'Roof' }, { label: 'Lift' }],
      config: { kind: 'approval', seatCount: 1 },
      anonymous: true,
      electorate: 'households',
      tiedPollId: 'repairs',
    });
  });

  it("publishes a runoff's draft as an ordinary poll once the meeting has ended", async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost('/communities/elm/polls').reply(201, buildPoll());
    serveMeeting(buildMeeting({ status: 'in_progress', items: [] }));
    const { adapters } = await renderPoll(
      buildTiedPoll({ canManage: true, meetingId: 'annual', meetingVote: MEETING_VOTE }),
    );
    await pressControl('Start a runoff');
    await typeText('Question', 'Second round');

    await emitAgenda(adapters, buildMeeting({ status: 'ended', items: [] }));
    await pressControl('Next');

    expect(await publishPoll()).toMatchObject({ question: 'Second round' });
  });

  it('offers no other community for the runoff', async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    await renderPoll(buildTiedPoll({ canManage: true }));

    await pressControl('Start a runoff');
    await pressControl('Next');

    expect(screen.queryByText('Who is it for?')).not.toBeOnTheScreen();
  });

  it('offers no second runoff', async () => {
    await renderPoll(buildTiedPoll({ canManage: true, runoffId: 'runoff' }));

    expect(screen.queryByText('Start a runoff')).not.toBeOnTheScreen();
  });

  it('leads to its runoff', async () => {
    server.onGet('/polls/runoff').reply(200, RUNOFF);
    await renderPoll(buildTiedPoll({ canManage: true, runoffId: 'runoff' }));

    await pressControl('See the runoff');

    expect(screen.getByText('Roof or lift?')).toBeOnTheScreen();
  });
});

describe('a runoff that another organizer has published first', () => {
  beforeEach(async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onGet('/polls/runoff').reply(200, RUNOFF);
    server.onPost('/communities/elm/polls').reply(409, { code: 'poll_has_runoff' });
    await renderPoll(buildTiedPoll({ canManage: true }));
    await pressControl('Start a runoff');
    await typeText('Question', 'Second round');
    await pressControl('Next');
    servePoll(buildTiedPoll({ canManage: true, runoffId: 'runoff' }));
    await publishPoll();
  });

  it('is linked from the editor', async () => {
    await pressControl('See the runoff');

    expect(screen.getByText('Roof or lift?')).toBeOnTheScreen();
  });

  it('leaves the refused draft accessible', async () => {
    await pressControl('Close');
    await pressControl('Your draft of a runoff');

    expect(screen.getByDisplayValue('Second round')).toBeOnTheScreen();
  });
});

describe('the single transferable vote', () => {
  it('names the winners and the quota', async () => {
    await renderPoll(buildStvPoll());

    expect(screen.getByText('Roof and Boiler')).toBeOnTheScreen();
    expect(screen.getByText('Each needed 4 of 10 votes')).toBeOnTheScreen();
  });

  it('explains a surplus, with totals that are never rounded up', async () => {
    await renderPoll(buildStvPoll());

    await pressControl('Next round');

    expect(screen.getByText(/^Roof had 3 votes more than needed/)).toBeOnTheScreen();
    expect(screen.getByText(/2\.99 \(\+1\.99\)/)).toBeOnTheScreen();
  });

  it('has the exact totals in a table', async () => {
    await renderPoll(buildStvPoll());

    await pressControl('All rounds as a table');

    expect(screen.getByText('5.99998')).toBeOnTheScreen();
  });

  it('shows a pending lot as a tie while the poll is open', async () => {
    const paused = { winnerIds: ['roof'], tiedIds: ['boiler', 'lift'], stages: STAGES.slice(0, 2) };
    await renderPoll(buildStvPoll({ ...STV, ...paused }, LIVE));

    expect(screen.getByText(/^Tied for now: Boiler and Lift/)).toBeOnTheScreen();
  });

  it('lists its lots for the check on the phone', () => {
    expect(listStvLotDraws(STV)).toEqual([{ tiedIds: ['boiler', 'lift'], drawnId: 'lift' }]);
  });

  it('shares the ballots as BLT', async () => {
    const bytes = new Uint8Array([0x33]);
    server.onGet('/polls/repairs/ballots.blt').reply(200, bytes.buffer);
    const { adapters } = await renderPoll(buildStvPoll());

    await pressControl('Check the count');
    await pressControl('For a counting program (BLT)');

    expect(adapters.fileSharing.shareBytes).toHaveBeenCalledWith(
      { name: 'What should we repair first.blt', mimeType: 'text/plain' },
      bytes,
    );
  });
});

describe('the editor', () => {
  async function openMoreOptions() {
    await startPoll('Ranked');
    await typeOptions('Ana', 'Bo', 'Cy');
    await pressControl('Next');
    await pressControl('More options');
  }

  it('publishes the seats and a statement', async () => {
    await openMoreOptions();

    await typeText('Seats to fill', '٢');
    await pressControl('Describe the options');
    await typeText('About Bo (optional)', 'Treasurer');

    expect(await publishPoll()).toMatchObject({
      config: { seatCount: 2 },
      options: [{ label: 'Ana' }, { label: 'Bo', description: 'Treasurer' }, { label: 'Cy' }],
    });
  });

  async function describeOptionAndGoBack(description: string) {
    await openMoreOptions();
    await pressControl('Describe the options');
    await typeText('About Bo (optional)', description);
    await pressControl('Back');
  }

  it('shows a statement only under More options', async () => {
    await describeOptionAndGoBack('Treasurer');
    expect(screen.queryByDisplayValue('Treasurer')).not.toBeOnTheScreen();

    await pressControl('Next');

    expect(await screen.findByDisplayValue('Treasurer')).toBeOnTheScreen();
  });

  it('shows a statement beside its option when it is too long to continue', async () => {
    await describeOptionAndGoBack('a'.repeat(5000));

    await pressControl('Next');

    expect(await screen.findByText(/^Too long by/)).toBeOnTheScreen();
  });

  it('refuses more seats than options', async () => {
    await openMoreOptions();

    await typeText('Seats to fill', '4');

    expect(await publishPoll()).toBeUndefined();
  });
});

it.each(['single_choice', 'approval', 'ranked', 'scoring', 'budget', 'feature_feedback'] as const)(
  'shows an option description on a %s ballot',
  async (kind) => {
    const options = [{ id: 'ana', label: 'Ana', description: 'Treasurer' }];
    await renderPoll(buildPollOfKind(kind, { options }));

    expect(screen.getByText(/Treasurer/)).toBeOnTheScreen();
  },
);

it('prints the record of a closed poll', async () => {
  server.onGet('/polls/repairs/print').reply(200, '<h1>Record</h1>');
  const { adapters } = await renderPoll(buildTiedPoll());

  await pressControl('Record of this vote');
  await pressControl('Print');

  expect(adapters.printer.printHtml).toHaveBeenCalledWith('<h1>Record</h1>');
});
