import type { FunctionComponent } from 'react';
import type { z } from 'zod';
import type { PollDetail, PollKind, PollResults } from '../../../api/schema';
import type { IconName } from '../../../constants/icons';
import type { AnswerResult } from '../ballots/answerParts';
import type { Answer, BallotDraft } from '../ballots/ballotDraft';
import type { OptionEditor } from '../editor/optionEditors';
import type { PollFieldsProps, PollValues } from '../editor/pollValues';
import type { LotDraw } from '../lots';
import type { ResultRow } from '../results/resultRows';
import type { Verdict } from '../results/verdicts';

export type PollOf<Kind extends PollKind> = PollDetail & { config: { kind: Kind } };
export type AnswerOf<Kind extends PollKind> = Answer & { kind: Kind };
type ResultsOf<Kind extends PollKind> = PollResults & { tally: { kind: Kind } };

export type BallotProps<Kind extends PollKind> = {
  poll: PollOf<Kind>;
  draft: BallotDraft;
  onChange(changes: Partial<BallotDraft>): void;
};

export type ChartProps<Kind extends PollKind> = {
  poll: PollOf<Kind>;
  tally: ResultsOf<Kind>['tally'];
  rows: ResultRow[];
  ownAnswer: AnswerOf<Kind> | null;
};

/** What a teller counts on a paper ballot. */
export type PaperMarks = {
  choices: { id: string; label: string }[];
  minPerPaper: number;
  maxPerPaper: number;
};

type EditorDefinition<Kind extends PollKind> = {
  options: OptionEditor;
  /** Labels the question field "Statement". */
  isStatement?: boolean;
  /** Shown under the options. */
  ConfigFields?: FunctionComponent<PollFieldsProps>;
  /** Shown beside the quorum. */
  RuleFields?: FunctionComponent<PollFieldsProps>;
  checkConfig?: (values: PollValues, context: z.RefinementCtx) => void;
  buildConfig: (values: PollValues & { kind: Kind }) => PollDetail['config'];
  readConfig?: (config: PollOf<Kind>['config']) => Partial<PollValues>;
};

type BallotDefinition<Kind extends PollKind> = {
  Fields: FunctionComponent<BallotProps<Kind>>;
  /** States the config in a line, for a poll that has no ballot yet. */
  describeConfig?: (config: PollOf<Kind>['config']) => string;
  /** Lets tellers enter papers as totals. Without it, they enter them one by one. */
  getPaperMarks?: (poll: PollOf<Kind>) => PaperMarks;
  buildAnswer: (poll: PollOf<Kind>, draft: BallotDraft) => AnswerResult;
  readAnswer: (answer: AnswerOf<Kind>) => Partial<BallotDraft>;
  formatAnswer: (poll: PollOf<Kind>, answer: AnswerOf<Kind>) => string;
};

export type MethodDescription = { name: string; explanation: string };

export type ResultDefinition<Kind extends PollKind> = {
  Chart: FunctionComponent<ChartProps<Kind>>;
  /** Whether the chart marks the viewer's answer, which then needs no card of its own. */
  marksAnswer?: (answer: AnswerOf<Kind>) => boolean;
  listRows: (poll: PollOf<Kind>, results: ResultsOf<Kind>) => ResultRow[];
  listLotDraws?: (results: ResultsOf<Kind>) => LotDraw[];
  hasBltExport?: boolean;
  /** Replaces the kind's texts in a poll with several seats. */
  describeSeatMethod?: () => Partial<MethodDescription>;
  /** Called only if there is at least one ballot. */
  buildVerdict: (poll: PollOf<Kind>, results: ResultsOf<Kind>, rows: ResultRow[]) => Verdict;
};

/** The options that an election left tied, and the seats that remain for them. */
export type Runoff = { optionIds: string[]; seatCount: number };

export type SeatDefinition<Kind extends PollKind> = {
  getCount: (config: PollOf<Kind>['config']) => number;
  /** Omitted if the count settles every tie. */
  findRunoff?: (results: ResultsOf<Kind>) => Runoff | undefined;
};

export const KIND_GROUPS = ['decide', 'prioritize', 'ask'] as const;

/** All that the screens know about a poll kind. */
export type PollKindDefinition<Kind extends PollKind> = {
  icon: IconName;
  group: (typeof KIND_GROUPS)[number];
  editor: EditorDefinition<Kind>;
  ballot: BallotDefinition<Kind>;
  result: ResultDefinition<Kind>;
  /** Set if the kind can fill several seats. */
  seats?: SeatDefinition<Kind>;
};
