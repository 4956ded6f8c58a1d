import { pickFiles } from '../support/files';
import { captureScreens } from './captureScreens';

captureScreens('photos, reactions and mentions', async (driver) => {
  const { page, t, pressControl, pressExactButton, captureScreen, closeOverlay, goBack } = driver;
  await driver.signIn('maria');
  await driver.openTab('settings');
  await pressControl(t('blocks.title'));
  await captureScreen('blocked-members');
  await goBack();

  await driver.openCommunity('discussions');
  await pressControl('Mold in the stairwell');
  await driver.fillField(t('discussions.writeReply'), 'Ask @Ir');
  await page.getByRole('button', { name: 'Irina' }).first().waitFor();
  await captureScreen('discussion-photos');
  await pressControl('Irina');
  await pressControl('Black mold');
  await pressExactButton(t('photos.next'));
  await captureScreen('photo-viewer');
  await closeOverlay();
  await pressControl(t('reactions.add'));
  await captureScreen('reaction-picker');
  await closeOverlay();
  await pressControl(t('subscriptions.following'));
  await captureScreen('discussion-subscription');
  await closeOverlay();

  await pressControl(t('photos.add'));
  await pickFiles(page, t('photos.choose'), ['assets/icon.png', 'docs/screens.png']);
  await page.getByText(t('photos.describe'), { exact: true }).first().click();
  await driver.fillField(t('photos.description'), 'Our logo');
  await captureScreen('photo-description');
  await pressControl(t('common.save'));
  await page.getByText(t('blocks.show')).scrollIntoViewIfNeeded();
  await captureScreen('discussion-draft-photos');

  await pressControl(t('discussions.messageOptions'));
  await pressControl(t('reactions.title'));
  await captureScreen('reactions');
});
