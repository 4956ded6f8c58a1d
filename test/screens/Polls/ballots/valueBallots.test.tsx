import { screen } from '@testing-library/react-native';
import { buildPoll, buildPollOfKind } from '../../../builders/polls';
import { pressControl, typeText, waitForTapGuard } from '../../../support/renderApp';
import { getSubmitButton, moveSlider, renderPoll, submitBallot } from '../renderPoll';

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

it.each([
  ['open_text', 'Your answer', 'The stairs', { text: 'The stairs' }],
  ['numeric_estimate', 'Your estimate', '12,5', { value: 12.5 }],
] as const)('sends a typed %s answer', async (kind, label, text, expectedFields) => {
  await renderPoll(buildPollOfKind(kind));

  await typeText(label, text);

  expect(await submitBallot()).toEqual({ kind, ...expectedFields });
});
