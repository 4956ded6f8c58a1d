import type { PaperCountDetail, PollDetail } from '../../../api/schema';

export type Papers = PaperCountDetail['papers'];
export type PaperCountProps = { poll: PollDetail; count: PaperCountDetail };

export function countPapers({ totals, answers = [], spoiledCount }: Papers): number {
  return (totals?.paperCount ?? answers.length) + spoiledCount;
}
