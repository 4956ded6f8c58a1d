import { expect, type Page } from '@playwright/test';
import { getButton, getHeading, getText, pressButton } from '../support/controls';
import { createPost, createThread } from '../support/factories';
import { test } from '../support/fixtures';
import { openItem, openItemAs } from '../support/navigation';

/** Each stays below the limit of posts per minute. */
const AUTHOR_NAMES = ['Amal', 'Ben', 'Carla', 'Dmitri', 'Eve'];
const POSTS_PER_AUTHOR = 100;

/** Scrolls down half a screen per frame, until the post with `text` is the last one on screen. */
async function scrollDownToPost(page: Page, text: string) {
  await page.waitForFunction(
    (postText) => {
      const getTop = (post: Element) => post.getBoundingClientRect().top;
      const nearbyPosts = Array.from(document.querySelectorAll('[role="article"]'))
        .filter((post) => getTop(post) < innerHeight * 1.2)
        .sort((first, second) => getTop(first) - getTop(second));
      const target = nearbyPosts.find(({ textContent }) => textContent.includes(postText));
      (target ?? nearbyPosts.at(-1))?.scrollIntoView({ block: 'end' });
      return target !== undefined;
    },
    text,
    { timeout: 120_000 },
  );
}

test('a thread of 500 posts keeps the reading position', async ({
  page,
  organizer,
  community,
  member,
  addMember,
}) => {
  test.slow();
  const thread = await createThread(organizer, community);
  const postIds = [thread.id];
  for (const name of AUTHOR_NAMES) {
    const author = await addMember(name);
    for (let index = 0; index < POSTS_PER_AUTHOR; index += 1) {
      postIds.push((await createPost(author, thread, { body: `Post ${postIds.length}.` })).id);
    }
  }

  await test.step('reading 300 leaves 200 new', async () => {
    await openItemAs(page, member, 'Discussions', thread.title);
    await expect(getButton(page, 'Go to end')).toBeVisible();
    await scrollDownToPost(page, 'Post 300.');
    await pressButton(page, 'Back');

    await expect(getText(page, '200 new')).toBeVisible();
  });

  await test.step('it reopens at a divider above post 301', async () => {
    await openItem(page, thread.title);

    await expect(getHeading(page, 'New')).toBeInViewport();
    await expect(getText(page, 'Post 301.')).toBeInViewport();
  });

  await test.step('"Go to end" shows the last post', async () => {
    await pressButton(page, 'Go to end');

    await expect(getText(page, 'Post 500.')).toBeInViewport();
    await pressButton(page, 'Back');
  });

  await member.api.put(`/threads/${thread.id}/read-marker`, { postIds });
  for (const number of [20, 250, 480]) {
    await createPost(organizer, thread, { body: `Reply to ${number}`, parentId: postIds[number] });
  }

  await test.step('scattered replies stay new through Back', async () => {
    await openItem(page, thread.title);
    await expect(getText(page, 'Reply to 20')).toBeInViewport();
    await pressButton(page, 'Back');
    await expect(getText(page, '2 new')).toBeVisible();
    await openItem(page, thread.title);

    await expect(getText(page, 'Reply to 250')).toBeInViewport();
  });

  await test.step('"Next new" keeps its target when another member posts', async () => {
    await createPost(organizer, thread, { body: 'Meanwhile', parentId: postIds[251] });
    await expect(getText(page, 'Meanwhile')).toBeInViewport();
    await pressButton(page, 'Next new');

    await expect(getText(page, 'Reply to 480')).toBeInViewport();
    await expect(getButton(page, 'Next new')).toBeHidden();
  });
});
