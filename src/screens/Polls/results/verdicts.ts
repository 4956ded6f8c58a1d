import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import type { ResultRow } from './resultRows';

export type Verdict = {
  style: 'winner' | 'summary' | 'passed' | 'failed' | 'undecided';
  title: string;
  detail: string;
};

/** For a count that picks one option, so that several `leaderIds` are a tie. */
export function buildSingleWinnerVerdict(leaderIds: string[], rows: ResultRow[]): Verdict {
  const leaders = rows.filter(({ id }) => leaderIds.includes(id));
  const [winner] = leaders;
  if (!winner) {
    return {
      style: 'undecided',
      title: i18n.t('results.noWinner'),
      detail: i18n.t('results.noWinnerDetail'),
    };
  }
  if (leaders.length > 1) {
    const detail = joinDetails(...leaders.map(({ label }) => label));
    return { style: 'undecided', title: i18n.t('results.tie'), detail };
  }
  return { style: 'winner', title: winner.label, detail: winner.valueText };
}
