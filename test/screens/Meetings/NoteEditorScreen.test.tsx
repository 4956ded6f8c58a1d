import { act } from '@testing-library/react-native';
import type { AgendaItemDetail } from '../../../src/api/schema';
import { listRequestBodies, server } from '../../support/fakeServer';
import { advanceTime, pressControl, renderScreen, typeText } from '../../support/renderApp';

const ITEM: AgendaItemDetail = {
  id: 'roof',
  version: 1,
  meetingId: 'annual',
  communityId: 'elm',
  title: 'Roof',
  body: '',
  attachments: [],
  notes: [{ id: 'quotes', version: 1, itemId: 'roof', text: 'Two quotes' }],
};

it('saves an edited note that another organizer has deleted meanwhile', async () => {
  server.onGet('/agenda-items/roof').reply(200, ITEM);
  server.onPut('/agenda-notes/quotes').reply(404, { code: 'not_found' });
  server.onPost('/agenda-items/roof/notes').reply(204, '');
  const { adapters } = await renderScreen('NoteEditor', { itemId: 'roof', noteId: 'quotes' });
  await typeText('Note', 'Three quotes');
  server.onGet('/agenda-items/roof').reply(200, { ...ITEM, notes: [] });
  act(() =>
    adapters.socket.emitMessage({ type: 'agenda_item.updated', communityId: 'elm', refId: 'roof' }),
  );
  await advanceTime(1000);

  await pressControl('Save');

  expect(listRequestBodies('post', '/agenda-items/roof/notes')).toEqual([
    { id: 'quotes', text: 'Three quotes' },
  ]);
});
