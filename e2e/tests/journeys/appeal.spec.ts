import { expect } from '@playwright/test';
import { getField, getRadio, getTab, getText, pressButton } from '../../support/controls';
import { test } from '../../support/fixtures';
import { openCommunityTab, openItem, openItemAs, signIn } from '../../support/navigation';
import { reportPost } from '../../support/steps';

test('a reported post is hidden, appealed and restored', async ({
  page,
  secondPage,
  thirdPage,
  organizer,
  community,
  member,
  addMember,
}) => {
  const author = await addMember('Sam Stone');

  await test.step('the author starts a discussion', async () => {
    await signIn(page, author);
    await openCommunityTab(page, 'Discussions', community.name);
    await pressButton(page, 'New discussion');
    await getField(page, 'Title').fill('Call the landlord');
    await getField(page, 'Message').fill('His number is 555-0100.');
    await pressButton(page, 'Start discussion');
  });

  await test.step('a member reports it', async () => {
    await openItemAs(secondPage, member, 'Discussions', 'Call the landlord');
    await reportPost(secondPage, 'Private info');
  });

  await test.step('the organizer hides it', async () => {
    await signIn(thirdPage, organizer);
    await getTab(thirdPage, 'Inbox').click();
    await openItem(thirdPage, 'A report needs review');
    await pressButton(thirdPage, 'Hide');
    await expect(getText(secondPage, 'His number is 555-0100.')).toBeHidden();
  });

  await test.step('the author appeals', async () => {
    await pressButton(page, 'See the decision or appeal');
    await pressButton(page, 'Appeal this decision');
    await getField(page, 'Why should it be undone?').fill('That is the public office number.');
    await pressButton(page, 'Send appeal');
    await expect(getText(page, 'Appeal waiting for a decision')).toBeVisible();
  });

  await test.step('the organizer accepts the appeal', async () => {
    await getRadio(thirdPage, /^Appeals/).click();
    await expect(getText(thirdPage, 'That is the public office number.')).toBeVisible();
    await pressButton(thirdPage, 'Restore');
    await expect(getText(page, 'Appeal accepted. The decision was undone.')).toBeVisible();
    await expect(getText(secondPage, 'His number is 555-0100.')).toBeVisible();
  });
});
