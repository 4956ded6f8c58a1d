import { createCommunity, createPoll } from '../support/factories';
import { pickFiles } from '../support/files';
import { openSignInLink, signIn } from '../support/navigation';
import { buildCsvFile } from '../support/roster';
import { createUser } from '../support/users';
import { captureScreens } from './captureScreens';

const RESIDENTS_FILE = buildCsvFile([
  'Resident;Apt;Correo;Rent',
  'Dana Reyes;1A;dana@example.org;1,240',
  'Noor Aziz;16A;noor@example.org;980',
  'Ruth Stein;16B;ruth@example;1,010',
  ';16C;;1,100',
]);

captureScreens('roster', async (driver) => {
  const { page, t, pressControl, pressExactButton, captureScreen, goBack, closeOverlay } = driver;
  await driver.signIn('dana');
  await driver.openCommunity('members', 'Maple Court Co-op');
  await captureScreen('roster-members-tab');
  await pressControl(t('roster.organizersOnly'));
  await captureScreen('roster-list');
  await pressControl(t('rosterInvitations.title'));
  await captureScreen('roster-invitations');
  await closeOverlay();
  await pressControl(t('roster.filters.not_in_app'), 'radio');
  await pressControl('Kofi Petrov');
  await captureScreen('roster-entry');
  await pressControl(t('roster.link'));
  await pressControl('Amir');
  await captureScreen('roster-link');
  await goBack();
  await pressExactButton(t('common.edit'));
  await captureScreen('roster-editor');
  await closeOverlay();
  await goBack();
  await pickFiles(page, t('roster.import'), RESIDENTS_FILE);
  await pressControl('1,240');
  await pressControl(t('rosterFields.skip'), 'radio');
  await captureScreen('roster-import');
});

captureScreens(
  'roster match',
  async ({ page, t, pressControl, fillField, openTab, captureScreen }) => {
    const organizer = await createUser(page.request, 'Dana Reyes');
    const { id, inviteCode } = await createCommunity(organizer, { requiresApproval: true });
    const newcomer = await createUser(page.request, 'Ana');
    const entry = { displayName: 'Ana García', household: '4B', email: newcomer.email };
    await organizer.api.post(`/communities/${id}/roster`, entry);
    await openSignInLink(page, newcomer);
    await fillField(t('invites.code'), inviteCode ?? '');
    await page.getByText(t('rosterMatch.title')).waitFor();
    await captureScreen('roster-match');
    await pressControl(t('rosterMatch.confirm'));
    await openTab('members');
    await page.getByText(t('roster.ownDesignation')).waitFor();
    await captureScreen('roster-own-entry');
  },
);

captureScreens('roster setup', async (driver) => {
  const { page, t, pressControl, captureScreen, goBack } = driver;
  const organizer = await createUser(page.request, 'Dana Reyes');
  const community = await createCommunity(organizer);
  await signIn(page, organizer);
  await driver.openCommunity('polls');
  await driver.selectMenuAction(t('roster.title'));
  await captureScreen('roster-empty');

  const buffer = Buffer.from('Ana García', 'latin1');
  await pickFiles(page, t('roster.import'), { ...RESIDENTS_FILE, buffer });
  await page.getByText(t('rosterImport.failedTitle')).waitFor();
  await captureScreen('roster-import-failure');
  await goBack();
  await goBack();

  const entry = { displayName: 'Dana Reyes', household: '1A', email: organizer.email };
  await organizer.api.post(`/communities/${community.id}/roster`, entry);
  const { question } = await createPoll(organizer, community, { electorate: 'households' });
  await pressControl(question);
  await page.getByRole('heading', { name: t('rosterMatch.title') }).waitFor();
  await captureScreen('poll-roster-match');
  await page.getByRole('button', { name: t('rosterMatch.reject'), exact: true }).click();
  await page.getByText(t('electorates.linkYourself')).waitFor();
  await captureScreen('poll-unlinked-organizer');
});
