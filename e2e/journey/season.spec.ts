import { expect, type Page } from '@playwright/test';
import {
  getButton,
  getField,
  getRadio,
  getTab,
  getText,
  pressButton,
  pressSheetButton,
  selectMenuAction,
} from '../support/controls';
import { test } from '../support/fixtures';
import { openCommunityTab, signIn } from '../support/navigation';
import { disconnectNetwork, reconnectNetwork } from '../support/offline';
import { setDateTime } from '../support/steps';

function getOccurrences(page: Page) {
  return getButton(page, /Training/);
}

async function openEventList(page: Page, user: { email: string }) {
  await signIn(page, user);
  await openCommunityTab(page, 'Calendar');
  await getRadio(page, 'List').click();
}

test('a club runs a season of weekly training', async ({
  page: coach,
  secondPage: parent,
  organizer,
  member,
}) => {
  test.slow();
  await Promise.all([openEventList(coach, organizer), openEventList(parent, member)]);

  await test.step('the coach plans four Tuesdays across a clock change', async () => {
    await getButton(coach, /^(Create|New) event$/)
      .first()
      .click();
    await getField(coach, 'Title').fill('Training');
    await setDateTime(coach, /^Starts: /, '2099-03-03T19:00');
    await getField(coach, 'RSVP limit (optional)').fill('2');
    await pressButton(coach, 'More options');
    await pressButton(coach, /^Repeat: /);
    await getRadio(coach, 'Every week').click();
    await setDateTime(coach, /^Last date: /, '2099-03-31');
    await expect(getText(coach, '5 dates')).toBeVisible();
    await coach.getByRole('checkbox', { name: 'Mar 17' }).click();
    await getField(coach, 'Guests per member (optional)').fill('1');
    await pressButton(coach, 'Add a sign-up task');
    await getField(coach, 'Task 1').fill('Bring oranges');
    await pressButton(coach, 'Publish');
    await expect(getOccurrences(parent)).toHaveText([/7:00/, /7:00/, /7:00/, /7:00/]);
  });

  await test.step('the first date fills up, and a parent joins the waitlist offline', async () => {
    await pressButton(coach, 'Add a guest');
    await getRadio(coach, 'Going 0').click();
    await getOccurrences(parent).first().click();
    await expect(getText(parent, 'Event is full')).toBeVisible();
    await disconnectNetwork(parent);
    await pressButton(parent, 'Add a guest');
    await pressButton(parent, 'Join waitlist');
    await reconnectNetwork(parent);
    await expect(getText(parent, "You're number 1 on the waitlist")).toBeVisible();
  });

  await test.step('the parent is promoted with their child, and takes the task', async () => {
    await expect(getText(coach, /1 is waiting for a spot/)).toBeVisible();
    await getRadio(coach, 'Not going 0').click();
    await pressSheetButton(coach, 'Give up my spot');
    await expect(getRadio(parent, 'Going 1')).toBeChecked();
    await expect(getText(parent, '1 guest')).toBeVisible();
    await pressButton(parent, 'Sign up');
    await expect(getText(coach, '1 of 1 · Mia Moreau')).toBeVisible();
  });

  await test.step('the coach moves the later dates, and cancels the last two', async () => {
    await Promise.all([pressButton(coach, 'Back'), pressButton(parent, 'Back')]);
    await getOccurrences(coach).nth(1).click();
    await expect(getText(coach, '0 of 1')).toBeVisible();
    await selectMenuAction(coach, 'Edit');
    await getRadio(coach, 'This and following').click();
    await setDateTime(coach, /^Starts: /, '2099-03-10T18:00');
    await pressButton(coach, 'Save');
    await expect(getOccurrences(parent)).toHaveText([/7:00.*Going/, /6:00/, /6:00/, /6:00/]);

    await pressButton(coach, 'Back');
    await getOccurrences(coach).nth(2).click();
    await selectMenuAction(coach, 'Cancel event');
    await pressSheetButton(coach, 'This and following');
    await expect(getOccurrences(parent).filter({ hasText: 'Cancelled' })).toHaveCount(2);
  });

  await test.step('the parent was alerted to the series once, and to the promotion', async () => {
    await pressButton(parent, 'Back');
    await getTab(parent, /Inbox/).click();
    await expect(getOccurrences(parent)).toHaveText([/A spot opened up/, /New event/]);
  });
});
