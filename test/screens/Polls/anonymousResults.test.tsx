import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildPage } from '../../builders/common';
import { buildPollOfKind, buildResults } from '../../builders/polls';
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

  const storedJson = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedJson).toContain('What should we repair first?');
  expect(storedJson).not.toContain(secretText);
});
