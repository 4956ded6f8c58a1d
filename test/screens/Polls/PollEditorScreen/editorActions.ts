import { buildManagedCommunity, buildPage } from '../../../builders/common';
import { buildPoll } from '../../../builders/polls';
import { listRequestBodies, server } from '../../../support/fakeServer';
import { pressControl, renderScreen, typeText } from '../../../support/renderApp';

/** Opens a new poll's second step with the question filled in. */
export async function startPoll(kindName: string) {
  const subCommunity = buildManagedCommunity({ id: 'north', parentId: 'elm', name: 'North Block' });
  server.onGet('/communities').reply(200, buildPage([buildManagedCommunity(), subCommunity]));
  server.onPost('/communities/elm/polls').reply(201, buildPoll());
  server.onGet(/^\/polls\/[^/]+$/).reply(200, buildPoll());
  const app = await renderScreen('PollEditor', { communityId: 'elm' });
  await pressControl(kindName, 'radio');
  await typeText(kindName === 'Agree / disagree' ? 'Statement' : 'Question', 'What next?');
  return app;
}

export async function typeOptions(...labels: string[]) {
  for (const [index, label] of labels.entries()) {
    if (index >= 2) await pressControl('Add an option');
    await typeText(`Option ${index + 1}`, label);
  }
}

/** Presses Publish on the last step and returns the request body. */
export async function publishPoll() {
  await pressControl('Publish');
  return listRequestBodies('post', '/communities/elm/polls').at(-1);
}
