import dayjs from 'dayjs';
import type { PassThreshold, PollDetail, PollKind } from '../../../api/schema';
import { buildEveningSpan, type TimeSpan } from '../../../utils/dates';
import { formatDecimalInput } from '../../../utils/numbers';

/** The editor's fields for all kinds, so that changing the kind loses nothing that was typed. */
export type PollValues = {
  communityId: string;
  kind: PollKind;
  question: string;
  description: string;
  options: { label: string }[];
  slots: TimeSpan[];
  hasAllDaySlots: boolean;
  maxChoices: string;
  budgetTotal: string;
  unit: string;
  minimum: string;
  maximum: string;
  threshold: PassThreshold;
  quorumPercent: string;
  anonymous: boolean;
  liveResults: boolean;
  opensLater: boolean;
  opensAt: string;
  closesAt: string;
};

const KINDS_WITHOUT_LABELS: PollKind[] = [
  'yes_no',
  'yes_no_abstain',
  'likert',
  'open_text',
  'numeric_estimate',
  'date',
];

export function hasOptionLabels(kind: PollKind): boolean {
  return !KINDS_WITHOUT_LABELS.includes(kind);
}

export function buildNewPollValues(communityId: string): PollValues {
  const nextHour = dayjs().add(1, 'hour').startOf('hour');
  return {
    communityId,
    kind: 'yes_no',
    question: '',
    description: '',
    options: [{ label: '' }, { label: '' }],
    slots: [buildEveningSpan(nextHour.add(7, 'day')), buildEveningSpan(nextHour.add(8, 'day'))],
    hasAllDaySlots: false,
    maxChoices: '2',
    budgetTotal: '100',
    unit: '',
    minimum: '',
    maximum: '',
    threshold: 'majority',
    quorumPercent: '',
    anonymous: false,
    liveResults: true,
    opensLater: false,
    opensAt: nextHour.add(1, 'day').toISOString(),
    closesAt: nextHour.add(3, 'day').toISOString(),
  };
}

function readConfig(config: PollDetail['config']): Partial<PollValues> {
  switch (config.kind) {
    case 'yes_no':
    case 'yes_no_abstain':
      return { threshold: config.threshold };
    case 'multiple_choice':
      return { maxChoices: String(config.max) };
    case 'budget':
      return { budgetTotal: String(config.total) };
    case 'numeric_estimate':
      return {
        unit: config.unit,
        minimum: formatDecimalInput(config.min),
        maximum: formatDecimalInput(config.max),
      };
    default:
      return {};
  }
}

function readOptions({ kind, options }: PollDetail): Partial<PollValues> {
  if (hasOptionLabels(kind)) return { options: options.map(({ label }) => ({ label })) };
  if (kind !== 'date') return {};
  return {
    hasAllDaySlots: options.every(({ date }) => date),
    slots: options.map(({ date, startsAt, endsAt }) =>
      startsAt && endsAt ? { startsAt, endsAt } : buildEveningSpan(date),
    ),
  };
}

export function convertToPollValues(poll: PollDetail): PollValues {
  const { kind, question, description, anonymous, liveResults, opensAt, closesAt } = poll;
  return {
    ...buildNewPollValues(poll.communityId),
    ...readConfig(poll.config),
    ...readOptions(poll),
    kind,
    question,
    description,
    anonymous,
    liveResults,
    opensAt,
    closesAt,
    quorumPercent: String(poll.quorumPercent ?? ''),
    opensLater: poll.status === 'draft',
  };
}
