import { screen } from '@testing-library/react-native';
import { buildPost } from '../../builders/discussions';
import { listRequestBodies, server } from '../../support/fakeServer';
import { pressSheetButton } from '../../support/openSheet';
import { pressControl, setOnline, typeText } from '../../support/renderApp';
import { POSTS_URL, renderThread, sendReply, serveThread } from './renderThread';

const POST_URL = /^\/posts\//;

beforeEach(async () => {
  serveThread([]);
  await renderThread();
  await setOnline(false);
  await sendReply('I caled the landlord.');
});

describe('editing a waiting reply', () => {
  beforeEach(async () => {
    server.onPatch(POST_URL).reply(200, buildPost());
    await pressControl('Edit');
    await typeText('Write a reply', 'I called the landlord.');
    await pressControl('Save');
    await setOnline(true);
  });

  it('sends only the new text', () => {
    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([
      { body: 'I called the landlord.' },
    ]);
  });

  it('also corrects the copy that an earlier attempt may have stored', () => {
    expect(server.history.patch.map(({ data }) => JSON.parse(data).body)).toEqual([
      'I called the landlord.',
    ]);
  });
});

describe('discarding a waiting reply', () => {
  beforeEach(async () => {
    server.onDelete(POST_URL).reply(404, { code: 'not_found' });
    await pressControl('Discard');
    await pressSheetButton('Discard');
    await setOnline(true);
  });

  it('neither sends nor shows it', () => {
    expect(listRequestBodies('post', POSTS_URL)).toEqual([]);
    expect(screen.queryByText('I caled the landlord.')).not.toBeOnTheScreen();
  });

  it('deletes the copy that an earlier attempt may have stored', () => {
    expect(server.history.delete).toHaveLength(1);
  });
});
