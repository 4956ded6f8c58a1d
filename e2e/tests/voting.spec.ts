import { expect } from '@playwright/test';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  pressButton,
} from '../support/controls';
import { castBallot, createPoll } from '../support/factories';
import { test } from '../support/fixtures';
import { openItemAs } from '../support/navigation';
import { closePoll, startDrag, submitVote } from '../support/steps';

test('acceptance 4: B wins a ranked poll in round 2 with 3 of 4 votes', async ({
  page,
  organizer,
  community,
  addMember,
}) => {
  const ballots = [
    { voter: organizer, ranking: ['A', 'B', 'C'] },
    { voter: await addMember('Ben Baker'), ranking: ['B', 'A', 'C'] },
    { voter: await addMember('Cora Chen'), ranking: ['C', 'B', 'A'] },
    { voter: await addMember('Dev Desai'), ranking: ['B', 'C', 'A'] },
  ];
  const poll = await createPoll(organizer, community, {
    config: { kind: 'ranked', seatCount: 1 },
    options: [{ label: 'A' }, { label: 'B' }, { label: 'C' }],
  });
  const getOptionId = (label: string) =>
    poll.options.find((option) => option.label === label)?.id ?? '';
  for (const { voter, ranking } of ballots) {
    await castBallot(voter, poll, { kind: 'ranked', optionIds: ranking.map(getOptionId) });
  }
  await openItemAs(page, organizer, 'Polls', poll.question);

  await closePoll(page);

  await expect(getHeading(page, 'B')).toBeVisible();
  await expect(getText(page, 'Wins in round 2 with 3 of 4 votes')).toBeVisible();
  await expect(getText(page, /“[AC]” went out by lot/)).toBeVisible();
  const winnerRow = page
    .getByRole('table', { name: 'Round by round' })
    .getByRole('row', { name: /^B\b/ });
  await expect(winnerRow.getByRole('cell')).toHaveText(['2', '3']);
});

test('acceptance 5: a budget ballot of 60 + 30 points cannot be submitted', async ({
  page,
  organizer,
  community,
  member,
}) => {
  const poll = await createPoll(organizer, community, {
    config: { kind: 'budget', total: 100 },
    options: [{ label: 'Lighting' }, { label: 'Garden' }],
  });
  await openItemAs(page, member, 'Polls', poll.question);

  await getField(page, 'Lighting').fill('60');
  await getField(page, 'Garden').fill('30');

  await expect(getText(page, '90 of 100 points')).toBeVisible();
  await expect(getText(page, '10 left · Points must total 100')).toBeVisible();
  await expect(getButton(page, 'Submit vote')).toBeDisabled();
});

test('acceptance 6: a changed vote counts once', async ({ page, organizer, community, member }) => {
  const poll = await createPoll(organizer, community, {
    config: { kind: 'single_choice' },
    options: [{ label: 'Lighting' }, { label: 'Garden' }],
  });
  await openItemAs(page, member, 'Polls', poll.question);
  await getRadio(page, 'Lighting').click();
  await submitVote(page);

  await pressButton(page, 'Change my vote');
  await getRadio(page, 'Garden').click();
  await submitVote(page);

  await expect(getText(page, '1 of 2 voted')).toBeVisible();
  await pressButton(page, 'Who voted for what');
  await expect(getText(page, 'Mia Moreau')).toHaveCount(1);
  await expect(getText(page, /Lighting|Garden/)).toHaveText(['Garden']);
});

test('a dragged option changes the ranking', async ({ page, organizer, community }) => {
  const poll = await createPoll(organizer, community, {
    config: { kind: 'ranked', seatCount: 1 },
    options: [{ label: 'Roof' }, { label: 'Boiler' }],
  });
  await openItemAs(page, organizer, 'Polls', poll.question);
  await pressButton(page, 'Roof');
  await pressButton(page, 'Boiler');
  const firstRow = await getButton(page, 'Move Roof down').boundingBox();

  await startDrag(page, 'Boiler');
  await page.mouse.move(350, firstRow?.y ?? 0, { steps: 20 });
  await page.mouse.up();

  await expect(getButton(page, 'Move Boiler up')).toBeDisabled();
});
