import { captureScreens } from './captureScreens';

const LINK_PAGES = {
  invite: '/links/invite/K7MQ4XPD',
  'sign-in': '/links/sign-in#email=maria%40example.org&code=04561298',
  poll: '/links/poll/6f1d1a52-6b0c-4f0e-9d3b-0c1f6a7b8c9d',
  privacy: '/about/privacy',
  terms: '/about/terms',
  contact: '/about/contact',
  'account-deletion': '/about/account-deletion',
};

captureScreens('link pages', async ({ page, captureScreen }) => {
  for (const [name, path] of Object.entries(LINK_PAGES)) {
    await page.goto(path);
    await captureScreen(`link-${name}`);
  }
});

captureScreens(
  'print pages',
  async ({
    t,
    signIn,
    openCommunity,
    pressControl,
    pressExactButton,
    selectMenuAction,
    captureScreen,
    capturePrintout,
    goBack,
  }) => {
    await signIn('dana');
    await openCommunity('announcements');
    await pressControl('Water off Tuesday');
    await pressExactButton(t('common.menu'));
    await captureScreen('announcement-menu');
    await capturePrintout('print-notice');

    await pressControl(t('common.seeAll'));
    await pressExactButton(t('common.menu'));
    await capturePrintout('print-unconfirmed');
    await goBack();
    await goBack();

    await selectMenuAction(t('invites.title'));
    await captureScreen('members-invite-with-poster');
    await pressControl(t('sharing.printPoster'));
    await capturePrintout('print-poster');
    for (const name of ['Español', 'العربية', 'Français', 'Русский']) {
      await pressControl(name, 'checkbox');
    }
    await captureScreen('members-poster-languages');
    await capturePrintout('print-poster-five-languages');
  },
);
