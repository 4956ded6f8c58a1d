import { expect, type Page } from '@playwright/test';
import type { PollKind } from '../../src/api/schema';
import { getField, getHeading, getRadio, getText, pressButton } from '../support/controls';
import { test } from '../support/fixtures';
import { openCommunityTab, signIn } from '../support/navigation';
import { closePoll, startPoll, submitVote } from '../support/steps';

type Scenario = {
  kindName: string;
  /** The editor's text fields, by label. */
  fields: Record<string, string>;
  fillBallot(page: Page): Promise<void>;
  expectedVerdict: string | RegExp;
  expectedDetail: string;
};

const QUESTION_FIELDS = { Question: 'What about the courtyard?' };
const OPTION_FIELDS = { ...QUESTION_FIELDS, 'Option 1': 'Lighting', 'Option 2': 'Garden' };

const SCENARIOS: Record<PollKind, Scenario> = {
  yes_no: {
    kindName: 'Yes / no',
    fields: QUESTION_FIELDS,
    fillBallot: (page) => getRadio(page, 'Yes').click(),
    expectedVerdict: 'Passed',
    expectedDetail: '100%',
  },
  yes_no_abstain: {
    kindName: 'Yes / no / abstain',
    fields: QUESTION_FIELDS,
    fillBallot: (page) => getRadio(page, 'Abstain').click(),
    expectedVerdict: 'Not passed',
    expectedDetail: 'Abstentions count toward turnout, not toward the yes share.',
  },
  single_choice: {
    kindName: 'Single choice',
    fields: OPTION_FIELDS,
    fillBallot: (page) => getRadio(page, 'Garden').click(),
    expectedVerdict: 'Garden',
    expectedDetail: '1 vote · 100%',
  },
  multiple_choice: {
    kindName: 'Multiple choice',
    fields: { ...OPTION_FIELDS, 'Most choices per member': '1' },
    fillBallot: (page) => page.getByRole('checkbox', { name: 'Garden' }).click(),
    expectedVerdict: 'Garden',
    expectedDetail: '1 vote · 100%',
  },
  approval: {
    kindName: 'Approval',
    fields: OPTION_FIELDS,
    async fillBallot(page) {
      await page.getByRole('checkbox', { name: 'Lighting' }).click();
      await page.getByRole('checkbox', { name: 'Garden' }).click();
    },
    expectedVerdict: "It's a tie",
    expectedDetail: 'Lighting · Garden',
  },
  ranked: {
    kindName: 'Ranked',
    fields: OPTION_FIELDS,
    async fillBallot(page) {
      await pressButton(page, 'Lighting');
      await pressButton(page, 'Garden');
      await pressButton(page, 'Move Garden up');
    },
    expectedVerdict: 'Garden',
    expectedDetail: 'Wins in round 1 with 1 of 1 vote',
  },
  scoring: {
    kindName: 'Scoring',
    fields: OPTION_FIELDS,
    async fillBallot(page) {
      await getRadio(page, 'Lighting: 0').click();
      await getRadio(page, 'Garden: 4').click();
    },
    expectedVerdict: 'Garden',
    expectedDetail: '4 out of 5',
  },
  likert: {
    kindName: 'Agree / disagree',
    fields: { Statement: 'The courtyard feels safe.' },
    fillBallot: (page) => getRadio(page, 'Strongly agree').click(),
    expectedVerdict: '100% agree',
    expectedDetail: '0% disagree',
  },
  date: {
    kindName: 'Date poll',
    fields: QUESTION_FIELDS,
    async fillBallot(page) {
      await getRadio(page, /: No$/).first().click();
      await getRadio(page, /: Maybe$/)
        .last()
        .click();
    },
    expectedVerdict: /\d, 7\sPM – 8:30\sPM$/,
    expectedDetail: 'Yes 0 · Maybe 1 · No 0',
  },
  budget: {
    kindName: 'Budget',
    fields: { ...OPTION_FIELDS, 'Points per member': '50' },
    async fillBallot(page) {
      await getField(page, 'Lighting').fill('10');
      await getField(page, 'Garden').fill('40');
    },
    expectedVerdict: 'Garden',
    expectedDetail: '40 points · 80%',
  },
  feature_feedback: {
    kindName: 'Feedback',
    fields: OPTION_FIELDS,
    async fillBallot(page) {
      await getRadio(page, 'Garden: For').click();
      await getField(page, /Add a comment/).fill('With tomatoes, please.');
      await getRadio(page, 'Lighting: Against').click();
    },
    expectedVerdict: 'Garden',
    expectedDetail: '1 comment',
  },
  open_text: {
    kindName: 'Open text',
    fields: QUESTION_FIELDS,
    fillBallot: (page) => getField(page, 'Your answer').fill('More benches.'),
    expectedVerdict: '1 answer',
    expectedDetail: 'More benches.',
  },
  numeric_estimate: {
    kindName: 'Estimate',
    fields: { ...QUESTION_FIELDS, 'Unit (optional)': 'hours' },
    fillBallot: (page) => getField(page, 'Your estimate').fill('12,5'),
    expectedVerdict: '12.5 hours',
    expectedDetail: 'Median of answers from 12.5 to 12.5',
  },
};

for (const [kind, scenario] of Object.entries(SCENARIOS)) {
  test(`a poll of kind ${kind} goes from the editor to its result`, async ({
    page,
    organizer,
    community,
  }) => {
    await signIn(page, organizer);
    await openCommunityTab(page, 'Polls', community.name);

    await startPoll(page, scenario.kindName);
    for (const [label, value] of Object.entries(scenario.fields)) {
      await getField(page, label).fill(value);
    }
    await pressButton(page, 'Next');
    await pressButton(page, 'Publish');
    await scenario.fillBallot(page);
    await submitVote(page);
    await closePoll(page);

    await expect(getHeading(page, scenario.expectedVerdict)).toBeVisible();
    await expect(getText(page, scenario.expectedDetail).first()).toBeVisible();
    await expect(getText(page, '1 of 1 voted')).toBeVisible();
  });
}
