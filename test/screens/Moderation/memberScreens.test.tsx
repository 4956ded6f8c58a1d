import { act, screen } from '@testing-library/react-native';
import type { ActionResponse } from '../../../src/api/schema';
import { buildPage } from '../../builders/common';
import { buildAction, buildAppeal } from '../../builders/moderation';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  advanceTime,
  pressControl,
  renderScreen,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';

const APPEAL_URL = '/moderation-actions/action/appeal';

describe('ReportScreen', () => {
  beforeEach(() =>
    renderScreen('Report', { communityId: 'elm', targetType: 'post', targetId: 'reply' }),
  );

  it('disables sending until a reason is chosen', async () => {
    await waitForTapGuard();

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('sends the reason and the note', async () => {
    server.onPost('/reports').reply(201, {});
    await pressControl('Private info', 'radio');
    await typeText('Note for the moderators (optional)', 'It shows my address.');

    await pressControl('Send report');

    expect(listRequestBodies('post', '/reports')).toEqual([
      {
        communityId: 'elm',
        targetType: 'post',
        targetId: 'reply',
        reason: 'private_info',
        note: 'It shows my address.',
      },
    ]);
  });

  it('closes after a retry whose first response was lost', async () => {
    server.onPost('/reports').reply(500);
    await pressControl('Spam', 'radio');
    await pressControl('Send report');
    server.onPost('/reports').reply(409, { code: 'already_reported' });

    await pressControl('Send report');

    expect(screen.queryByText('Send report')).not.toBeOnTheScreen();
  });

  it('says that the target was reported before', async () => {
    server.onPost('/reports').reply(409, { code: 'already_reported' });
    await pressControl('Spam', 'radio');

    await pressControl('Send report');

    expect(screen.getByText('You have already reported this.')).toBeOnTheScreen();
  });

  it('does not confirm a refused report that is sent again', async () => {
    server.onPost('/reports').reply(409, { code: 'already_reported' });
    await pressControl('Spam', 'radio');
    await pressControl('Send report');

    await pressControl('Send report');

    expect(screen.queryByText('Report sent to the moderators')).not.toBeOnTheScreen();
  });
});

function renderDecisions(overrides: Partial<ActionResponse>) {
  server.onGet('/me/moderation-actions').reply(200, buildPage([buildAction(overrides)]));
  return renderScreen('Decisions');
}

describe('DecisionsScreen', () => {
  it('gives the reason for a hide', async () => {
    await renderDecisions({ reason: 'private_info' });

    expect(screen.getByText('Reason: Private info')).toBeOnTheScreen();
  });

  it('refetches the decisions after an alert', async () => {
    const { socket } = (await renderDecisions({})).adapters;

    act(() =>
      socket.emitMessage({ type: 'notification.created', refId: 'action', unreadCount: 1 }),
    );
    await advanceTime(1000);

    expect(listRequestBodies('get', '/me/moderation-actions')).toHaveLength(2);
  });

  it('does not say that an undone decision stands', async () => {
    const appeal = buildAppeal({ status: 'upheld' });

    await renderDecisions({ appeal, reversedAt: '2027-01-08T14:45:00Z' });

    expect(
      screen.getByText('Appeal declined, but the decision was changed later.'),
    ).toBeOnTheScreen();
  });

  it('names the mute that remains after an accepted appeal', async () => {
    const otherMute = { actionId: 'other', communityId: 'elm', until: '2027-01-15T20:00:00Z' };

    await renderDecisions({
      action: 'mute',
      appeal: buildAppeal({ status: 'reversed' }),
      otherMute,
    });

    expect(
      screen.getByText('A mute in Elm St Tenants still applies until Jan 15, 3:00 PM.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Appeal waiting for a decision'],
    ['upheld', 'Appeal declined. The decision stands.'],
    ['reversed', 'Appeal accepted. The decision was undone.'],
  ] as const)('describes an appeal with status=%s', async (status, text) => {
    await renderDecisions({ appeal: buildAppeal({ status }) });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('AppealScreen', () => {
  async function sendAppeal(text: string) {
    server.onPost(APPEAL_URL).reply(201, buildAppeal());
    await renderDecisions({ canAppeal: true });
    await pressControl('Appeal this decision');
    await typeText('Why should it be undone?', text);
    await pressControl('Send appeal');
  }

  it('sends the appeal and returns to the decisions', async () => {
    await sendAppeal('It was a tip, not an advert.');

    expect(listRequestBodies('post', APPEAL_URL)).toEqual([
      { text: 'It was a tip, not an advert.' },
    ]);
    expect(screen.getByText('Decisions and appeals')).toBeOnTheScreen();
  });

  it('returns to the decisions after a retry whose first response was lost', async () => {
    await renderDecisions({ canAppeal: true });
    await pressControl('Appeal this decision');
    await typeText('Why should it be undone?', 'It was a tip, not an advert.');
    server.onPost(APPEAL_URL).reply(500);
    await pressControl('Send appeal');
    server.onPost(APPEAL_URL).reply(409, { code: 'already_appealed' });

    await pressControl('Send appeal');

    expect(screen.queryByText('Send appeal')).not.toBeOnTheScreen();
  });

  it('restores the draft for the action that has replaced the appealed one', async () => {
    const actions = ['replacement', 'action'].map((id) => buildAction({ id, canAppeal: true }));
    server.onGet('/me/moderation-actions').reply(200, buildPage(actions.slice(1)));
    const { navigation } = await renderScreen('Appeal', { actionId: 'action' });
    await typeText('Why should it be undone?', 'It was a tip');
    await pressControl('Close');
    server.onGet('/me/moderation-actions').reply(200, buildPage(actions));

    act(() => navigation.navigate('Appeal', { actionId: 'replacement' }));
    await advanceTime();

    expect(screen.getByDisplayValue('It was a tip')).toBeOnTheScreen();
  });

  it('restores a draft of version 0.1.0', async () => {
    server
      .onGet('/me/moderation-actions')
      .reply(200, buildPage([buildAction({ canAppeal: true })]));
    const drafts = { 'appeal:action': { values: { text: 'It was a tip' } } };

    await renderScreen('Appeal', { actionId: 'action' }, { drafts });

    expect(screen.getByDisplayValue('It was a tip')).toBeOnTheScreen();
  });

  it('says that an undone decision needs no appeal', async () => {
    const action = buildAction({ reversedAt: '2027-01-08T14:45:00Z' });
    server.onGet('/me/moderation-actions').reply(200, buildPage([action]));

    await renderScreen('Appeal', { actionId: 'action' });

    expect(screen.getByText(/^This decision no longer applies/)).toBeOnTheScreen();
  });

  it.each([
    [19, 'Use at least 20 characters'],
    [1001, 'Too long by 1 character'],
  ])('rejects a text of %i characters', async (length, message) => {
    await sendAppeal('a'.repeat(length));

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listRequestBodies('post', APPEAL_URL)).toEqual([]);
  });
});
