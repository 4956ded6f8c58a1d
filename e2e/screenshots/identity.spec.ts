import { createCommunity } from '../support/factories';
import { openSignInLink } from '../support/navigation';
import { createUser } from '../support/users';
import { captureScreens } from './captureScreens';

captureScreens('covers', async (driver) => {
  const { page, t, pressControl, openTab, captureScreen, goBack } = driver;
  await driver.signIn('dana');
  await openTab('communities');
  await captureScreen('cover-cards');
  await pressControl('Elm St Tenants');
  await captureScreen('cover-header');
  await page.mouse.move(160, 600);
  await page.mouse.wheel(0, 200);
  await captureScreen('cover-header-collapsed');
  await pressControl('Elm St Tenants');
  await captureScreen('community-about');
  await pressControl(t('covers.change'));
  await captureScreen('cover-editor');
  await driver.closeOverlay();
  await goBack();
  await pressControl('Building A', 'radio');
  await captureScreen('cover-photo');
  await pressControl(t('communities.everyone'), 'radio');
  await openTab('calendar');
  await pressControl('Garden work day');
  await captureScreen('event-cover');
  await driver.selectMenuAction(t('editors.duplicate'));
  await captureScreen('event-duplicate');
  await pressControl(t('covers.change'));
  await captureScreen('event-cover-picker');
});

captureScreens(
  'checklist',
  async ({ page, t, pressControl, captureScreen, closeOverlay, openTab }) => {
    const organizer = await createUser(page.request, 'María Ortiz');
    await createCommunity(organizer, { name: 'Riverside Book Club' });
    await openSignInLink(page, organizer);
    await page.getByText(t('checklist.steps.hasCover.hint')).waitFor();
    await captureScreen('checklist');
    await pressControl(t('checklist.steps.hasCover.title'));
    await pressControl(t('covers.scenes.library'), 'radio');
    await pressControl(t('common.save'));
    await pressControl(t('checklist.steps.hasAnnouncement.title'));
    await captureScreen('editor-examples');
    await closeOverlay();
    await page.getByText(t('checklist.steps.hasPoll.hint')).scrollIntoViewIfNeeded();
    await captureScreen('checklist-started');
    await openTab('settings');
    await pressControl('María Ortiz');
    await captureScreen('profile-photo');
  },
);
