import { act, screen } from '@testing-library/react-native';
import type { ActionResponse, ReportedItem } from '../../../src/api/schema';
import { buildPage } from '../../builders/common';
import {
  buildAction,
  buildAppeal,
  buildReportedItem,
  buildTarget,
} from '../../builders/moderation';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { advanceTime, pressControl, renderScreen, setSwitch } from '../../support/renderApp';

const REPORTS_URL = '/communities/elm/reports';
const ACTIONS_URL = '/moderation-actions';
const APPEAL_URL = '/moderation-actions/action/appeal';
const MEMBERS_CHANGED = {
  type: 'members.changed',
  communityId: 'elm',
  refId: 'elm',
  counts: { memberCount: 2 },
} as const;

describe('reports', () => {
  function renderReports(overrides: Partial<ReportedItem> = {}) {
    server.onGet(REPORTS_URL).reply(200, buildPage([buildReportedItem(overrides)]));
    server.onPost(ACTIONS_URL).reply(204, '');
    return renderScreen('Moderation', { communityId: 'elm' });
  }

  it('shows the content, the reason and the reporter count', async () => {
    await renderReports();

    expect(screen.getByText('Buy cheap heaters here.')).toBeOnTheScreen();
    expect(screen.getByText('Spam')).toBeOnTheScreen();
    expect(screen.getByText('2 reports')).toBeOnTheScreen();
  });

  it('shows the reported text beside the edited one', async () => {
    const reportedText = { title: 'Broken boiler', body: 'Call 555-0100.', images: [] };

    await renderReports({ target: buildTarget({ reportedText }) });

    expect(screen.getByText('Call 555-0100.')).toBeOnTheScreen();
    expect(screen.getByText('Buy cheap heaters here.')).toBeOnTheScreen();
  });

  it('opens a reported file', async () => {
    const target = buildTarget({ type: 'file', id: 'flyer', title: 'Flyer.pdf', body: '' });
    const { navigation } = await renderReports({ targetType: 'file', target });

    await pressControl('Flyer.pdf');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'File',
      params: { fileId: 'flyer' },
    });
  });

  it('says that Dismiss will show a hidden post again', async () => {
    await renderReports({ dismissalRestoresTarget: true });

    expect(screen.getByText('Dismiss will show this to members again.')).toBeOnTheScreen();
  });

  it('dismisses a report', async () => {
    await renderReports();

    await pressControl('Dismiss');

    expect(listRequestBodies('post', ACTIONS_URL)).toEqual([
      { communityId: 'elm', targetType: 'post', targetId: 'reply', action: 'dismiss' },
    ]);
  });

  it.each([
    ['Hide', [{ action: 'hide' }]],
    ['Not now', []],
  ])('asks before hiding, and follows the answer "%s"', async (answer, expectedBodies) => {
    await renderReports();
    await pressControl('Hide');

    await pressSheetButton(answer);

    expect(listRequestBodies('post', ACTIONS_URL)).toMatchObject(expectedBodies);
  });

  it('marks only the pressed decision as busy', async () => {
    await renderReports();
    server.onPost(ACTIONS_URL).reply(() => new Promise(() => {}));

    await pressControl('Dismiss');

    expect(screen.getByRole('button', { name: 'Dismiss' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Hide' })).not.toBeBusy();
  });

  it.each([
    ['1 day', 1],
    ['7 days', 7],
    ['30 days', 30],
  ])('mutes the author for %s and hides the content', async (label, muteDays) => {
    await renderReports();
    await pressControl('Mute…');
    await pressControl(label, 'radio');

    await pressControl('Mute member');

    expect(listRequestBodies('post', ACTIONS_URL)).toMatchObject([
      { action: 'hide_and_mute', muteDays },
    ]);
  });

  it('mutes without hiding when the moderator switches that off', async () => {
    await renderReports();
    await pressControl('Mute…');
    await setSwitch('Also hide the content', false);

    await pressControl('Mute member');

    expect(listRequestBodies('post', ACTIONS_URL)).toMatchObject([{ action: 'mute' }]);
  });

  it('closes the mute sheet when the author deletes their account', async () => {
    const { socket } = (await renderReports()).adapters;
    await pressControl('Mute…');
    const item = buildReportedItem({ affectedUser: null, canMute: false });
    server.onGet(REPORTS_URL).reply(200, buildPage([item]));

    act(() => socket.emitMessage(MEMBERS_CHANGED));
    await advanceTime(1000);

    expect(screen.queryByText('Mute member')).not.toBeOnTheScreen();
  });

  it('says that a report is already handled and removes it', async () => {
    await renderReports();
    server.onPost(ACTIONS_URL).reply(409, { code: 'already_handled' });
    server.onGet(REPORTS_URL).reply(200, buildPage([]));

    await pressControl('Dismiss');

    expect(screen.getByText('Someone has already handled this.')).toBeOnTheScreen();
    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });

  it('offers no mute of an organizer to a moderator', async () => {
    await renderReports({ canMute: false });

    expect(screen.getByText('Hide')).toBeOnTheScreen();
    expect(screen.queryByText('Mute…')).not.toBeOnTheScreen();
  });

  it('offers only Dismiss when the content and its author are deleted', async () => {
    await renderReports({ target: null, affectedUser: null, canMute: false });

    expect(screen.getByText('Dismiss')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Hide|Mute…)$/)).not.toBeOnTheScreen();
  });
});

