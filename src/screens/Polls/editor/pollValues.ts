import dayjs from 'dayjs';
import type { Control } from 'react-hook-form';
import type { Electorate, PassThreshold, PollKind, ThresholdBase } from '../../../api/schema';
import { buildEveningSpan, type TimeSpan } from '../../../utils/dates';
import { NEW_TEXT_VALUES, type TextValues } from '../../../utils/translationValues';

/** The editor's fields for all kinds, so that changing the kind loses nothing that was typed. */
export type PollValues = TextValues & {
  communityId: string;
  /** Set for a meeting's poll, whose times, electorate and quorum come from the meeting. */
  agendaItemId?: string;
  kind: PollKind;
  question: string;
  description: string;
  /** `translationKey` links an option to its translations, whichever editor changes its label. */
  options: { label: string; description: string; translationKey?: string }[];
  slots: TimeSpan[];
  hasAllDaySlots: boolean;
  maxChoices: string;
  seatCount: string;
  budgetTotal: string;
  unit: string;
  minimum: string;
  maximum: string;
  threshold: PassThreshold;
  thresholdBase: ThresholdBase;
  electorate: Electorate;
  /** Which of the two quorums applies. */
  quorumFieldName: 'quorumPercent' | 'quorumCount';
  quorumPercent: string;
  quorumCount: string;
  paperBallots: boolean;
  anonymous: boolean;
  liveResults: boolean;
  opensLater: boolean;
  opensAt: string;
  closesAt: string;
};

export type PollFieldsProps = { control: Control<PollValues> };

/** The fields that must be valid before the editor leaves its second step. */
export const QUESTION_FIELD_NAMES: (keyof PollValues)[] = [
  'question',
  'description',
  'options',
  'slots',
  'maxChoices',
  'budgetTotal',
  'unit',
  'minimum',
  'maximum',
];

export function buildNewPollValues(communityId: string): PollValues {
  const nextHour = dayjs().add(1, 'hour').startOf('hour');
  return {
    communityId,
    kind: 'yes_no',
    question: '',
    description: '',
    ...NEW_TEXT_VALUES,
    options: [
      { label: '', description: '', translationKey: 'new-option-1' },
      { label: '', description: '', translationKey: 'new-option-2' },
    ],
    slots: [buildEveningSpan(nextHour.add(7, 'day')), buildEveningSpan(nextHour.add(8, 'day'))],
    hasAllDaySlots: false,
    maxChoices: '2',
    seatCount: '1',
    budgetTotal: '100',
    unit: '',
    minimum: '',
    maximum: '',
    threshold: 'majority',
    thresholdBase: 'votes_cast',
    electorate: 'members',
    quorumFieldName: 'quorumPercent',
    quorumPercent: '',
    quorumCount: '',
    paperBallots: false,
    anonymous: false,
    liveResults: true,
    opensLater: false,
    opensAt: nextHour.add(1, 'day').toISOString(),
    closesAt: nextHour.add(3, 'day').toISOString(),
  };
}
