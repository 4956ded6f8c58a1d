import { captureScreens } from './captureScreens';

captureScreens('event series', async (driver) => {
  const { page, t, pressControl, selectMenuAction, captureScreen } = driver;

  async function scrollToText(text: string) {
    await page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView());
  }

  await driver.signIn('dana');
  await driver.openCommunity('calendar');
  await pressControl(t('events.listView'), 'radio');
  await pressControl('Garden work day');
  await captureScreen('series-event');
  await scrollToText(t('tasks.title'));
  await captureScreen('series-tasks');
  await pressControl(t('events.full'));
  await pressControl(t('events.answers.unanswered'), 'radio');
  await captureScreen('series-unanswered');
  await driver.goBack();
  await selectMenuAction(t('events.cancel'));
  await captureScreen('series-cancel');
  await driver.closeOverlay();
  await selectMenuAction(t('common.edit'));
  await pressControl(t('series.scopes.following'), 'radio');
  await captureScreen('series-edit');
  await pressControl(t('tasks.remove'));
  await captureScreen('series-remove-task');
  await pressControl(t('common.notNow'));
  await driver.closeOverlay();
  await selectMenuAction(t('series.extend'));
  await page.getByText(t('series.previewHint')).waitFor();
  await captureScreen('series-extend');
  await driver.closeOverlay();
  await driver.goBack();

  await pressControl(t('events.new'));
  await pressControl(t('common.advancedOptions'));
  await pressControl(t('series.repeat'));
  await pressControl(t('series.frequencies.weekly'), 'radio');
  await page.getByText(t('series.previewHint')).waitFor();
  await scrollToText(t('series.repeat'));
  await captureScreen('series-editor');
  await pressControl(t('series.repeat'));
  await pressControl(t('series.frequencies.monthly'), 'radio');
  await captureScreen('series-editor-monthly');
  await pressControl(t('tasks.add'));
  await scrollToText(t('guests.limitLabel'));
  await captureScreen('series-editor-task');
});

captureScreens('waitlist', async ({ page, t, pressControl, captureScreen, ...driver }) => {
  await driver.patchResponse(/\/events\/[\w-]+$/, { myAnswer: 'waitlisted', waitlistPosition: 2 });
  await driver.signIn('maria');
  await driver.openCommunity('calendar');
  await pressControl(t('events.listView'), 'radio');
  await pressControl('Garden work day');
  await page.getByText(t('waitlist.promotionHint')).scrollIntoViewIfNeeded();
  await captureScreen('waitlist-position');
  await pressControl(t('events.answers.maybe'), 'radio');
  await captureScreen('waitlist-leave');
});
