import { captureScreens } from './captureScreens';

captureScreens(
  'loading and errors',
  async ({ page, signIn, openCommunity, openTab, failRequests, captureScreen }) => {
    await signIn('maria');
    await page.route(/\/announcements$/, () => {});
    await failRequests(/\/polls\?/, 500, 'internal_error');
    await failRequests(/\/threads$/, 404, 'not_found');
    await openCommunity('announcements');
    await captureScreen('state-loading', { isLoading: true });
    await openTab('polls');
    await captureScreen('state-error');
    await openTab('discussions');
    await captureScreen('state-no-longer-available');
  },
);

captureScreens(
  'offline',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    openTab,
    pressControl,
    pressExactButton,
    fillField,
    captureScreen,
    goBack,
  }) => {
    await signIn('maria');
    await openCommunity('discussions');
    await pressControl('rent reduction');
    await page.getByText('We had no heat').waitFor();
    await page.context().setOffline(true);
    await fillField(t('discussions.writeReply'), "Let's put both in Files.");
    await pressExactButton(t('common.send'));
    await captureScreen('state-offline-queued-reply');
    await goBack();
    await pressControl(t('discussions.new'));
    await fillField(t('common.title'), 'Mold in the basement');
    await fillField(t('common.message'), 'I am down here now, and it has spread.');
    await pressControl(t('discussions.start'));
    await captureScreen('state-offline-queued-thread');
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await openTab('polls');
    await captureScreen('state-offline-without-cache');
    await goBack();
    await openTab('home');
    await captureScreen('state-offline-dashboard');
    await page.getByRole('button', { name: /General meeting/ }).click();
    await pressControl(t('events.answers.maybe'), 'radio');
    await captureScreen('state-offline-queued-rsvp');
    await goBack();
    await openTab('settings');
    await pressControl(t('outbox.title'));
    await captureScreen('state-offline-outbox');
  },
);
