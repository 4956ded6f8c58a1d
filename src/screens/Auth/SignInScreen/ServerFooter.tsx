import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GuardedTouchable } from '../../../components/buttons/GuardedTouchable';
import { Column, Row } from '../../../components/layout/Flex';
import { Caption } from '../../../components/text/AppText';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useServerStatus } from '../../../hooks/useServerStatus';
import { TOUCH_TARGET } from '../../../theme/metrics';
import { openExternalLink } from '../../../utils/externalLinks';
import { getHost } from '../../../utils/urls';
import { OPERATOR_PAGES } from '../../Servers/operatorPages';

export function ServerFooter() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { apiUrl } = useAdapters();
  const links = useServerStatus().data?.info?.links;

  return (
    <Column gap={0} style={styles.footer}>
      <GuardedTouchable style={styles.target} onPress={() => navigation.navigate('Servers')}>
        <Caption align="center">
          {getHost(apiUrl)} · <Caption color="primary">{t('servers.change')}</Caption>
        </Caption>
      </GuardedTouchable>
      <Row wrap gap={0} style={styles.links}>
        {links &&
          OPERATOR_PAGES.map(({ name }) => (
            <GuardedTouchable
              key={name}
              role="link"
              style={styles.target}
              onPress={() => openExternalLink(links[name])}
            >
              <Caption>{t(`about.pages.${name}`)}</Caption>
            </GuardedTouchable>
          ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  links: { justifyContent: 'center', minHeight: TOUCH_TARGET },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
});
