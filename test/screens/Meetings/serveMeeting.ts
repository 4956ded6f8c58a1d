import { act } from '@testing-library/react-native';
import type { MeetingDetail } from '../../../src/api/schema';
import type { FakeAdapters } from '../../support/fakeAdapters';
import { server } from '../../support/fakeServer';
import { advanceTime } from '../../support/renderApp';

export function serveMeeting(meeting: MeetingDetail) {
  server.onGet('/meetings/annual').reply(200, meeting);
  for (const { id, title } of meeting.items) {
    const item = { id, title, version: 1, body: '', attachments: [], notes: [] };
    server
      .onGet(`/agenda-items/${id}`)
      .reply(200, { ...item, meetingId: 'annual', communityId: 'elm' });
  }
}

export async function emitAgenda(
  { socket }: FakeAdapters,
  { status, currentItemId, items }: MeetingDetail,
) {
  const agenda = { status, currentItemId, items };
  act(() =>
    socket.emitMessage({
      type: 'agenda.changed',
      communityId: 'elm',
      refId: 'annual',
      agenda,
      summary: null,
    }),
  );
  await advanceTime(1000);
}
