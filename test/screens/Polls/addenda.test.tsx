import { screen } from '@testing-library/react-native';
import type { Addendum } from '../../../src/api/schema';
import { buildPoll } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, typeText } from '../../support/renderApp';
import { emitPollChange, renderPoll, submitBallot } from './renderPoll';

const ADDENDA_URL = '/polls/repairs/addenda';
const ADDENDUM: Addendum = {
  id: 'quote',
  text: 'The quote is in Files.',
  author: { id: 'dana', displayName: 'Dana Reyes' },
  publishedAt: '2027-01-08T15:00:00Z',
};

async function openAddendumEditor() {
  await renderPoll(buildPoll({ canManage: true, ballotCount: 45 }));
  await pressControl('Menu');
  await pressSheetButton('Add an addendum');
}

async function publishText(text: string) {
  await typeText('Message', text);
  await pressControl('Publish');
  return listRequestBodies('post', ADDENDA_URL).at(-1);
}

it('shows an addendum with its author and date', async () => {
  await renderPoll(buildPoll({ addenda: [ADDENDUM] }));

  expect(screen.getByText('The quote is in Files.')).toBeOnTheScreen();
  expect(screen.getByText(/Dana Reyes.*10:00/)).toBeOnTheScreen();
});

it('keeps the selected option when an addendum arrives', async () => {
  const { adapters } = await renderPoll(buildPoll());
  await pressControl('Boiler', 'radio');

  await emitPollChange(adapters, buildPoll({ addenda: [ADDENDUM], revision: 2 }));
  await pressControl('Continue');

  expect(await submitBallot()).toEqual({ kind: 'single_choice', optionId: 'boiler' });
});

it('repeats the id after a lost response', async () => {
  await openAddendumEditor();
  server.onPost(ADDENDA_URL).reply(500, { code: 'internal_error' });

  const firstBody = await publishText('The quote is in Files.');
  const secondBody = await publishText('The quote is in Files.');

  expect(listRequestBodies('post', ADDENDA_URL)).toHaveLength(2);
  expect(secondBody).toEqual({ id: firstBody.id, text: 'The quote is in Files.' });
});

it('sends a changed text as another addendum once the first is known to be published', async () => {
  await openAddendumEditor();
  server.onPost(ADDENDA_URL).reply(409, { code: 'addendum_published' });

  const refusedBody = await publishText('$200 once');
  const nextBody = await publishText('$200 once');

  expect(nextBody.id).not.toBe(refusedBody.id);
});
