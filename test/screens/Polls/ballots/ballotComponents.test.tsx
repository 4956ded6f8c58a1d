import { screen } from '@testing-library/react-native';
import type { PollKind } from '../../../../src/api/schema';
import { buildPoll, buildPollOfKind, buildPollOptions } from '../../../builders/polls';
import { pressControl, typeText, waitForTapGuard } from '../../../support/renderApp';
import { getSubmitButton, moveSlider, renderPoll, submitBallot } from '../renderPoll';

it.each<PollKind>([
  'single_choice',
  'yes_no',
  'yes_no_abstain',
  'multiple_choice',
  'approval',
  'ranked',
  'scoring',
  'likert',
  'date',
  'budget',
  'feature_feedback',
  'open_text',
  'numeric_estimate',
])('disables submit on an untouched %s ballot', async (kind) => {
  await renderPoll(buildPollOfKind(kind));
  await waitForTapGuard();

  expect(getSubmitButton()).toBeDisabled();
});

describe('single choice', () => {
  it('sends the option that was selected last', async () => {
    await renderPoll(buildPollOfKind('single_choice'));

    await pressControl('Roof', 'radio');
    await pressControl('Lift', 'radio');

    expect(await submitBallot()).toEqual({ kind: 'single_choice', optionId: 'lift' });
  });

  it('offers the last of 30 options', async () => {
    const labels = Array.from({ length: 30 }, (_, index) => `Flat ${index + 1}`);
    await renderPoll(buildPoll({ options: buildPollOptions(...labels) }));

    await pressControl('Flat 30', 'radio');

    expect(await submitBallot()).toEqual({ kind: 'single_choice', optionId: 'flat 30' });
  });
});

