import { expect } from '@playwright/test';
import type { PollSummary } from '../../../src/api/schema';
import { getField, getHeading, getRadio, getText, pressButton } from '../../support/controls';
import { castBallot } from '../../support/factories';
import { test } from '../../support/fixtures';
import { openCommunityTab, openItem, signIn } from '../../support/navigation';
import { readLocalStorage } from '../../support/offline';
import { closePoll, startPoll, submitVote } from '../../support/steps';

test('a secret motion reaches quorum and passes with exactly two thirds', async ({
  page,
  secondPage,
  organizer,
  community,
  member,
  addMember,
}) => {
  const opponent = await addMember('Ben Baker');
  await addMember('Cora Chen');

  await test.step('the organizer publishes the motion and votes', async () => {
    await signIn(page, organizer);
    await openCommunityTab(page, 'Polls');
    await startPoll(page, 'Yes / no / abstain');
    await getField(page, 'Question').fill('Start a rent strike?');
    await pressButton(page, 'Next');
    await page.getByRole('switch', { name: 'Anonymous vote' }).check();
    await pressButton(page, /^Yes votes needed to pass/);
    await getRadio(page, 'At least two thirds').click();
    await getField(page, 'Quorum (optional)').fill('75');
    await pressButton(page, 'Publish');
    await getRadio(page, 'Yes').click();
    await submitVote(page);
    await expect(getText(page, 'You voted. Results are shown when the poll closes.')).toBeVisible();
  });

  await test.step('two members vote', async () => {
    await signIn(secondPage, member);
    await openItem(secondPage, 'Start a rent strike?');
    await expect(getText(secondPage, /cannot see how you voted/)).toBeVisible();
    await getRadio(secondPage, 'Yes').click();
    await submitVote(secondPage);
    const polls = await opponent.api.get<{ items: [PollSummary] }>(
      `/communities/${community.id}/polls`,
    );
    await castBallot(opponent, polls.items[0], { kind: 'yes_no_abstain', choice: 'no' });
  });

  await test.step('the organizer closes the poll and publishes the outcome', async () => {
    await closePoll(page);
    await pressButton(page, 'Say what happens next');
    await getField(page, 'Message').fill('We withhold rent from the first.');
    await pressButton(page, 'Publish');
  });

  await test.step('the member sees the result, and no answer is shown or stored', async () => {
    await expect(getText(secondPage, 'We withhold rent from the first.')).toBeVisible();
    await expect(getHeading(secondPage, 'Passed')).toBeVisible();
    await expect(getText(secondPage, 'Needed: two thirds of yes and no votes')).toBeVisible();
    await expect(getText(secondPage, '3 of 4 voted')).toBeVisible();
    await expect(getText(secondPage, 'Quorum reached')).toBeVisible();
    await expect(getText(secondPage, /^(Who voted for what|Your vote)$/)).toHaveCount(0);
    expect(await readLocalStorage(secondPage)).not.toContain('"choice":"yes"');
  });
});
