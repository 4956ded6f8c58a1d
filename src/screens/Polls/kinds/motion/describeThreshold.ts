import type { MotionConfig } from '../../../../api/schema';
import { i18n } from '../../../../i18n';

export function describeThreshold({ threshold, thresholdBase }: MotionConfig): string {
  return thresholdBase === 'eligible_voters'
    ? i18n.t(`thresholdBases.ofEligible.${threshold}`)
    : i18n.t(`results.thresholds.${threshold}`);
}
