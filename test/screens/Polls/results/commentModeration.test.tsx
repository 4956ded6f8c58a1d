import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../builders/common';
import { buildClosedPoll, buildResults } from '../../../builders/polls';
import { server } from '../../../support/fakeServer';
import { pressControl } from '../../../support/renderApp';
import { renderPoll } from '../renderPoll';

function renderAnswers({ hasHiddenTexts = false } = {}) {
  const page = buildPage([{ text: 'An insult.', author: null }]);
  server.onGet('/polls/repairs/comments').reply(200, { ...page, hasHiddenTexts });
  return renderPoll(buildClosedPoll(buildResults({ kind: 'open_text' }, 2)));
}

it('reports an answer by its text', async () => {
  server
    .onPost('/polls/repairs/comment-targets', { text: 'An insult.' })
    .reply(200, { targetId: 'insult' });
  const { navigation } = await renderAnswers();
  await pressControl(/Answer in a poll/);

  await pressControl('Report');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Report',
    params: { communityId: 'elm', targetType: 'comment', targetId: 'insult' },
  });
});

it('says that hidden answers still count', async () => {
  await renderAnswers({ hasHiddenTexts: true });

  expect(await screen.findByText(/Every vote still counts/)).toBeOnTheScreen();
});
