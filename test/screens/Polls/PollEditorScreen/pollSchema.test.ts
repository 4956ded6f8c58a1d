import type { PollDetail } from '../../../../src/api/schema';
import {
  buildNewPollValues,
  type PollValues,
} from '../../../../src/screens/Polls/editor/pollValues';
import { buildPollContent } from '../../../../src/screens/Polls/PollEditorScreen/buildPollContent';
import { convertToPollValues } from '../../../../src/screens/Polls/PollEditorScreen/convertToPollValues';
import { POLL_SCHEMA } from '../../../../src/screens/Polls/PollEditorScreen/pollSchema';
import { buildPoll, buildPollOfKind } from '../../../builders/polls';

function buildValues(overrides: Partial<PollValues>): PollValues {
  const options = [
    { label: 'Roof', description: '' },
    { label: 'Lift', description: '' },
  ];
  return { ...buildNewPollValues('elm'), question: 'What next?', options, ...overrides };
}

function listErrors(overrides: Partial<PollValues>) {
  const issues = POLL_SCHEMA.safeParse(buildValues(overrides)).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

it.each<[string, Partial<PollValues>]>([
  ['question: Please fill this in', { question: '  ' }],
  ['question: Too long by 1 character', { question: 'a'.repeat(201) }],
  ['description: Too long by 1 character', { description: 'a'.repeat(5001) }],
  ['quorumPercent: Enter a whole number from 1 to 100', { quorumPercent: '33,3' }],
  [
    'closesAt: The poll must close in the future, after it opens.',
    { closesAt: '2027-01-08T14:00:00Z' },
  ],
  ['opensAt: This time has already passed.', { opensLater: true, opensAt: '2027-01-08T12:00:00Z' }],
  ['maxChoices: Enter a whole number from 1 to 2', { kind: 'multiple_choice', maxChoices: '3' }],
  ['budgetTotal: Enter a whole number from 1 to 1,000,000', { kind: 'budget', budgetTotal: '0' }],
  ['unit: Too long by 1 character', { kind: 'numeric_estimate', unit: 'a'.repeat(21) }],
  ['minimum: Enter a number', { kind: 'numeric_estimate', minimum: 'ten' }],
  [
    'maximum: Must be above the lowest answer',
    { kind: 'numeric_estimate', minimum: '5', maximum: '5' },
  ],
  ['maximum: At most 1,000,000,000,000', { kind: 'numeric_estimate', maximum: '9999999999999' }],
])('reports "%s"', (expectedError, overrides) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it.each([
  ['New roof', ' new  ROOF '],
  ['Roof', 'Roof\u200f'],
  ['Caf\u00e9', 'Cafe\u0301'],
])('reports %j and %j as duplicates', (firstLabel, secondLabel) => {
  const options = [
    { label: firstLabel, description: '' },
    { label: secondLabel, description: '' },
  ];

  expect(listErrors({ kind: 'ranked', options })).toEqual([
    'options.1.label: This option is already listed',
  ]);
});

it('ignores invalid fields of other kinds', () => {
  expect(
    listErrors({
      kind: 'yes_no',
      options: [{ label: '', description: '' }],
      budgetTotal: '',
      minimum: 'ten',
    }),
  ).toEqual([]);
});

it.each<[Partial<PollValues>, object]>([
  [{ kind: 'budget', budgetTotal: '10 000' }, { total: 10_000 }],
  [{ kind: 'multiple_choice', maxChoices: '١' }, { max: 1 }],
  [
    { kind: 'numeric_estimate', minimum: '-2,5', maximum: '١٢٫٥' },
    { min: -2.5, max: 12.5 },
  ],
])('parses the typed numbers of %j', (overrides, expectedConfig) => {
  expect(buildPollContent(buildValues(overrides)).config).toMatchObject(expectedConfig);
});

it.each<PollDetail['config']>([
  { kind: 'yes_no_abstain', threshold: 'three_quarters', thresholdBase: 'votes_cast' },
  { kind: 'multiple_choice', max: 3, seatCount: 1 },
  { kind: 'budget', total: 5000 },
  { kind: 'numeric_estimate', unit: 'kg', min: 0, max: 1.125 },
])('round-trips the $kind config through the form values', (config) => {
  expect(buildPollContent(convertToPollValues(buildPoll({ config }))).config).toEqual(config);
});

it.each([
  { label: '', date: '2027-03-14' },
  { label: '', startsAt: '2027-03-12T00:00:00Z', endsAt: '2027-03-12T01:30:00Z' },
])('round-trips the slot %j through the form values', (slot) => {
  const poll = buildPollOfKind('date', { options: [{ id: 'slot', ...slot }] });

  expect(buildPollContent(convertToPollValues(poll)).options).toEqual([slot]);
});
