import { screen } from '@testing-library/react-native';
import { buildPoll, buildPollOfKind } from '../../../builders/polls';
import { server } from '../../../support/fakeServer';
import { pressControl, renderScreen } from '../../../support/renderApp';
import { servePoll, renderPoll, restartOnPoll, submitBallot } from '../renderPoll';

const ROOF_ANSWER = { kind: 'single_choice', optionId: 'roof' } as const;

it('starts from the cast answer', async () => {
  await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);

  await pressControl('Change my vote');

  expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
});

it('starts from the cast answer after an abandoned change', async () => {
  const { adapters } = await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
  await pressControl('Change my vote');
  await pressControl('Lift', 'radio');

  await restartOnPoll(adapters);
  await pressControl('Change my vote');

  expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
});

it('hides an anonymous answer until it is asked for', async () => {
  await renderPoll(buildPoll({ hasVoted: true, anonymous: true }), ROOF_ANSWER);

  expect(screen.getByText('Change my vote')).toBeOnTheScreen();
  expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
});

it('shows an anonymous answer on the ballot', async () => {
  await renderPoll(buildPoll({ hasVoted: true, anonymous: true }), ROOF_ANSWER);

  await pressControl('Change my vote');

  expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
});

it('replaces the cast answer', async () => {
  await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
  await pressControl('Change my vote');
  await pressControl('Lift', 'radio');

  await submitBallot();

  expect(screen.getByText('Lift')).toBeOnTheScreen();
  expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
});

it('shows the new answer when the refetch after it fails', async () => {
  await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
  await pressControl('Change my vote');
  await pressControl('Lift', 'radio');
  server
    .onPut('/polls/repairs/ballot')
    .reply(200, { answer: { ...ROOF_ANSWER, optionId: 'lift' } });
  server.onGet('/polls/repairs/ballot').reply(500);

  await submitBallot();

  expect(screen.getByText('Lift')).toBeOnTheScreen();
  expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
});

it('discards the change on Cancel', async () => {
  await renderPoll(buildPoll({ hasVoted: true }), ROOF_ANSWER);
  await pressControl('Change my vote');
  await pressControl('Lift', 'radio');

  await pressControl('Cancel');
  await pressControl('Change my vote');

  expect(screen.getByRole('radio', { name: 'Roof' })).toBeChecked();
});

it('offers Retry instead of an empty ballot when the cast answer failed to load', async () => {
  servePoll(buildPollOfKind('approval', { hasVoted: true }));
  server.onGet('/polls/repairs/ballot').reply(500);
  await renderScreen('Poll', { pollId: 'repairs' });

  await pressControl('Change my vote');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Submit vote')).not.toBeOnTheScreen();
});
