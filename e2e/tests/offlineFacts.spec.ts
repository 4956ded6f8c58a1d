import { expect } from '@playwright/test';
import dayjs from 'dayjs';
import { getButton, getRadio, getText, pressButton, selectMenuAction } from '../support/controls';
import { createEvent, createPoll } from '../support/factories';
import { test } from '../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../support/navigation';
import { disconnectNetwork, waitUntilStored } from '../support/offline';
import { setDateTime } from '../support/steps';

test('the offline month view drops an event that this phone moved to another month', async ({
  page,
  organizer,
  community,
}) => {
  const event = await createEvent(organizer, community, { startsAt: dayjs().toISOString() });
  await signIn(page, organizer);
  await openCommunityTab(page, 'Calendar');
  await expect(getText(page, event.title)).toBeVisible();
  await getRadio(page, 'List').click();
  await openItem(page, event.title);
  await selectMenuAction(page, /^Edit/);
  await setDateTime(page, /^Starts/, dayjs().add(2, 'month').format('YYYY-MM-DDTHH:mm'));
  await pressButton(page, /^Save/);
  await expect(getButton(page, /^Save/)).toBeHidden();
  await pressButton(page, 'Back');
  await disconnectNetwork(page);

  await getRadio(page, 'Month').click();

  await expect(getText(page, 'Nothing is planned on this day.')).toBeVisible();
  await expect(getText(page, event.title)).toBeHidden();
});

test('offline, Home drops a poll whose closing time has passed', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const poll = await createPoll(organizer, community);
  await signIn(page, member);
  await waitUntilStored(page, poll.question);
  await disconnectNetwork(page);

  await page.clock.setSystemTime(dayjs().add(5, 'day').toDate());
  await page.goto('/');

  await expect(getText(page, "You're all caught up")).toBeVisible();
});
