import { screen } from '@testing-library/react-native';
import type { Checklist } from '../../../src/api/schema';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen } from '../../support/renderApp';

async function renderHome(openSteps: Partial<Checklist>) {
  const doneSteps = { hasCover: true, hasMembers: true, hasAnnouncement: true, hasPoll: true };
  server
    .onGet('/communities')
    .reply(200, buildPage([buildManagedCommunity({ hasChecklist: true })]));
  server.onGet('/communities/elm/checklist').reply(200, { ...doneSteps, ...openSteps });
  await renderScreen('Tabs');
  await advanceTime();
}

it('shows the checklist below the caught-up message', async () => {
  await renderHome({ hasPoll: false });

  const [first, second] = screen.getAllByText(/all caught up|^Set up/);
  expect(first).toHaveTextContent(/all caught up/);
  expect(second).toHaveTextContent(/Elm St Tenants/);
});

it.each([
  ['Invite your members', { hasMembers: false }],
  ['Invite members', { hasPoll: false }],
])('offers the invitation once, as "%s"', async (expectedLabel, openSteps) => {
  await renderHome(openSteps);

  expect(screen.getByRole('button', { name: /Invite/ })).toHaveTextContent(expectedLabel, {
    exact: false,
  });
});

it('hides a completed checklist', async () => {
  await renderHome({});

  expect(screen.queryByText(/^Set up/)).not.toBeOnTheScreen();
});

it('hides a dismissed checklist', async () => {
  await renderHome({ hasPoll: false });
  server.onDelete('/communities/elm/checklist').reply(204, '');
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));

  await pressControl('Hide these steps');

  expect(screen.queryByText(/^Set up/)).not.toBeOnTheScreen();
});
