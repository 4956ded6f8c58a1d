import { expect } from '@playwright/test';
import { getButton, getRadio, getText } from '../support/controls';
import { castBallot, createEvent, createPoll, createThread } from '../support/factories';
import { test } from '../support/fixtures';
import { openItem, openItemAs, signIn } from '../support/navigation';
import { sendReply, submitVote } from '../support/steps';

test('a second user sees a reply without refreshing', async ({
  page,
  secondPage,
  organizer,
  community,
  member,
}) => {
  const thread = await createThread(organizer, community);
  await openItemAs(secondPage, organizer, 'Discussions', thread.title);
  await expect(getButton(secondPage, 'Message options')).toBeVisible();
  await openItemAs(page, member, 'Discussions', thread.title);

  await sendReply(page, 'I will call today.');

  await expect(getText(secondPage, 'I will call today.')).toBeVisible();
});

test('a second user sees a vote count without refreshing', async ({
  page,
  secondPage,
  organizer,
  community,
  member,
}) => {
  const poll = await createPoll(organizer, community);
  await castBallot(organizer, poll, { kind: 'yes_no', choice: 'yes' });
  await openItemAs(secondPage, organizer, 'Polls', poll.question);
  await expect(getText(secondPage, '100%')).toBeVisible();
  await openItemAs(page, member, 'Polls', poll.question);

  await getRadio(page, 'No').click();
  await submitVote(page);

  await expect(getText(secondPage, '2 of 2 voted')).toBeVisible();
  await expect(getText(secondPage, '50%')).toBeVisible();
});

test('a second user sees an RSVP without refreshing', async ({
  page,
  secondPage,
  organizer,
  community,
  member,
}) => {
  const event = await createEvent(organizer, community);
  await signIn(secondPage, organizer);
  await openItem(secondPage, event.title);
  await expect(getRadio(secondPage, 'Going 0')).toBeVisible();
  await signIn(page, member);
  await openItem(page, event.title);

  await getRadio(page, 'Going 0').click();

  await expect(getRadio(secondPage, 'Going 1')).toBeVisible();
});
