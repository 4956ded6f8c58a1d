import { screen } from '@testing-library/react-native';
import type { MemberMutes } from '../../../src/api/schema';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildMember } from '../../builders/members';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

const MUTE = { actionId: 'action', communityId: 'elm', until: '2027-01-15T20:00:00Z' };
const REVERSAL_URL = '/moderation-actions/action/reverse';

async function openMemberSheet(overrides: Partial<MemberMutes> = {}) {
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
  server
    .onGet('/communities/elm/members')
    .reply(({ params }) => [200, buildPage(params.staffOnly ? [] : [buildMember()])]);
  server
    .onGet('/communities/elm/members/omar/mutes')
    .reply(200, { mute: MUTE, inheritedMute: null, canUnmute: true, ...overrides });
  server.onPost(REVERSAL_URL).reply(204, '');
  await renderScreen('MemberDirectory', { communityId: 'elm' });
  await pressControl(/Omar/);
}

it('shows when the mute ends', async () => {
  await openMemberSheet();

  expect(await screen.findByText('Muted until Jan 15, 3:00 PM')).toBeOnTheScreen();
});

it('reverses the mute on Unmute', async () => {
  await openMemberSheet();

  await pressControl('Unmute');

  expect(listRequestBodies('post', REVERSAL_URL)).toHaveLength(1);
});

it("says after Unmute that the parent's mute remains", async () => {
  await openMemberSheet({ inheritedMute: { ...MUTE, actionId: 'inherited' } });

  await pressControl('Unmute');

  expect(await screen.findByText(/parent community still applies/)).toBeOnTheScreen();
});
