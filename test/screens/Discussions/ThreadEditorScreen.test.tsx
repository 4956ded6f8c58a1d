import { screen } from '@testing-library/react-native';
import { buildPage } from '../../builders/common';
import { buildThread } from '../../builders/discussions';
import { foregroundApp } from '../../support/device';
import { listRequestBodies, server } from '../../support/fakeServer';
import {
  pressControl,
  renderScreen,
  setOnline,
  typeText,
  waitForTapGuard,
} from '../../support/renderApp';
import { renderCommunityTab } from '../../support/renderCommunityTab';

it('tells a muted member when they can start a discussion again', async () => {
  const mute = { actionId: 'mute', until: '2027-01-15T23:00:00Z' };
  server.onGet('/communities/elm/mute').reply(200, mute);

  await renderScreen('ThreadEditor', { communityId: 'elm' });
  await waitForTapGuard();

  expect(screen.getByText('You are muted until Jan 15, 6:00 PM')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start discussion' })).toBeDisabled();
});

it('tells a removed member that they can no longer post', async () => {
  await renderScreen('ThreadEditor', { communityId: 'elm' });
  server.onGet('/communities').reply(200, buildPage([]));

  await foregroundApp();

  expect(screen.getByText('You can no longer post in the community you chose.')).toBeOnTheScreen();
});

it('ignores a mute that has ended', async () => {
  const mute = { actionId: 'mute', until: '2027-01-08T14:00:00Z' };
  server.onGet('/communities/elm/mute').reply(200, mute);

  await renderScreen('ThreadEditor', { communityId: 'elm' });
  await waitForTapGuard();

  expect(screen.getByRole('button', { name: 'Start discussion' })).toBeEnabled();
});

describe('a discussion started offline', () => {
  const THREADS_URL = '/communities/elm/threads';

  beforeEach(async () => {
    server.onGet(THREADS_URL).reply(200, buildPage([]));
    server.onPost(THREADS_URL).reply(201, buildThread());
    await renderCommunityTab('Discussions');
    await setOnline(false);
    await pressControl('New discussion');
    await typeText('Title', 'Broken boiler');
    await typeText('Message', 'Who else has no heat?');
    await pressControl('Start discussion');
  });

  it('waits at the top of the list', () => {
    expect(screen.getByText('Broken boiler')).toBeOnTheScreen();
    expect(listRequestBodies('post', THREADS_URL)).toEqual([]);
  });

  it('is sent once when the connection returns', async () => {
    await setOnline(true);

    expect(listRequestBodies('post', THREADS_URL)).toMatchObject([
      { id: expect.any(String), title: 'Broken boiler', body: 'Who else has no heat?' },
    ]);
  });

  it('keeps its text when the server refuses it', async () => {
    server.onPost(THREADS_URL).reply(403, { code: 'muted' });

    await setOnline(true);

    expect(screen.getByText(/^Not sent: You are muted/)).toBeOnTheScreen();
    expect(screen.getByText('Who else has no heat?')).toBeOnTheScreen();
  });
});
