import { screen } from '@testing-library/react-native';
import type { RecordedAttendee } from '../../../src/api/schema';
import { buildPage } from '../../builders/common';
import { buildMeeting, buildParticipant } from '../../builders/meetings';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';
import { serveMeeting } from './serveMeeting';

const HOLDER = { displayName: 'Tom Becker', nameTag: 'BDGH', household: null };

function renderSignedProxy() {
  const giver = buildParticipant({ voterId: 'ruth', displayName: 'Ruth Weiss', household: '4C' });
  server.onGet('/meetings/annual/attendance/ruth').reply(200, giver);
  server.onGet('/meetings/annual/attendance').reply(200, buildPage([buildParticipant()]));
  return renderScreen('SignedProxy', { meetingId: 'annual', voterId: 'ruth' });
}

it("shows a giver their holder's name tag", async () => {
  const participation = buildParticipant({ proxy: { holder: HOLDER, status: 'accepted' } });
  serveMeeting(buildMeeting({ participation }));

  await renderScreen('Meeting', { meetingId: 'annual' });

  expect(screen.getByText('Proxy given to Tom Becker #BDGH')).toBeOnTheScreen();
});

it("shows the holder's name tag in the attendance of the minutes", async () => {
  const giver: RecordedAttendee = {
    id: 'ruth',
    displayName: 'Ruth Weiss',
    household: null,
    role: 'represented',
    holder: HOLDER,
  };
  server.onGet('/meetings/annual/minutes/attendees').reply(200, buildPage([giver]));

  await renderScreen('MinutesAttendees', { meetingId: 'annual' });

  expect(await screen.findByText('Proxy given to Tom Becker #BDGH')).toBeOnTheScreen();
});

it('names the giver of a signed form', async () => {
  await renderSignedProxy();

  expect(screen.getByText('Who votes on behalf of Ruth Weiss (4C)?')).toBeOnTheScreen();
});

it('records the holder that a signed form names', async () => {
  const url = '/meetings/annual/proxies/ruth';
  server.onPut(url).reply(204, '');
  await renderSignedProxy();

  await pressControl(/Ana García/);

  expect(listRequestBodies('put', url)).toEqual([{ holderId: 'ana' }]);
});
