import { expect } from '@playwright/test';
import { getTab, getText, pressButton } from '../support/controls';
import { createPoll, createPost, createThread } from '../support/factories';
import { test } from '../support/fixtures';
import { openItem, signIn } from '../support/navigation';
import { startDrag } from '../support/steps';

test('earlier replies load above the reply that an alert opened', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const thread = await createThread(member, community);
  for (let number = 1; number <= 70; number += 1) {
    await createPost(member, thread, { body: `Reply ${number}`, parentId: thread.id });
  }
  await createPost(organizer, thread, { body: 'It is repaired.', parentId: thread.id });
  await signIn(page, member);
  await getTab(page, 'Inbox').click();
  // Posts are marked as read only once the list has finished scrolling to the reply.
  const readMarkerRequest = page.waitForRequest(/\/read-marker$/);
  await openItem(page, 'Reply from Olga Ortiz');
  await readMarkerRequest;
  await expect(getText(page, 'It is repaired.')).toBeInViewport();

  await pressButton(page, 'Show earlier replies');

  await expect(getText(page, 'Reply 50')).toBeVisible();
  await expect(getText(page, 'Reply 51')).toBeInViewport();
});

test('a ranked option dragged to the edge scrolls the ballot', async ({
  page,
  organizer,
  community,
}) => {
  const options = [...'ABCDEFGHIJKLMNOP'].map((letter) => ({ label: `Plan ${letter}` }));
  const poll = await createPoll(organizer, community, {
    config: { kind: 'ranked', seatCount: 1 },
    options,
  });
  await signIn(page, organizer);
  await openItem(page, poll.question);
  for (const { label } of options) await pressButton(page, label);
  await startDrag(page, 'Plan A');
  await expect(getText(page, 'Plan P')).not.toBeInViewport();

  await page.mouse.move(350, 740, { steps: 20 });

  await expect(getText(page, 'Plan P')).toBeInViewport();
});
