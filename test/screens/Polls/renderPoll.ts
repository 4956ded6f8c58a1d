import { act, fireEvent, screen } from '@testing-library/react-native';
import type { OwnBallot, PollDetail } from '../../../src/api/schema';
import { restartApp } from '../../support/device';
import type { FakeAdapters } from '../../support/fakeAdapters';
import { listRequestBodies, server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';

/** Serves `poll` and the viewer's ballot. A submitted ballot replaces the one that is served. */
export function servePoll(poll: PollDetail, ownAnswer: OwnBallot['answer'] = null) {
  server.onGet('/polls/repairs').reply(200, poll);
  server.onGet('/polls/repairs/ballot').reply(200, { answer: ownAnswer });
  server.onPut('/polls/repairs/ballot').reply(({ data }) => {
    const { answer } = JSON.parse(data);
    servePoll({ ...poll, hasVoted: true }, answer);
    return [200, { answer, readAlertCount: 0 }];
  });
}

export function renderPoll(poll: PollDetail, ownAnswer: OwnBallot['answer'] = null) {
  servePoll(poll, ownAnswer);
  return renderScreen('Poll', { pollId: 'repairs' });
}

export function restartOnPoll(adapters: FakeAdapters) {
  return restartApp(adapters, [{ name: 'Tabs' }, { name: 'Poll', params: { pollId: 'repairs' } }]);
}

/** Replaces the served poll, emits the socket event and waits for the refetch. */
export async function emitPollChange(adapters: FakeAdapters, poll: PollDetail) {
  servePoll(poll);
  act(() =>
    adapters.socket.emitMessage({
      type: 'poll.status_changed',
      communityId: 'elm',
      refId: 'repairs',
    }),
  );
  await advanceTime(6000);
}

export async function moveSlider(label: string, value: number, eventName = 'valueChange') {
  fireEvent(screen.getByLabelText(label), eventName, value);
  await advanceTime();
}

/** Presses Submit and returns the answer that the server received. */
export async function submitBallot() {
  await pressControl('Submit vote');
  return listRequestBodies('put', '/polls/repairs/ballot').at(-1)?.answer;
}

export function getSubmitButton() {
  return screen.getByRole('button', { name: 'Submit vote' });
}
