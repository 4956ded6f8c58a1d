import { useTranslation } from 'react-i18next';
import { useRevokeProxyMutation } from '../../api/meetings';
import type { ProxySummary } from '../../api/schema';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { i18n } from '../../i18n';
import { formatVoterName } from '../../i18n/formatNames';

export function describeProxy({ status, holder }: ProxySummary): string {
  const name = formatVoterName(holder);
  return i18n.t(status === 'requested' ? 'proxies.awaiting' : 'proxies.given', { name });
}

export function useRevokeProxy(meetingId: string, voterId: string) {
  const { t } = useTranslation();
  const [revokeProxy] = useRevokeProxyMutation();
  return useConfirmedAction(
    {
      title: t('proxies.revokeTitle'),
      message: t('proxies.revokeMessage'),
      confirmLabel: t('proxies.revoke'),
    },
    () => revokeProxy({ meetingId, voterId }).unwrap(),
  );
}
