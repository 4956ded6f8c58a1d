import { buildAnswer, convertToDraft, formatAnswer } from '../../../../src/screens/Polls/answers';
import type { Answer, BallotDraft } from '../../../../src/screens/Polls/ballots/ballotDraft';
import { buildPoll, buildPollOfKind } from '../../../builders/polls';

const ANSWERS: [Answer, string][] = [
  [{ kind: 'single_choice', optionId: 'roof' }, 'Roof'],
  [{ kind: 'yes_no', choice: 'no' }, 'No'],
  [{ kind: 'yes_no_abstain', choice: 'abstain' }, 'Abstain'],
  [{ kind: 'multiple_choice', optionIds: ['roof', 'lift'] }, 'Roof · Lift'],
  [{ kind: 'approval', optionIds: [] }, 'None of the options'],
  [{ kind: 'ranked', optionIds: ['lift', 'roof'] }, '1 · Lift\n2 · Roof'],
  [{ kind: 'scoring', scores: { lift: 0, boiler: 3, roof: 5 } }, 'Roof · 5\nBoiler · 3\nLift · 0'],
  [{ kind: 'likert', value: 5 }, 'Strongly agree'],
  [
    { kind: 'date', availability: { wednesday: 'yes', thursday: 'no' } },
    'Mar\u00a010 · Yes\nMar\u00a011, 7\u00a0PM – 8:30\u00a0PM · No',
  ],
  [
    { kind: 'budget', points: { roof: 70, boiler: 30, lift: 0 } },
    'Roof · 70\nBoiler · 30\nLift · 0',
  ],
  [{ kind: 'feature_feedback', feedback: { lift: { vote: 'up', comment: 'Soon' } } }, 'Lift · For'],
  [{ kind: 'open_text', text: 'The stairs' }, 'The stairs'],
  [{ kind: 'numeric_estimate', value: 1.234 }, '1.234 EUR'],
  [{ kind: 'numeric_estimate', value: 0 }, '0 EUR'],
];

function buildDraft(fields: Partial<BallotDraft>): BallotDraft {
  return { ...convertToDraft(null), ...fields };
}

it.each(ANSWERS)('formats %j as %j', (answer, expectedText) => {
  expect(formatAnswer(buildPollOfKind(answer.kind), answer)).toBe(expectedText);
});

it.each(ANSWERS.map(([answer]) => answer))('round-trips %j through a draft', (answer) => {
  expect(buildAnswer(buildPollOfKind(answer.kind), convertToDraft(answer))).toEqual({ answer });
});

describe('numeric estimate', () => {
  const poll = buildPollOfKind('numeric_estimate');

  it.each([
    ['12.5', 12.5],
    ['12,5', 12.5],
    ['١٢٫٥', 12.5],
    [' 1 500 ', 1500],
    ['1.234,5', 1234.5],
    ['5000', 5000],
  ])('parses %j as %d', (text, value) => {
    expect(buildAnswer(poll, buildDraft({ text }))).toEqual({
      answer: { kind: 'numeric_estimate', value },
    });
  });

  it.each([
    ['twelve', 'Enter a number'],
    ['Infinity', 'Enter a number'],
    ['1,500', expect.stringContaining('This could be thousands or a decimal')],
    ['-1', 'At least 0'],
    ['5000.5', 'At most 5,000'],
  ])('rejects %j', (text, errorMessage) => {
    expect(buildAnswer(poll, buildDraft({ text }))).toEqual({ errorMessage });
  });

  it('applies the API limit when the poll has no range', () => {
    const unboundedPoll = buildPoll({ config: { kind: 'numeric_estimate', unit: '' } });

    expect(buildAnswer(unboundedPoll, buildDraft({ text: '1000000000001' }))).toEqual({
      errorMessage: 'At most 1,000,000,000,000',
    });
  });
});

describe('budget', () => {
  const poll = buildPollOfKind('budget');

  it('parses Arabic digits, padded numbers and empty fields', () => {
    const draft = buildDraft({ pointTexts: { roof: '٦٠', boiler: ' 040 ', lift: '' } });

    expect(buildAnswer(poll, draft)).toEqual({
      answer: { kind: 'budget', points: { roof: 60, boiler: 40, lift: 0 } },
    });
  });

  it.each(['0,5', '-10', 'ten'])('rejects %j even if the other points total 100', (text) => {
    const draft = buildDraft({ pointTexts: { roof: '100', boiler: text } });

    expect(buildAnswer(poll, draft)).toEqual({ errorMessage: 'Enter a whole number' });
  });
});

it('rejects a date ballot with an unanswered slot', () => {
  const draft = buildDraft({ availability: { wednesday: 'yes' } });

  expect(buildAnswer(buildPollOfKind('date'), draft)).toEqual({
    errorMessage: '1 option still needs an answer',
  });
});

it('builds no open-text answer from whitespace', () => {
  expect(buildAnswer(buildPollOfKind('open_text'), buildDraft({ text: ' \n' }))).toEqual({});
});

it('rejects an open-text answer above 2,000 characters', () => {
  const draft = buildDraft({ text: 'a'.repeat(2001) });

  expect(buildAnswer(buildPollOfKind('open_text'), draft)).toEqual({
    errorMessage: 'Too long by 1 character',
  });
});

it('rejects a feedback comment above 500 characters', () => {
  const draft = buildDraft({ feedback: { roof: { vote: 'up', comment: 'a'.repeat(502) } } });

  expect(buildAnswer(buildPollOfKind('feature_feedback'), draft)).toEqual({
    errorMessage: 'Too long by 2 characters',
  });
});
