import type { Dashboard } from '../../src/api/schema';
import { captureScreens } from './captureScreens';

captureScreens('tasks on Home', async ({ page, t, signIn, pressControl, captureScreen }) => {
  await page.route(/\/dashboard/, async (route) => {
    const dashboard: Dashboard = await (await route.fetch()).json();
    const announcements = dashboard.announcements.filter(({ requiresAck }) => requiresAck);
    const changes: Partial<Dashboard> = {
      announcements,
      earlierAnnouncementIds: announcements.map(({ id }) => id),
      earlierAnnouncementCount: 23,
      polls: [],
    };
    await route.fulfill({ json: { ...dashboard, ...changes } });
  });
  await signIn('dana');
  await pressControl(t('dashboard.earlierTitle'));
  await captureScreen('dashboard-reviews');
});

captureScreens(
  'mute and appeal for a moderator',
  async ({
    t,
    signIn,
    openCommunity,
    selectMenuAction,
    pressControl,
    page,
    goBack,
    captureScreen,
  }) => {
    await signIn('luc');
    await openCommunity('members');
    await selectMenuAction(t('moderation.title'));
    await captureScreen('moderation-automatic-hide');
    await pressControl(t('moderation.appeals.title'), 'radio');
    await captureScreen('moderation-first-level-appeal');
    await goBack();
    await page.getByPlaceholder(t('members.search')).fill('Tom');
    await pressControl('Tom ');
    await captureScreen('member-muted');
  },
);

captureScreens(
  'hiding a poll answer',
  async ({ t, signIn, openCommunity, pressControl, patchResponse, captureScreen }) => {
    await patchResponse(/\/comments/, { hasHiddenTexts: true });
    await signIn('dana');
    await openCommunity('polls');
    await pressControl(t('polls.phases.ended'), 'radio');
    await pressControl('easier to attend');
    await captureScreen('poll-hidden-answers');
    await pressControl(t('contentTypes.comment'));
    await pressControl(t('moderation.hide'));
    await pressControl(t('reports.reasons.abuse'), 'radio');
    await captureScreen('moderation-hide-answer');
  },
);