describe('appeals', () => {
  function renderAppeals({ canUpholdAppeal }: { canUpholdAppeal: boolean }) {
    const action = buildAction({ appeal: buildAppeal(), canReverseAppeal: true, canUpholdAppeal });
    server.onGet('/communities/elm/appeals').reply(200, buildPage([action]));
    return renderScreen('Moderation', { communityId: 'elm', initialSection: 'appeals' });
  }

  it.each([
    ['Keep the decision', 'upheld'],
    ['Restore', 'reversed'],
  ])('sends "%s" as status=%s', async (label, status) => {
    server.onPatch(APPEAL_URL).reply(204, '');
    await renderAppeals({ canUpholdAppeal: true });

    await pressControl(label);

    expect(listRequestBodies('patch', APPEAL_URL)).toEqual([{ status }]);
  });

  it('drops the name of an appellant who deletes their account', async () => {
    const { socket } = (await renderAppeals({ canUpholdAppeal: true })).adapters;
    const action = buildAction({ appeal: buildAppeal(), affectedUser: null });
    server.onGet('/communities/elm/appeals').reply(200, buildPage([action]));

    act(() => socket.emitMessage(MEMBERS_CHANGED));
    await advanceTime(1000);

    expect(screen.queryByText('Dana Reyes')).not.toBeOnTheScreen();
  });

  it('lets a first-level moderator reverse but not uphold', async () => {
    await renderAppeals({ canUpholdAppeal: false });

    expect(screen.getByText('Restore')).toBeOnTheScreen();
    expect(screen.queryByText('Keep the decision')).not.toBeOnTheScreen();
  });
});

describe('history', () => {
  async function renderHistory(overrides: Partial<ActionResponse>) {
    server
      .onGet('/communities/elm/moderation-actions')
      .reply(200, buildPage([buildAction(overrides)]));
    await renderScreen('Moderation', { communityId: 'elm' });
    await pressControl('History', 'radio');
  }

  it.each<[string, Partial<ActionResponse>]>([
    ['Omar Haddad · Replaced by a later decision', { isSuperseded: true }],
    [
      'Only an organizer can decline an appeal.',
      { appeal: buildAppeal(), appealRestriction: 'upholding_requires_organizer' },
    ],
    ['Automatic, after three reports', { isAutomatic: true }],
    ['The only organizer decided this case about themselves.', { isOwnCase: true }],
    ['Omar Haddad · Undone Jan 8', { reversedAt: '2027-01-08T14:30:00Z' }],
  ])('shows "%s" for %j', async (text, overrides) => {
    await renderHistory(overrides);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('offers no restoration of deleted content', async () => {
    await renderHistory({ target: null, canReverse: true });

    expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
  });

  it('ends a mute early', async () => {
    server.onPost('/moderation-actions/action/reverse').reply(204, '');
    await renderHistory({ action: 'mute', until: '2027-01-15T20:00:00Z', canReverse: true });

    await pressControl('Unmute');

    expect(listRequestBodies('post', '/moderation-actions/action/reverse')).toHaveLength(1);
  });
});

it('closes the hide form when the content is already hidden', async () => {
  server.onPost(ACTIONS_URL).reply(409, { code: 'already_handled' });
  await renderScreen('Hide', { communityId: 'elm', targetType: 'post', targetId: 'reply' });
  await pressControl('Spam', 'radio');

  await pressControl('Hide');

  expect(screen.queryByText('Hide this from members?')).not.toBeOnTheScreen();
});
