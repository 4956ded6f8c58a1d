import { screen } from '@testing-library/react-native';
import type { PaperCountDetail, PollKind } from '../../../src/api/schema';
import { DANA, MARIA } from '../../builders/common';
import { buildClosedPoll, buildPluralityResults, buildPollOfKind } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, typeText, waitForTapGuard } from '../../support/renderApp';
import { renderPoll, servePoll } from './renderPoll';

const COUNT_URL = '/polls/repairs/paper-count';

async function openCount(
  kind: PollKind,
  overrides: Partial<PaperCountDetail> = {},
  saveStatus = 200,
) {
  let count: PaperCountDetail = {
    version: 1,
    papers: { answers: [], spoiledCount: 0 },
    isComplete: false,
    enteredBy: null,
    canConfirm: false,
    ...overrides,
  };
  server.onGet(COUNT_URL).reply(() => [200, count]);
  server.onPut(COUNT_URL).reply(({ data }) => {
    count = { ...count, ...JSON.parse(data), version: count.version + 1, enteredBy: MARIA };
    return [saveStatus, count];
  });
  await renderPoll(
    buildPollOfKind(kind, {
      status: 'counting',
      canVote: false,
      isTeller: true,
      issuedPaperCount: 8,
    }),
  );
  await pressControl('Count the papers');
}

it('sends totals, and then waits for a second teller', async () => {
  await openCount('yes_no');
  await typeText('Yes', '٥');
  await typeText('Spoiled papers', '1');

  await pressControl('Finish the count');

  expect(listRequestBodies('put', COUNT_URL)).toEqual([
    {
      expectedVersion: 1,
      isComplete: true,
      papers: { totals: { paperCount: 5, markCounts: { yes: 5, no: 0 } }, spoiledCount: 1 },
    },
  ]);
  expect(screen.getByText(/has to confirm your count/)).toBeOnTheScreen();
});

it.each([
  ['9', '9', "That's more papers than were handed out."],
  ['4', '3', 'These votes need a higher number of valid papers.'],
  ['2', '3', 'Each valid paper needs at least one vote.'],
  ['x', '0', 'Enter a whole number from 0 to 8'],
])('refuses %s votes on %s papers', async (voteCount, paperCount, expectedMessage) => {
  await openCount('multiple_choice');

  await typeText('Roof', voteCount);
  await typeText('Valid papers', paperCount);

  await waitForTapGuard();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish the count' })).toBeDisabled();
});

it.each([200, 504])(
  'starts an empty paper after one that was saved with status %i',
  async (status) => {
    await openCount('ranked', {}, status);
    await pressControl(/Boiler/);

    await pressControl('Add this paper');

    await waitForTapGuard();
    expect(screen.getByText('1 entered, of 8 handed out')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add this paper' })).toBeDisabled();
  },
);

describe('after another teller has saved first', () => {
  function serveOtherCount(count: Pick<PaperCountDetail, 'papers' | 'isComplete'>) {
    server.onPut(COUNT_URL).reply(409, { code: 'version_conflict' });
    server.onGet(COUNT_URL).reply(200, { version: 2, enteredBy: DANA, canConfirm: true, ...count });
  }

  it('keeps the refused paper, and adds it to the other papers', async () => {
    const otherAnswer = { kind: 'ranked' as const, optionIds: ['roof'] };
    await openCount('ranked');
    await pressControl(/Boiler/);
    serveOtherCount({ papers: { answers: [otherAnswer], spoiledCount: 0 }, isComplete: false });
    await pressControl('Add this paper');

    await pressControl('Add this paper');

    expect(listRequestBodies('put', COUNT_URL).at(-1)).toMatchObject({
      expectedVersion: 2,
      papers: { answers: [{ optionIds: ['roof'] }, { optionIds: ['boiler'] }] },
    });
  });

  it('keeps the typed totals for a correction, without mixing the two counts', async () => {
    const totals = { paperCount: 6, markCounts: { yes: 4, no: 2 } };
    await openCount('yes_no');
    await typeText('Yes', '6');
    serveOtherCount({ papers: { totals, spoiledCount: 0 }, isComplete: true });
    await pressControl('Finish the count');

    await pressControl('Correct it');

    expect(screen.getByLabelText('Yes')).toHaveDisplayValue('6');
    expect(screen.getByLabelText('No')).toHaveDisplayValue('');
  });
});

it('confirms the reviewed version and returns to the result', async () => {
  await openCount('single_choice', { version: 3, isComplete: true, canConfirm: true });
  server.onPost(`${COUNT_URL}/confirm`).reply(204, '');
  servePoll(buildClosedPoll(buildPluralityResults()));

  await pressControl('Confirm the count');
  await pressControl('Publish the result');

  expect(listRequestBodies('post', `${COUNT_URL}/confirm`)).toEqual([{ expectedVersion: 3 }]);
  expect(await screen.findByText('10 of 48 voted')).toBeOnTheScreen();
});

it("watches for another teller's entries when opened without the poll's screen", async () => {
  servePoll(buildPollOfKind('yes_no', { status: 'counting', isTeller: true }));

  const { adapters } = await renderScreen('PaperCount', { pollId: 'repairs' });

  expect(adapters.socket.connections[0]?.sentMessages.at(-1)).toMatchObject({
    watches: [{ type: 'poll.updated', communityId: 'elm', refId: 'repairs' }],
  });
});
