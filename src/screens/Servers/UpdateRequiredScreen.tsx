import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { EmptyState } from '../../components/states/EmptyState';
import { Caption } from '../../components/text/AppText';
import type { ScreenProps } from '../../constants/routes';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useServerStatus } from '../../hooks/useServerStatus';
import { useSignOutAction } from '../../hooks/useSignOutAction';
import { openExternalLink } from '../../utils/externalLinks';
import { ServerCard } from './ServerCard';

export function UpdateRequiredScreen({ navigation }: ScreenProps<'UpdateRequired'>) {
  const { t } = useTranslation();
  const { apiUrl } = useAdapters();
  const { profile } = useSession();
  const signOut = useSignOutAction();
  const { data: status, isFetching, refetch } = useServerStatus();
  if (!status?.versionProblem) return null;

  const { versionProblem, info } = status;
  const installUrl = Platform.OS === 'ios' ? info?.links.iosApp : info?.links.androidApp;

  return (
    <Screen header={null}>
      <ScrollBody>
        <EmptyState
          icon="update"
          tone="amber"
          title={t(`servers.${versionProblem}.title`)}
          message={t(`servers.${versionProblem}.message`)}
        >
          {versionProblem === 'appTooOld' && installUrl ? (
            <Button label={t('servers.updateApp')} onPress={() => openExternalLink(installUrl)} />
          ) : null}
          <Button
            variant="tonal"
            icon="refresh"
            label={t('common.retry')}
            isBusy={isFetching}
            onPress={refetch}
          />
          {profile && <Caption align="center">{t('servers.draftsKept')}</Caption>}
        </EmptyState>
        <ServerCard
          apiUrl={apiUrl}
          name={info?.name}
          onPress={() => navigation.navigate('Servers')}
        />
        {profile && <Button variant="text" label={t('settings.signOut')} onPress={signOut.run} />}
      </ScrollBody>
    </Screen>
  );
}
