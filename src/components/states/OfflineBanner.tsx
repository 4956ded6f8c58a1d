import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectLastFetchTime } from '../../api/offlineCache';
import { useSession } from '../../context/SessionContext';
import { useAppSelector } from '../../hooks/useStore';
import { formatDateTime, formatTime } from '../../i18n/formatDates';
import { selectIsOnline } from '../../reducers/connectivity';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Notice } from './Notice';

function OfflineNotice() {
  const { t } = useTranslation();
  const lastFetchTime = useAppSelector(selectLastFetchTime);
  const time = dayjs().isSame(lastFetchTime, 'day')
    ? formatTime(lastFetchTime)
    : formatDateTime(lastFetchTime);
  const message = lastFetchTime > 0 ? t('states.offlineBanner', { time }) : t('errors.offline');
  return (
    <View aria-live="polite" style={styles.banner}>
      <Notice icon="cloud-off-outline" tone="amber" message={message} />
    </View>
  );
}

export function OfflineBanner() {
  const isOnline = useAppSelector(selectIsOnline);
  const { profile } = useSession();
  return isOnline || !profile ? null : <OfflineNotice />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
