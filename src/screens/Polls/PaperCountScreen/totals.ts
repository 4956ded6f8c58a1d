import type { PaperTotals } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { parseNonNegativeInteger, sumNumbers } from '../../../utils/numbers';
import type { PaperMarks } from '../kinds/definition';
import { countPapers, type Papers } from './papers';

/** The keys of two typed numbers. The other keys are the ids of the marks. */
export const VALID_KEY = 'validPapers';
export const SPOILED_KEY = 'spoiledPapers';

type PapersWithTotals = Papers & { totals: PaperTotals };

export function hasOneMarkPerPaper({ minPerPaper, maxPerPaper }: PaperMarks): boolean {
  return minPerPaper === 1 && maxPerPaper === 1;
}

export function convertToTexts({ totals, spoiledCount }: Papers): Record<string, string> {
  if (!totals) return {};
  const counts = {
    ...totals.markCounts,
    [VALID_KEY]: totals.paperCount,
    [SPOILED_KEY]: spoiledCount,
  };
  return Object.fromEntries(Object.entries(counts).map(([key, count]) => [key, String(count)]));
}

export function parseTotals(texts: Record<string, string>, marks: PaperMarks): PapersWithTotals {
  const parseCount = (key: string) => parseNonNegativeInteger(texts[key] ?? '').value ?? 0;
  const markCounts = Object.fromEntries(marks.choices.map(({ id }) => [id, parseCount(id)]));
  const paperCount = hasOneMarkPerPaper(marks)
    ? sumNumbers(Object.values(markCounts))
    : parseCount(VALID_KEY);
  return { totals: { paperCount, markCounts }, spoiledCount: parseCount(SPOILED_KEY) };
}

export function findTotalsError(
  papers: PapersWithTotals,
  { minPerPaper, maxPerPaper }: PaperMarks,
  issuedCount: number,
): string | undefined {
  if (countPapers(papers) > issuedCount) return i18n.t('errors.too_many_papers');
  const { paperCount, markCounts } = papers.totals;
  const counts = Object.values(markCounts);
  const markCount = sumNumbers(counts);
  if (Math.max(...counts) > paperCount || markCount > paperCount * maxPerPaper) {
    return i18n.t('paperCount.tooManyMarks');
  }
  return markCount < paperCount * minPerPaper ? i18n.t('paperCount.tooFewMarks') : undefined;
}
