import { screen } from '@testing-library/react-native';
import { buildClosedPoll, buildPollOfKind, buildResults } from '../../builders/polls';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl } from '../../support/renderApp';
import { renderPoll } from './renderPoll';

// With this seed, the server's lot between boiler and roof eliminates roof.
const SEED = '00112233445566778899aabbccddeeff';
const SEED_HASH = '5947d7c33d783f94b3b4c1a96ebc8991ed28f1b069b71e03376cba8caa98a720';

function renderLiveTie(voteCounts: Record<string, number>, tiedIds: string[]) {
  const rounds = [{ voteCounts, exhaustedCount: 0 }];
  const results = buildResults({ kind: 'ranked', winnerId: null, rounds, tiedIds }, 4);
  const lot = { seedHash: SEED_HASH, seed: null };
  return renderPoll(buildPollOfKind('ranked', { hasVoted: true, results, lot }));
}

async function checkLot(seedHash: string, eliminatedId: string) {
  const tieBreak = { tiedIds: ['roof', 'boiler'], roundNumber: null };
  const rounds = [
    { voteCounts: { roof: 2, boiler: 2 }, exhaustedCount: 0, eliminatedId, tieBreak },
  ];
  const results = buildResults({ kind: 'ranked', winnerId: 'boiler', rounds }, 4);
  await renderPoll(buildClosedPoll(results, { lot: { seedHash, seed: SEED } }));
  await pressControl(/^Tie-break by lot/);
  await pressSheetButton('Check on this phone');
}

it('shows a live tie of the last options as a tie', async () => {
  await renderLiveTie({ roof: 2, boiler: 2 }, ['roof', 'boiler']);

  expect(screen.getByText(/^Tied for now: .*Roof.*Boiler/)).toBeOnTheScreen();
});

it('shows a live tie for the lowest count as one', async () => {
  await renderLiveTie({ roof: 1, boiler: 2, lift: 1 }, ['roof', 'lift']);

  expect(screen.getByText(/^Tied for last place: .*Roof.*Lift/)).toBeOnTheScreen();
});

it('shows the hash of the seed before the member votes', async () => {
  await renderPoll(buildPollOfKind('ranked', { lot: { seedHash: SEED_HASH, seed: null } }));

  await pressControl(/^Tie-break by lot/);

  expect(screen.getByText(/5947d7c3 3d783f94/)).toBeOnTheScreen();
});

it('confirms a lot that follows from the seed', async () => {
  await checkLot(SEED_HASH, 'roof');

  expect(screen.getByText(/^The number matches its fingerprint/)).toBeOnTheScreen();
});

it.each([
  ['a seed with another hash', '0'.repeat(64), 'roof'],
  ['a lot that eliminated another option', SEED_HASH, 'boiler'],
])('reports %s', async (_name, seedHash, eliminatedId) => {
  await checkLot(seedHash, eliminatedId);

  expect(screen.getByText(/^The check failed/)).toBeOnTheScreen();
});
