import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Badge } from '../../components/graphics/Badge';
import { IconTile } from '../../components/graphics/Tile';
import { ListRow } from '../../components/layout/ListRow';
import { useServerRegistry } from '../../context/ServersContext';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { Connection } from '../../servers/connection';
import { formatWrappableHost, getHost } from '../../utils/urls';

type SavedServerRowProps = { connection: Connection; isActive: boolean; onPress(): void };

export function SavedServerRow({ connection, isActive, onPress }: SavedServerRowProps) {
  const { t } = useTranslation();
  const registry = useServerRegistry();
  const { store, server } = connection;
  const { token, profile } = useSyncExternalStore(store.subscribe, () => store.getState().session);
  const host = getHost(server.apiUrl);
  const remove = useConfirmedAction(
    {
      title: t('servers.removeTitle'),
      message: t('servers.removeMessage', { host }),
      confirmLabel: t('servers.confirmRemove'),
    },
    () => registry.removeConnection(connection),
  );
  const canRemove = !isActive && token === null;

  return (
    <ListRow
      leading={<IconTile icon="dns-outline" tone={isActive ? 'primary' : 'neutral'} />}
      title={formatWrappableHost(host)}
      subtitle={token === null ? t('servers.signedOut') : profile?.email}
      badge={isActive && <Badge label={t('servers.active')} />}
      accessory={
        canRemove && (
          <IconButton
            icon="trash-can-outline"
            color="neutral"
            label={t('servers.remove', { host })}
            onPress={remove.run}
          />
        )
      }
      onPress={onPress}
    />
  );
}
