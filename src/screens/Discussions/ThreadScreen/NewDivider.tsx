import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { useColors } from '../../../theme/themes';

export function NewDivider() {
  const { t } = useTranslation();
  const colors = useColors();
  const line = <View style={[styles.line, { backgroundColor: colors.primary }]} />;
  return (
    <Row style={styles.divider}>
      {line}
      <AppText variant="captionStrong" color="primary" role="heading">
        {t('discussions.newDivider')}
      </AppText>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { paddingVertical: 6 },
  line: { flex: 1, height: 1 },
});
