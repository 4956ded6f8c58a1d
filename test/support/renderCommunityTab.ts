import type { CommunityTabName } from '../../src/constants/routes';
import { TAB_ROLE } from '../../src/navigations/TabBar';
import { buildCommunity, buildPage } from '../builders/common';
import { server } from './fakeServer';
import { pressControl, renderScreen } from './renderApp';

export async function renderCommunityTab(tabName: CommunityTabName, community = buildCommunity()) {
  server.onGet('/communities').reply(200, buildPage([community]));
  const app = await renderScreen('Community', { communityId: community.id });
  await pressControl(tabName, TAB_ROLE);
  return app;
}
