import type { PollDetail } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { getKindDefinition } from '../kinds';
import type { MethodDescription } from '../kinds/definition';
import { getSeatCount } from '../seats/seatCount';

export function describeMethod({ kind, config }: PollDetail): MethodDescription {
  const { describeSeatMethod } = getKindDefinition(kind).result;
  return {
    name: i18n.t(`pollKinds.${kind}.method`),
    explanation: i18n.t(`pollKinds.${kind}.explanation`),
    ...(getSeatCount(config) > 1 && describeSeatMethod?.()),
  };
}
