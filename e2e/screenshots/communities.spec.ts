import type { ActionResponse, ReportedItem } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

captureScreens(
  'members',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    fillField,
    selectMenuAction,
    captureScreen,
    goBack,
    closeOverlay,
  }) => {
    await signIn('dana');
    await openCommunity('members');
    await captureScreen('members-list');
    await pressControl('Luc Martin');
    await captureScreen('members-sheet');
    await pressControl(t('members.changeRole'));
    await captureScreen('members-role');
    await closeOverlay();
    await selectMenuAction(t('invites.title'));
    await captureScreen('members-invite');
    await goBack();
    await selectMenuAction(t('communities.settings'));
    await captureScreen('community-settings');
    await closeOverlay();
    await pressExactButton(t('common.menu'));
    await captureScreen('community-menu');
    await pressControl(t('communities.subCommunities'));
    await captureScreen('community-sub-communities');
    await pressControl(t('communities.newSubCommunity'));
    await captureScreen('community-sub-community-editor');
    await closeOverlay();
    await goBack();
    await pressExactButton(t('search.title'));
    await fillField(t('search.title'), 'landlord');
    await captureScreen('community-search');
    await goBack();
    await pressControl('Repairs team', 'radio');
    await pressControl(t('members.add'));
    await captureScreen('members-add');
    await goBack();
    await goBack();
    await openCommunity('members', 'Oak School Parents');
    await pressControl(t('joinRequests.title'));
    await captureScreen('members-join-requests');
    await pressControl(t('joinRequests.decline'));
    await captureScreen('members-decline-request');
  },
);

captureScreens(
  'moderation',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    selectMenuAction,
    captureScreen,
    closeOverlay,
  }) => {
    await signIn('dana');
    await openCommunity('announcements');
    await selectMenuAction(t('moderation.title'));
    await captureScreen('moderation-reports');
    await pressControl(t('moderation.mute'));
    await captureScreen('moderation-mute');
    await closeOverlay();
    for (const section of ['appeals', 'history'] as const) {
      await pressControl(t(`moderation.${section}.title`), 'radio');
      await captureScreen(`moderation-${section}`);
    }
  },
);

captureScreens(
  'muted member',
  async ({ t, signIn, openCommunity, pressControl, pressExactButton, captureScreen }) => {
    await signIn('tom');
    await openCommunity('discussions');
    await pressControl('Repairs team', 'radio');
    await captureScreen('community-not-a-member');
    await pressControl(t('communities.everyone'), 'radio');
    await pressExactButton(t('common.back'));
    await openCommunity('discussions');
    await pressControl('Noise after midnight');
    await captureScreen('moderation-muted-thread');
    await pressExactButton(t('appeals.seeDecision'));
    await captureScreen('moderation-decision');
    await pressControl(t('appeals.appeal'));
    await pressControl(t('appeals.send'));
    await captureScreen('moderation-appeal-editor');
  },
);

captureScreens(
  'member states',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    pressControl,
    fillField,
    selectMenuAction,
    captureScreen,
  }) => {
    await signIn('dana');
    await openCommunity('members');
    await fillField(t('members.search'), 'Zzz');
    await page.getByText(t('search.emptyTitle')).waitFor();
    await captureScreen('members-no-matches');
    await selectMenuAction(t('communities.leave'));
    await captureScreen('community-leave');
    await pressControl(t('communities.leave'));
    await captureScreen('members-last-organizer');
  },
);

captureScreens(
  'moderation states',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    selectMenuAction,
    patchItems,
    failRequests,
    captureScreen,
  }) => {
    const reportedText = { title: '', body: 'They are the worst neighbors.', images: [] };
    await patchItems<ReportedItem>(/\/reports$/, ({ target }) => ({
      target: target?.type === 'post' ? { ...target, reportedText } : target,
    }));
    await patchItems<ActionResponse>(/\/moderation-actions$/, ({ id, createdAt }, index) => ({
      canReverse: false,
      canReverseAppeal: false,
      appeal: {
        id,
        createdAt,
        decidedAt: createdAt,
        text: 'I did not know that this was against the rules.',
        status: index === 0 ? 'upheld' : 'reversed',
      },
    }));
    await signIn('dana');
    await openCommunity('announcements');
    await selectMenuAction(t('moderation.title'));
    await pressControl(t('moderation.history.title'), 'radio');
    await captureScreen('moderation-decided-appeals');
    await pressControl(t('moderation.reports.title'), 'radio');
    await captureScreen('moderation-edited-report');
    await failRequests(/\/moderation-actions$/, 409, 'already_handled');
    await pressControl(t('moderation.hide'));
    await captureScreen('moderation-hide');
    await pressControl(t('moderation.hide'));
    await captureScreen('moderation-already-handled');
  },
);
