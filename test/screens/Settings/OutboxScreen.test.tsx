import { screen } from '@testing-library/react-native';
import type { QueuedRsvp } from '../../../src/reducers/outbox';
import { buildQueuedPost } from '../../builders/discussions';
import { server } from '../../support/fakeServer';
import { pressControl, renderScreen } from '../../support/renderApp';

const REFUSED_POST = buildQueuedPost({ subjectTitle: 'Broken boiler', failureCode: 'muted' });
const REFUSED_RSVP: QueuedRsvp = {
  kind: 'rsvp',
  id: 'rsvp',
  eventId: 'meeting',
  subjectTitle: 'General meeting',
  answer: 'going',
  failureCode: 'event_full',
};
const outbox = [REFUSED_POST, REFUSED_RSVP];

it('says on Home how many items were refused', async () => {
  await renderScreen('Tabs', undefined, { outbox });

  expect(screen.getByText('2 messages or RSVPs were not sent.')).toBeOnTheScreen();
});

it.each([
  [/Broken boiler/, { name: 'Thread', params: { threadId: 'boiler' } }],
  [/General meeting/, { name: 'Event', params: { eventId: 'meeting' } }],
])('leads from Home to %s, which a refused item answers', async (title, expectedRoute) => {
  const { navigation } = await renderScreen('Tabs', undefined, { outbox });
  await pressControl('Review');

  await pressControl(title);

  expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
});

it("keeps a former member's text without the thread's title", async () => {
  server.onPost('/threads/boiler/posts').reply(404, { code: 'not_found' });

  await renderScreen('Outbox', undefined, {
    outbox: [buildQueuedPost({ subjectTitle: 'Broken boiler' })],
  });

  expect(screen.getByText('I called the landlord.')).toBeOnTheScreen();
  expect(screen.queryByText('Broken boiler')).not.toBeOnTheScreen();
});
