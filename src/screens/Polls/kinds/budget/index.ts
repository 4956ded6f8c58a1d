import { LIMITS } from '../../../../api/limits';
import { i18n } from '../../../../i18n';
import { formatNumber, formatPercent } from '../../../../i18n/formatNumbers';
import { joinDetails } from '../../../../i18n/joinDetails';
import { getShare, parseNonNegativeInteger } from '../../../../utils/numbers';
import { addFieldError, findIntegerRangeError } from '../../../../utils/validation';
import { type AnswerResult, formatEntries } from '../../ballots/answerParts';
import type { BallotDraft } from '../../ballots/ballotDraft';
import { LABEL_OPTIONS } from '../../editor/optionEditors';
import { listCountRows } from '../../results/resultRows';
import { buildSingleWinnerVerdict } from '../../results/verdicts';
import type { PollKindDefinition, PollOf } from '../definition';
import { BudgetBallot } from './BudgetBallot';
import { BudgetResult } from './BudgetResult';
import { BudgetTotalField } from './BudgetTotalField';
import { formatRemainingPoints, readPoints, sumPoints } from './points';

function buildBudgetAnswer(poll: PollOf<'budget'>, draft: BallotDraft): AnswerResult {
  const { total } = poll.config;
  const points: Record<string, number> = {};
  for (const { id } of poll.options) {
    const optionPoints = readPoints(draft, id);
    if (optionPoints === undefined) return { errorMessage: i18n.t('validation.notAWholeNumber') };
    points[id] = optionPoints;
  }

  const remaining = total - sumPoints(poll, draft);
  if (remaining === 0) return { answer: { kind: 'budget', points } };
  // The message is in the footer, which stays visible while a long ballot scrolls.
  return {
    errorMessage: joinDetails(
      formatRemainingPoints(remaining),
      i18n.t('ballots.wrongTotal', { total }),
    ),
  };
}

function formatPoints(count: number, total: number): string {
  return joinDetails(
    i18n.t('results.pointCount', { count }),
    formatPercent(getShare(count, total)),
  );
}

export const budgetKind: PollKindDefinition<'budget'> = {
  icon: 'chart-pie',
  group: 'prioritize',
  editor: {
    options: LABEL_OPTIONS,
    ConfigFields: BudgetTotalField,
    checkConfig({ budgetTotal }, context) {
      const errorMessage = findIntegerRangeError(budgetTotal, LIMITS.BudgetConfig.total);
      addFieldError(context, ['budgetTotal'], errorMessage);
    },
    buildConfig: ({ kind, budgetTotal }) => ({
      kind,
      total: parseNonNegativeInteger(budgetTotal).value ?? 0,
    }),
    readConfig: ({ total }) => ({ budgetTotal: String(total) }),
  },
  ballot: {
    Fields: BudgetBallot,
    describeConfig: ({ total }) => i18n.t('ballots.wrongTotal', { total }),
    buildAnswer: buildBudgetAnswer,
    readAnswer: (answer) => ({
      pointTexts: Object.fromEntries(
        Object.entries(answer.points).map(([id, points]) => [id, String(points)]),
      ),
    }),
    formatAnswer: (poll, { points }) => formatEntries(poll, points, formatNumber),
  },
  result: {
    Chart: BudgetResult,
    listRows: (poll, { tally }) =>
      listCountRows(poll, tally.points, tally.totalPoints, formatPoints),
    buildVerdict: (_poll, { tally }, rows) => buildSingleWinnerVerdict(tally.winnerIds, rows),
  },
};
