import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MeetingDetail } from '../../api/schema';
import { LiveBadge } from '../../components/content/MeetingCard';
import { Header } from '../../components/layout/Header';
import { GAP } from '../../theme/metrics';

type MeetingHeaderProps = PropsWithChildren<{ meeting: MeetingDetail; title: string }>;

export function MeetingHeader({ meeting, title, children }: MeetingHeaderProps) {
  return (
    <Header title={title}>
      {meeting.status === 'in_progress' && (
        <View style={!children && styles.lastControl}>
          <LiveBadge />
        </View>
      )}
      {children}
    </Header>
  );
}

const styles = StyleSheet.create({
  lastControl: { marginEnd: GAP },
});
