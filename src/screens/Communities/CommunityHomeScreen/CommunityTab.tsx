import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { ScrollStateContext, useScrollState } from '../../../context/ScrollStateContext';

type TabProps = PropsWithChildren<{
  isHome: boolean;
  onHeaderExpandedChange(isExpanded: boolean): void;
}>;

/** The header is expanded only at the top of the home tab, so the other tabs keep their room. */
export function CommunityTab({ isHome, onHeaderExpandedChange, children }: TabProps) {
  const isFocused = useIsFocused();
  const scrollState = useScrollState();
  const isHeaderExpanded = isHome && !scrollState.isScrolled;

  useEffect(() => {
    if (isFocused) onHeaderExpandedChange(isHeaderExpanded);
  }, [isFocused, isHeaderExpanded, onHeaderExpandedChange]);

  return <ScrollStateContext value={scrollState}>{children}</ScrollStateContext>;
}
