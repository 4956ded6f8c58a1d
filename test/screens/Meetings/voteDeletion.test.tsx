import { screen } from '@testing-library/react-native';
import type { PollDetail } from '../../../src/api/schema';
import { buildMeeting } from '../../builders/meetings';
import { buildPoll } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl } from '../../support/renderApp';
import { renderPoll } from '../Polls/renderPoll';
import { serveMeeting } from './serveMeeting';

const UNOPENED_VOTE: Partial<PollDetail> = {
  meetingId: 'annual',
  status: 'draft',
  canVote: false,
  canManage: true,
};

async function openVoteMenu(overrides: Partial<PollDetail> = {}) {
  serveMeeting(buildMeeting());
  await renderPoll(buildPoll({ ...UNOPENED_VOTE, ...overrides }));
  await pressControl('Menu');
}

it('deletes an unopened vote after a confirmation', async () => {
  server.onDelete('/polls/repairs').reply(204, '');
  await openVoteMenu();

  await pressControl('Delete');
  await pressControl('Delete');

  expect(listRequestBodies('delete', '/polls/repairs')).toHaveLength(1);
  expect(screen.queryByText('What should we repair first?')).not.toBeOnTheScreen();
});

it.each<Partial<PollDetail>>([{ status: 'open' }, { meetingId: null }, { canManage: false }])(
  'offers no deletion with %j',
  async (overrides) => {
    await openVoteMenu(overrides);

    expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
  },
);
