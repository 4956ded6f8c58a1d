import type { CommunityResponse } from '../../src/api/schema';
import { createCommunity, createThread } from '../support/factories';
import { signIn } from '../support/navigation';
import { createUser, generateEmail } from '../support/users';
import { captureScreens } from './captureScreens';

captureScreens('sign-in help', async ({ page, t, fillField, pressControl, captureScreen }) => {
  await page.goto('/');
  await fillField(t('auth.email'), generateEmail().slice(24));
  await pressControl(t('auth.sendCode'));
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await fillField(t('auth.code'), '00000000');
    await page
      .getByText(t(attemptIndex < 4 ? 'errors.invalid_code' : 'auth.needsNewCode'))
      .waitFor();
  }
  await captureScreen('account-new-code-needed');
  await pressControl(t('auth.noEmail'));
  await captureScreen('account-delivery-help');
});

captureScreens(
  'applicants',
  async ({ page, t, openCommunity, pressControl, selectMenuAction, captureScreen, goBack }) => {
    const organizer = await createUser(page.request, 'Dana Reyes');
    const { inviteCode } = await createCommunity(organizer, {
      requiresApproval: true,
      joinQuestion: 'Which unit?',
    });
    for (const [index, name] of ['Sam Lee', 'Noor Haddad', 'Sam Lee'].entries()) {
      const applicant = await createUser(page.request, name);
      await applicant.api.post(`/invites/${inviteCode}/accept`, { answer: `${index + 2}B` });
    }
    await signIn(page, organizer);
    await openCommunity('members');
    await pressControl(t('joinRequests.title'));
    await pressControl(t('joinRequests.selectAll'));
    await captureScreen('members-selected-requests');
    await pressControl(t('joinRequests.approveSelected', { number: 3, numberingSystem: 'latn' }));
    await page.getByText(t('joinRequests.emptyTitle')).waitFor();
    await goBack();
    await page.getByRole('alert').waitFor({ state: 'hidden' });
    await captureScreen('members-same-name');
    await selectMenuAction(t('communities.settings'));
    await captureScreen('community-join-question');
  },
);

captureScreens(
  'archive',
  async ({ page, t, openCommunity, pressControl, selectMenuAction, captureScreen, goBack }) => {
    const organizer = await createUser(page.request, 'Dana Reyes');
    const root = await createCommunity(organizer);
    const createChild = ({ id }: CommunityResponse, name: string) =>
      organizer.api.post<CommunityResponse>(`/communities/${id}/sub-communities`, { name });
    await createChild(await createChild(root, 'Building A'), 'Floor 1');
    await createChild(await createChild(root, 'Building B'), 'Floor 1');
    await createThread(organizer, await createChild(root, 'Repairs team'));
    await signIn(page, organizer);
    await openCommunity('discussions');
    await pressControl('Repairs team', 'radio');
    await selectMenuAction(t('communities.delete'));
    await page.getByText(t('communities.deleteMessage')).waitFor();
    await pressControl(t('common.delete'));
    await page.getByText(t('archive.message')).waitFor();
    await captureScreen('community-archive-offer');
    await pressControl(t('archive.confirm'));
    await page.getByText(t('errors.community_archived')).waitFor();
    await captureScreen('community-archived');
    await pressControl('Broken elevator');
    await captureScreen('community-archived-thread');
    await goBack();
    await selectMenuAction(t('communities.subCommunities'));
    await captureScreen('community-archive-list');
  },
);
