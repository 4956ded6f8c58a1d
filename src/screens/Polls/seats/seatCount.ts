import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { getKindDefinition } from '../kinds';

export function getSeatCount(config: PollDetail['config']): number {
  return getKindDefinition(config.kind).seats?.getCount(config) ?? 1;
}

/** Returns nothing for one seat, so that an ordinary poll never mentions seats. */
export function formatSeatCount(config: PollDetail['config']): string | undefined {
  const count = getSeatCount(config);
  return count > 1 ? i18n.t('seats.count', { count }) : undefined;
}
