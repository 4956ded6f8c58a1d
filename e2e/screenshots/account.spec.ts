import { openLink } from '../support/navigation';
import { generateEmail } from '../support/users';
import { captureScreens } from './captureScreens';

captureScreens(
  'onboarding',
  async ({
    page,
    t,
    pressControl,
    pressExactButton,
    fillField,
    captureScreen,
    goBack,
    openCommunity,
    openTab,
  }) => {
    const email = generateEmail().slice(24);
    await page.goto('/');
    await fillField(t('auth.email'), email);
    await captureScreen('account-sign-in');
    await pressControl(t('auth.sendCode'));
    await fillField(t('auth.code'), '00000000');
    await page.getByText(t('errors.invalid_code')).waitFor();
    await captureScreen('account-wrong-code');
    const { code } = await (
      await page.request.get('/dev/sign-in-code', { params: { email } })
    ).json();
    await fillField(t('auth.code'), code);
    await fillField(t('profile.displayName'), 'Noor Haddad');
    await captureScreen('account-name');
    await pressControl(t('common.continue'));

    await fillField(t('invites.code'), 'AAAA2222');
    await captureScreen('account-invalid-invite');
    await fillField(t('invites.code'), 'R3WH9TCN');
    await fillField('Which class is your child in?', 'Third grade');
    await captureScreen('account-join');
    await pressControl(t('join.ask'));
    await captureScreen('account-awaiting-approval');
    await pressControl(t('join.withdraw'));
    await captureScreen('account-withdraw-request');
    await pressControl(t('join.withdraw'));
    await captureScreen('empty-no-community');
    await pressControl(t('communities.joinOrCreate'));
    await pressControl(t('common.create'), 'radio');
    await fillField(t('common.name'), 'Pine Co-op');
    await captureScreen('account-create');
    await pressExactButton(t('communities.create'));
    await page.getByText(t('dashboard.emptyTitle')).waitFor();
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await captureScreen('empty-dashboard');

    await openCommunity('announcements', 'Pine Co-op');
    for (const tab of ['announcements', 'polls', 'discussions', 'files', 'members'] as const) {
      await openTab(tab);
      await captureScreen(`empty-${tab}`);
    }
    await goBack();
    await openTab('inbox');
    await captureScreen('empty-inbox');
  },
);

captureScreens(
  'root tabs',
  async ({ t, signIn, pressControl, captureScreen, goBack, closeOverlay, openTab }) => {
    await signIn('dana');
    await captureScreen('home-dashboard');
    await pressControl(t('dashboard.allCommunities'));
    await captureScreen('home-switcher');
    await closeOverlay();
    for (const tab of ['communities', 'inbox', 'settings'] as const) {
      await openTab(tab);
      await captureScreen(`home-${tab}`);
    }
    await pressControl('dana@example.org');
    await captureScreen('settings-name');
    await closeOverlay();
    await pressControl(t('settings.notifications'));
    await captureScreen('settings-notifications');
    await pressControl(t('quietHours.title'));
    await pressControl(t('quietHours.enable'), 'switch');
    await captureScreen('settings-quiet-hours');
    await closeOverlay();
    await goBack();
    await pressControl(t('deletion.title'));
    await captureScreen('settings-deletion');
    await pressControl(t('deletion.submit'));
    await captureScreen('settings-deletion-confirmation');
    await closeOverlay();
    await goBack();
    await pressControl(t('settings.language'));
    await captureScreen('settings-language');
    await closeOverlay();
    await pressControl(t('settings.signOut'));
    await captureScreen('settings-sign-out');
  },
);

captureScreens(
  'sign-in and join states',
  async ({ page, t, signIn, pressControl, fillField, failRequests, captureScreen }) => {
    await openLink(page, 'convoca://join?code=K7MQ4XPD');
    await fillField(t('auth.email'), 'maria@example.org');
    await captureScreen('account-invited');
    await page.route(/request-code$/, (route) => route.abort());
    await pressControl(t('auth.sendCode'));
    await captureScreen('account-server-unreachable');
    await failRequests(/request-code$/, 429, 'rate_limited');
    await pressControl(t('auth.sendCode'));
    await captureScreen('account-rate-limit');
    await signIn('luc', page.getByText(t('join.alreadyMember')));
    await captureScreen('account-already-member');
  },
);

captureScreens('denied permission', async ({ page, signIn, openTab, captureScreen }) => {
  await signIn('luc');
  await page.goto('/?push=denied');
  await openTab('inbox');
  await captureScreen('settings-permission-denied');
});
