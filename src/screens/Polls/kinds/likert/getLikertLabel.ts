import { i18n } from '../../../../i18n';

const LIKERT_LEVELS = [
  'stronglyDisagree',
  'disagree',
  'neutral',
  'agree',
  'stronglyAgree',
] as const;

/** `value` runs from 1 to 5. */
export function getLikertLabel(value: number): string {
  return i18n.t(`ballots.likert.${LIKERT_LEVELS[value - 1] ?? 'neutral'}`);
}
