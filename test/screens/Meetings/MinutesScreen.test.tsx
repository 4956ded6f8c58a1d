import { screen } from '@testing-library/react-native';
import type { Minutes } from '../../../src/api/schema';
import { buildMinutes } from '../../builders/meetings';
import { buildClosedPoll, buildPluralityResults, buildPollOfKind } from '../../builders/polls';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen, typeText } from '../../support/renderApp';

const FINALIZED_AT = '2027-03-19T09:00:00Z';

function renderMinutes(overrides: Partial<Minutes>) {
  server.onGet('/meetings/annual/minutes').reply(200, buildMinutes(overrides));
  return renderScreen('Minutes', { meetingId: 'annual' });
}

it('shows an unopened vote as not held', async () => {
  const polls = [buildPollOfKind('yes_no', { status: 'cancelled', eligibleCount: 0 })];

  await renderMinutes({ items: [{ id: 'roof', title: 'Roof', body: '', notes: [], polls }] });

  expect(screen.getByText('Motion · Not held')).toBeOnTheScreen();
});

it("shows each option's count on its own line", async () => {
  const polls = [buildClosedPoll(buildPluralityResults())];

  await renderMinutes({ items: [{ id: 'roof', title: 'Roof', body: '', notes: [], polls }] });

  expect(screen.getByText('Boiler · 6 votes · 60%')).toBeOnTheScreen();
});

it('offers no notes in final minutes', async () => {
  await renderMinutes({ finalizedAt: FINALIZED_AT });

  expect(screen.queryByText('Add a note')).toBeNull();
});

it('adds a correction to final minutes', async () => {
  const url = '/meetings/annual/minutes/corrections';
  server.onPost(url).reply(204, '');
  await renderMinutes({ finalizedAt: FINALIZED_AT });

  await pressControl('Add a correction');
  await typeText('Correction', 'Three quotes');
  await pressControl('Publish');

  expect(listRequestBodies('post', url)).toMatchObject([{ text: 'Three quotes' }]);
});

it('lets another organizer be named as the chair of draft minutes', async () => {
  server.onPut('/meetings/annual/chair').reply(200, {});
  await renderMinutes({ chair: { id: 'secretary', displayName: 'Tom Becker' } });

  await pressControl('Menu');
  await pressControl('Name me as the chair');

  expect(listRequestBodies('put', '/meetings/annual/chair')).toHaveLength(1);
});
