import { screen } from '@testing-library/react-native';
import { buildPage } from '../../builders/common';
import { buildClosedPoll, buildPollOfKind, buildResults } from '../../builders/polls';
import { dumpStorage } from '../../support/device';
import { server } from '../../support/fakeServer';
import { advanceTime } from '../../support/renderApp';
import { renderPoll } from './renderPoll';
import { ONE_BALLOT_TALLIES } from './results/tallies';

it.each([
  ['open_text', 'Withhold the rent'],
  ['yes_no', 'yesCount'],
] as const)('never stores the live results of an anonymous %s poll', async (kind, secretText) => {
  const results = buildResults(ONE_BALLOT_TALLIES[kind], 1);
  server
    .onGet('/polls/repairs/comments')
    .reply(200, buildPage([{ text: 'Withhold the rent', author: null }]));

  await renderPoll(
    buildPollOfKind(kind, { anonymous: true, liveResults: true, hasVoted: true, results }),
  );
  await advanceTime(60_000);

  const storedJson = await dumpStorage();
  expect(storedJson).toContain('What should we repair first?');
  expect(storedJson).not.toContain(secretText);
});

it.each([
  [true, 0],
  [false, 1],
])(
  'with anonymous=%s, labels %i authorless answers "Deleted member"',
  async (anonymous, expectedCount) => {
    server
      .onGet('/polls/repairs/comments')
      .reply(200, buildPage([{ text: 'Paint', author: null }]));

    await renderPoll(buildClosedPoll(buildResults({ kind: 'open_text' }, 1), { anonymous }));
    await screen.findByText('Paint');

    expect(screen.queryAllByText('Deleted member')).toHaveLength(expectedCount);
  },
);
