import { useTranslation } from 'react-i18next';
import { useGetServerStatusQuery } from '../../api/server';
import { Button } from '../../components/buttons/Button';
import { Column } from '../../components/layout/Flex';
import { Notice } from '../../components/states/Notice';
import { AppText } from '../../components/text/AppText';
import { useServerRegistry } from '../../context/ServersContext';
import { useAction } from '../../hooks/useAction';
import { getFailureCode } from '../../utils/errors';
import type { ServerLink } from '../../utils/serverLinks';
import { ServerCard } from './ServerCard';

type ConnectPromptProps = { link: ServerLink; onDismiss(): void };

export function ConnectPrompt({ link, onDismiss }: ConnectPromptProps) {
  const { t } = useTranslation();
  const registry = useServerRegistry();
  const { data: status, error, isFetching, refetch } = useGetServerStatusQuery(link.apiUrl);
  const accept = useAction(() => registry.acceptLink(link));

  function describeProblem(): string | undefined {
    if (status?.versionProblem) return t(`servers.${status.versionProblem}.message`);
    if (!error) return undefined;
    return t(getFailureCode(error) === 'offline' ? 'servers.unreachable' : 'servers.notFound');
  }
  const problem = describeProblem();

  return (
    <Column>
      <AppText variant="headline">{t('servers.connectTitle')}</AppText>
      <ServerCard apiUrl={link.apiUrl} name={status?.info?.name} />
      {problem ? (
        <>
          <Notice icon="alert-outline" tone="amber" message={problem} />
          <Button variant="tonal" label={t('common.retry')} isBusy={isFetching} onPress={refetch} />
        </>
      ) : (
        <>
          <AppText color="neutral">{t('servers.connectMessage')}</AppText>
          <Button
            label={t('common.continue')}
            isDisabled={!status}
            isBusy={!status || accept.isBusy}
            onPress={accept.run}
          />
        </>
      )}
      <Button variant="text" label={t('common.notNow')} onPress={onDismiss} />
    </Column>
  );
}
