import { captureScreens } from './captureScreens';

const HEAT_GUIDE_TITLE = /No heat\? What|Sin calefacción|انقطعت التدفئة/;
const WORKSHOP_QUESTION = /Which workshop|Qué taller|أي ورشة/;

captureScreens(
  'formatted and translated texts',
  async ({
    page,
    t,
    signIn,
    openCommunity,
    openTab,
    pressControl,
    pressExactButton,
    selectMenuAction,
    fillField,
    closeOverlay,
    goBack,
    captureScreen,
  }) => {
    await signIn('dana');
    await openCommunity('announcements');
    await page.getByRole('button', { name: HEAT_GUIDE_TITLE }).click();
    await captureScreen('announcement-formatted');
    await selectMenuAction(t('common.edit'));
    await fillField(
      t('common.message'),
      'Call **311** today.\n- Heater\n\nاتصلوا بالرقم **311** اليوم.\n1. مدفأة',
    );
    await captureScreen('editor-translations-outdated');
    await pressExactButton(t('formatting.preview'));
    await captureScreen('editor-preview');
    await pressControl('Español', 'radio');
    await captureScreen('editor-translation');
    await pressExactButton(t('translations.translation'));
    await captureScreen('editor-add-translation');
    await pressControl('Français', 'radio');
    await captureScreen('editor-translation-empty');
    await closeOverlay();
    await goBack();

    await openTab('polls');
    await page.getByRole('button', { name: WORKSHOP_QUESTION }).click();
    await captureScreen('poll-translated');
    await selectMenuAction(t('common.edit'));
    await pressControl('Español', 'radio');
    await captureScreen('poll-translation-locked');
  },
);
