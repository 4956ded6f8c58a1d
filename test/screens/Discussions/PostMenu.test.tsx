import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildManagedCommunity, buildPage } from '../../builders/common';
import { buildPost, buildThread } from '../../builders/discussions';
import { listRequestBodies, server } from '../../support/fakeServer';
import { getSheetQueries, pressSheetButton } from '../../support/openSheet';
import { advanceTime, pressControl, typeText } from '../../support/renderApp';
import { getComposer, MUTED_THREAD, POSTS_URL, renderThread, serveThread } from './renderThread';

const OWN_POST = buildPost({ isOwn: true });

async function openPostMenu(postId = 'reply') {
  act(() => fireGestureHandler(getByGestureTestId(`post-${postId}`)));
  await advanceTime();
}

async function selectPostAction(label: string, postId?: string) {
  await openPostMenu(postId);
  await pressSheetButton(label);
}

it.each([
  ["another member's post", buildPost(), buildThread(), ['Reply', 'Copy text', 'Report']],
  ['an own post', OWN_POST, buildThread(), ['Reply', 'Edit', 'Copy text', 'Delete']],
  ['an own post while muted', OWN_POST, MUTED_THREAD, ['Copy text', 'Delete']],
])('lists the actions for %s on a long press', async (_description, post, thread, expected) => {
  serveThread([post], thread);
  await renderThread();

  await openPostMenu();

  const labels = getSheetQueries().getAllByText(/^(Reply|Edit|Copy text|Report|Hide|Delete)$/);
  expect(labels.map(({ props }) => props.children)).toEqual(expected);
});

it('opens from a button as well', async () => {
  serveThread([]);
  await renderThread();

  await pressControl('Message options');

  expect(screen.getByText('Copy text')).toBeOnTheScreen();
});

describe("on another member's post", () => {
  beforeEach(() => serveThread([buildPost()]));

  it('names the author who is being answered', async () => {
    await renderThread();

    await selectPostAction('Reply');

    expect(screen.getByText('Replying to Dana Reyes')).toBeOnTheScreen();
  });

  it('sends text typed earlier as a reply to the chosen post', async () => {
    await renderThread();
    await typeText('Write a reply', 'Since when?');
    await selectPostAction('Reply');

    await pressControl('Send');

    expect(listRequestBodies('post', POSTS_URL)).toMatchObject([
      { body: 'Since when?', parentId: 'reply' },
    ]);
  });

  it('opens the report form', async () => {
    const { navigation } = await renderThread();

    await selectPostAction('Report');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Report',
      params: { communityId: 'elm', targetType: 'post', targetId: 'reply' },
    });
  });

  it('lets a moderator hide it with a reason', async () => {
    server.onGet('/communities').reply(200, buildPage([buildManagedCommunity()]));
    server.onPost('/moderation-actions').reply(204, '');
    await renderThread();
    await selectPostAction('Hide');
    await pressControl('Abuse', 'radio');

    await pressControl('Hide');

    expect(listRequestBodies('post', '/moderation-actions')).toMatchObject([
      { action: 'hide', targetId: 'reply', reason: 'abuse' },
    ]);
  });
});

describe('on an own post', () => {
  beforeEach(async () => {
    serveThread([OWN_POST]);
    await renderThread();
  });

  it('deletes it after confirming', async () => {
    server.onDelete('/posts/reply').reply(204, '');
    await selectPostAction('Delete');

    await pressControl('Delete');

    expect(listRequestBodies('delete', '/posts/reply')).toHaveLength(1);
  });

  it('loads its text into the composer for editing', async () => {
    await selectPostAction('Edit');

    expect(screen.getByText('Editing your message')).toBeOnTheScreen();
    expect(getComposer()).toHaveDisplayValue('Mine is cold too.');
  });

  describe('during an edit', () => {
    beforeEach(async () => {
      await typeText('Write a reply', 'Unsent reply');
      await selectPostAction('Edit');
      await typeText('Write a reply', 'Mine works again.');
    });

    it('saves the new text', async () => {
      server.onPatch('/posts/reply').reply(200, OWN_POST);

      await pressControl('Save');

      expect(listRequestBodies('patch', '/posts/reply')).toMatchObject([
        { body: 'Mine works again.' },
      ]);
    });

    it('keeps the new text when the save fails', async () => {
      server.onPatch('/posts/reply').reply(500);

      await pressControl('Save');

      expect(getComposer()).toHaveDisplayValue('Mine works again.');
    });

    it('accepts no typing while the edit is being saved', async () => {
      server.onPatch('/posts/reply').reply(() => new Promise(() => {}));

      await pressControl('Save');

      expect(getComposer()).toHaveProp('editable', false);
    });

    it('restores the unsent reply on Cancel', async () => {
      await pressControl('Cancel');

      expect(getComposer()).toHaveDisplayValue('Unsent reply');
    });

    it.each([
      ['Discard draft', 'Replying to Dana Reyes'],
      ['Not now', 'Editing your message'],
    ])('asks before Reply replaces the edit: "%s" leads to "%s"', async (answer, mode) => {
      await selectPostAction('Reply', 'boiler');

      await pressControl(answer);

      expect(screen.getByText(mode)).toBeOnTheScreen();
    });
  });
});
