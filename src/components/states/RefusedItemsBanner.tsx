import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectRefusedCount } from '../../reducers/outbox';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Notice } from './Notice';

export function RefusedItemsBanner() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useAppSelector(selectRefusedCount);
  if (count === 0) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Notice
        icon="alert-circle-outline"
        tone="red"
        message={t('outbox.refusedCount', { count })}
        actionLabel={t('outbox.review')}
        onAction={() => navigation.navigate('Outbox')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
