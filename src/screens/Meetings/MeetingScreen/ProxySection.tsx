import { useTranslation } from 'react-i18next';
import { useAcceptProxyMutation, useRevokeProxyMutation } from '../../../api/meetings';
import type { HeldProxy, MeetingDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { IconTile } from '../../../components/graphics/Tile';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatVoterName } from '../../../i18n/formatNames';
import { describeProxy, useRevokeProxy } from '../proxies';

type ProxyRowProps = { meetingId: string; voterId: string; title: string };

function RequestCard({ meetingId, giver }: { meetingId: string; giver: HeldProxy }) {
  const { t } = useTranslation();
  const [acceptProxy] = useAcceptProxyMutation();
  const [revokeProxy] = useRevokeProxyMutation();
  const { voterId } = giver;
  const accept = useAction(() => acceptProxy({ meetingId, voterId }).unwrap());
  const decline = useAction(() => revokeProxy({ meetingId, voterId }).unwrap());
  return (
    <Card>
      <AppText variant="title">{t('proxies.request', { name: formatVoterName(giver) })}</AppText>
      <Caption>{t('proxies.explanation')}</Caption>
      <Row wrap gap={8}>
        <Button
          fill
          isCompact
          variant="tonal"
          label={t('proxies.decline')}
          isBusy={decline.isBusy}
          onPress={decline.run}
        />
        <Button
          fill
          isCompact
          label={t('proxies.accept')}
          isBusy={accept.isBusy}
          onPress={accept.run}
        />
      </Row>
    </Card>
  );
}

function ProxyRow({ meetingId, voterId, title }: ProxyRowProps) {
  const { t } = useTranslation();
  const revoke = useRevokeProxy(meetingId, voterId);
  return (
    <ListRow
      leading={<IconTile icon="account-switch-outline" tone="blue" />}
      title={title}
      accessory={<IconButton icon="close" label={t('proxies.revoke')} onPress={revoke.run} />}
    />
  );
}

export function ProxyRequests({ meeting }: { meeting: MeetingDetail }) {
  return meeting.heldProxies
    .filter(({ status }) => status === 'requested')
    .map((giver) => <RequestCard key={giver.voterId} meetingId={meeting.id} giver={giver} />);
}

export function ProxySection({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: meetingId, participation } = meeting;

  if (!participation || meeting.maxProxiesPerHolder === null) return null;
  const { voterId, proxy } = participation;
  const givers = meeting.heldProxies.filter(({ status }) => status !== 'requested');
  return (
    <RowGroup>
      {givers.map((giver) => (
        <ProxyRow
          key={giver.voterId}
          meetingId={meetingId}
          voterId={giver.voterId}
          title={t('proxies.held', { name: formatVoterName(giver) })}
        />
      ))}
      {proxy && <ProxyRow meetingId={meetingId} voterId={voterId} title={describeProxy(proxy)} />}
      {participation.isVoter && !proxy && givers.length === 0 && (
        <ListRow
          leading={<IconTile icon="account-switch-outline" tone="blue" />}
          title={t('proxies.give')}
          subtitle={t('proxies.giveHint')}
          onPress={() =>
            navigation.navigate('ProxyHolder', {
              meetingId,
              voterId,
              communityId: meeting.communityId,
            })
          }
        />
      )}
    </RowGroup>
  );
}
