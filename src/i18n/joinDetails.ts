import { isolateDirection, isRtlText } from '../utils/text';
import { i18n } from './index';

const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Joins the parts of a caption with dots, in the reading order of the interface language. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  const parts = details.flatMap((detail) => detail || []);
  if (parts.length < 2) return parts.join('');
  if (i18n.dir() === 'rtl') return RIGHT_TO_LEFT_MARK + parts.map(isolateDirection).join(' · ');
  if (parts.some(isRtlText)) return LEFT_TO_RIGHT_MARK + parts.map(isolateDirection).join(' · ');
  return parts.join(' · ');
}
