import { linkAddresses } from '../../utils/textSpans';
import type { AppTextProps } from './AppText';
import { SpanText } from './SpanText';

type UserTextProps = Omit<AppTextProps, 'children'> & { children: string; hasLinks?: boolean };

/** A plain text that a member wrote. Each paragraph keeps its own direction in either layout. */
export function UserText({ children, hasLinks, ...textProps }: UserTextProps) {
  const span = { text: children };
  return <SpanText spans={hasLinks ? linkAddresses(span) : [span]} {...textProps} />;
}
