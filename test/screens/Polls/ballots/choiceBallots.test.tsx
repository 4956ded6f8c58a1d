import { screen } from '@testing-library/react-native';
import { buildPoll, buildPollOfKind, buildPollOptions } from '../../../builders/polls';
import { pressControl, typeText, waitForTapGuard } from '../../../support/renderApp';
import { renderPoll, submitBallot } from '../renderPoll';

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

describe('date', () => {
  it('sends the availability for an all-day and a timed slot', async () => {
    await renderPoll(buildPollOfKind('date'));

    await pressControl('Mar 10: Maybe', 'radio');
    await pressControl('Mar 11, 7 PM – 8:30 PM: Yes', 'radio');

    expect(await submitBallot()).toEqual({
      kind: 'date',
      availability: { wednesday: 'maybe', thursday: 'yes' },
    });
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