describe('motions', () => {
  it.each([
    ['yes_no', 'Yes', 'yes'],
    ['yes_no', 'No', 'no'],
    ['yes_no_abstain', 'Abstain', 'abstain'],
  ] as const)('sends a %s vote of %s', async (kind, label, choice) => {
    await renderPoll(buildPollOfKind(kind));

    await pressControl(label, 'radio');

    expect(await submitBallot()).toEqual({ kind, choice });
  });

  it('offers no abstention in a yes/no poll', async () => {
    await renderPoll(buildPollOfKind('yes_no'));

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('states the pass threshold', async () => {
    await renderPoll(
      buildPoll({
        config: { kind: 'yes_no', threshold: 'two_thirds', thresholdBase: 'votes_cast' },
      }),
    );

    expect(screen.getByText('Needed: two thirds of yes and no votes')).toBeOnTheScreen();
  });
});

describe('multiple choice and approval', () => {
  it.each(['multiple_choice', 'approval'] as const)(
    'omits a deselected option from the %s answer',
    async (kind) => {
      await renderPoll(buildPollOfKind(kind));

      await pressControl('Roof', 'checkbox');
      await pressControl('Lift', 'checkbox');
      await pressControl('Roof', 'checkbox');

      expect(await submitBallot()).toEqual({ kind, optionIds: ['lift'] });
    },
  );

  it('disables the remaining options at the selection limit', async () => {
    await renderPoll(buildPollOfKind('multiple_choice'));

    await pressControl('Roof', 'checkbox');
    await pressControl('Lift', 'checkbox');
    await waitForTapGuard();

    expect(screen.getByText('2 of 2 chosen')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Boiler' })).toBeDisabled();
  });

  it('unchecks "None of these" when an option is approved', async () => {
    await renderPoll(buildPollOfKind('approval'));
    await pressControl('None of these', 'checkbox');

    await pressControl('Roof', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'None of these' })).not.toBeChecked();
  });

  it('sends an empty approval ballot for "None of these"', async () => {
    await renderPoll(buildPollOfKind('approval'));
    await pressControl('Roof', 'checkbox');

    await pressControl('None of these', 'checkbox');

    expect(await submitBallot()).toEqual({ kind: 'approval', optionIds: [] });
  });
});

describe('ranked', () => {
  it('sends a partial ranking in the order of the taps', async () => {
    await renderPoll(buildPollOfKind('ranked'));

    await pressControl('Lift');
    await pressControl('Roof');

    expect(await submitBallot()).toEqual({ kind: 'ranked', optionIds: ['lift', 'roof'] });
  });

  it.each([
    ['Move Lift up', ['roof', 'lift', 'boiler']],
    ['Move Roof down', ['boiler', 'roof', 'lift']],
    ['Boiler', ['roof', 'lift']],
  ])('updates a full ranking when "%s" is pressed', async (name, optionIds) => {
    await renderPoll(buildPollOfKind('ranked'));
    for (const label of ['Roof', 'Boiler', 'Lift']) await pressControl(label);

    await pressControl(name);

    expect(await submitBallot()).toEqual({ kind: 'ranked', optionIds });
  });
});

describe('scoring', () => {
  it('sends the scores from sliders and buttons', async () => {
    await renderPoll(buildPollOfKind('scoring'));

    await moveSlider('Roof', 4);
    await pressControl('Boiler: 5', 'radio');
    await pressControl('Lift: 0', 'radio');

    expect(await submitBallot()).toEqual({
      kind: 'scoring',
      scores: { roof: 4, boiler: 5, lift: 0 },
    });
  });

  it('does not read an untouched slider as zero', async () => {
    await renderPoll(buildPollOfKind('scoring'));

    await moveSlider('Roof', 4);
    await moveSlider('Boiler', 2);
    await waitForTapGuard();

    expect(screen.getByText('1 option still needs an answer')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it('reads a slider that is released at its minimum as zero', async () => {
    await renderPoll(buildPollOfKind('scoring'));

    await moveSlider('Roof', 0, 'slidingComplete');

    expect(screen.getByRole('radio', { name: 'Roof: 0' })).toBeChecked();
  });
});

describe('likert', () => {
  it('sends the selected level', async () => {
    await renderPoll(buildPollOfKind('likert'));

    await pressControl('Strongly disagree', 'radio');

    expect(await submitBallot()).toEqual({ kind: 'likert', value: 1 });
  });

  it('names the level of the slider', async () => {
    await renderPoll(buildPollOfKind('likert', { question: 'The rent is fair' }));

    await moveSlider('The rent is fair', 4);

    expect(screen.getByText('Agree')).toBeOnTheScreen();
  });
});

describe('date', () => {
  it('sends the availability for an all-day and a timed slot', async () => {
    await renderPoll(buildPollOfKind('date'));

    await pressControl('Mar 10, All day: Maybe', 'radio');
    await pressControl('Mar 11, 7 PM – 8:30 PM: Yes', 'radio');

    expect(await submitBallot()).toEqual({
      kind: 'date',
      availability: { wednesday: 'maybe', thursday: 'yes' },
    });
  });
});

describe('budget', () => {
  it('disables submit when the points differ from the total', async () => {
    await renderPoll(buildPollOfKind('budget'));

    await typeText('Roof', '60');
    await typeText('Boiler', '30');
    await waitForTapGuard();

    expect(screen.getByText('10 left · Points must total 100')).toBeOnTheScreen();
    expect(getSubmitButton()).toBeDisabled();
  });

  it.each([
    ['60', '40 left'],
    ['130', '30 too many'],
  ])('describes %s points as "%s"', async (text, expectedLabel) => {
    await renderPoll(buildPollOfKind('budget'));

    await typeText('Roof', text);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('sends the points from the field, the slider and the steppers', async () => {
    await renderPoll(buildPollOfKind('budget'));

    await typeText('Roof', '58');
    await moveSlider('Slider for Boiler', 37);
    await pressControl('More points for Boiler');
    await pressControl('Fewer points for Lift');

    expect(await submitBallot()).toEqual({
      kind: 'budget',
      points: { roof: 58, boiler: 42, lift: 0 },
    });
  });

  it.each([
    [100, 1],
    [1_000_000, 10_000],
  ])('gives the slider for a total of %d a step of %d', async (total, expectedStep) => {
    await renderPoll(buildPoll({ config: { kind: 'budget', total } }));

    expect(screen.getByLabelText('Slider for Roof')).toHaveProp('step', expectedStep);
  });
});

describe('feature feedback', () => {
  it('sends each vote with its own comment, and omits skipped options', async () => {
    await renderPoll(buildPollOfKind('feature_feedback'));

    await pressControl('Roof: For', 'radio');
    await pressControl('Lift: Against', 'radio');
    await typeText('Lift: Add a comment (optional)', 'Too costly');

    expect(await submitBallot()).toEqual({
      kind: 'feature_feedback',
      feedback: {
        roof: { vote: 'up', comment: '' },
        lift: { vote: 'down', comment: 'Too costly' },
      },
    });
  });

  it('removes a vote on a second tap', async () => {
    await renderPoll(buildPollOfKind('feature_feedback'));
    await pressControl('Roof: For', 'radio');

    await pressControl('Roof: For', 'radio');

    expect(screen.getByRole('radio', { name: 'Roof: For' })).not.toBeChecked();
  });

  it.each(['Roof: For', 'Roof: Against'])(
    'keeps the comment when "%s" is pressed',
    async (name) => {
      await renderPoll(buildPollOfKind('feature_feedback'));
      await pressControl('Roof: For', 'radio');
      await typeText('Roof: Add a comment (optional)', 'It leaks');

      await pressControl(name, 'radio');

      expect(screen.getByDisplayValue('It leaks')).toBeOnTheScreen();
    },
  );
});

it.each([
  ['open_text', 'Your answer', 'The stairs', { text: 'The stairs' }],
  ['numeric_estimate', 'Your estimate', '12,5', { value: 12.5 }],
] as const)('sends a typed %s answer', async (kind, label, text, expectedFields) => {
  await renderPoll(buildPollOfKind(kind));

  await typeText(label, text);

  expect(await submitBallot()).toEqual({ kind, ...expectedFields });
});
