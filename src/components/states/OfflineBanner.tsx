import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../context/SessionContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOnline } from '../../reducers/connectivity';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Notice } from './Notice';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const { profile } = useSession();
  if (isOnline || !profile) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Notice icon="cloud-off-outline" tone="amber" message={t('states.offlineBanner')} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
