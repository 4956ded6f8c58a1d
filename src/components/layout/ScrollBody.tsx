import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { FLOATING_BUTTON_CLEARANCE, GAP, SCREEN_MARGIN } from '../../theme/metrics';

type ScrollBodyProps = PropsWithChildren<{ hasFloatingButton?: boolean; onRefresh?(): unknown }>;

export function ScrollBody({ hasFloatingButton, onRefresh, children }: ScrollBodyProps) {
  const refresh = useAction(async () => onRefresh?.());
  return (
    <ScrollView
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, padding: SCREEN_MARGIN, paddingTop: 4 },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
