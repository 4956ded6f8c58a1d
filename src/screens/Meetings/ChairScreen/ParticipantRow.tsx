import { useTranslation } from 'react-i18next';
import { useDesignateMeetingVoterMutation, useSetPresenceMutation } from '../../../api/meetings';
import type { MeetingDetail, ParticipantResponse } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { PersonRow } from '../../../components/content/PersonRow';
import { Badge } from '../../../components/graphics/Badge';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { i18n } from '../../../i18n';
import { formatTime } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';
import { convertToUser } from '../convertToUser';
import { describeProxy, useRevokeProxy } from '../proxies';

type ParticipantRowProps = { meeting: MeetingDetail; person: ParticipantResponse };

function describeParticipant(person: ParticipantResponse): string {
  const { isPresent, presenceChangedAt, proxy } = person;
  return joinDetails(
    person.household,
    person.subCommunityName,
    !person.isVoter && i18n.t('attendance.noVote'),
    !person.hasAccount && i18n.t('attendance.noAccount'),
    presenceChangedAt &&
      i18n.t(isPresent ? 'attendance.since' : 'attendance.leftAt', {
        time: formatTime(presenceChangedAt),
      }),
    proxy && !isPresent && describeProxy(proxy),
  );
}

export function ParticipantRow({ meeting, person }: ParticipantRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [setPresence] = useSetPresenceMutation();
  const [designateVoter] = useDesignateMeetingVoterMutation();
  const ids = { meetingId: meeting.id, voterId: person.voterId };
  const presence = useAction((isPresent: boolean) => setPresence({ ...ids, isPresent }).unwrap());
  const designation = useAction(() => designateVoter(ids).unwrap());
  const revocation = useRevokeProxy(meeting.id, person.voterId);
  const user = convertToUser(person.voterId, person);
  const canGiveProxy = person.isVoter && meeting.maxProxiesPerHolder !== null;

  function renderStatus() {
    if (person.isPresent) {
      return (
        <Badge
          tone={person.isVoter ? 'green' : 'neutral'}
          icon="check"
          label={t('attendance.here')}
        />
      );
    }
    if (person.isRepresented) return <Badge tone="blue" label={t('proxies.badge')} />;
    return (
      <Button
        isCompact
        variant="tonal"
        label={t('attendance.checkIn')}
        isBusy={presence.isBusy}
        onPress={() => presence.run(true)}
      />
    );
  }

  return (
    <PersonRow
      user={user}
      subtitle={describeParticipant(person)}
      badge={renderStatus()}
      accessory={
        <MenuButton
          title={formatUserName(user)}
          actions={[
            {
              icon: person.isPresent ? 'logout' : 'login',
              label: person.isPresent ? t('attendance.checkOut') : t('attendance.checkIn'),
              onPress: () => presence.run(!person.isPresent),
            },
            person.canBecomeVoter && {
              icon: 'home-account',
              label: t('attendance.designate'),
              onPress: designation.run,
            },
            canGiveProxy && {
              icon: 'file-sign',
              label: t('proxies.record'),
              onPress: () => navigation.navigate('SignedProxy', ids),
            },
            person.proxy !== null && {
              icon: 'close',
              label: t('proxies.revoke'),
              isDestructive: true,
              onPress: revocation.run,
            },
          ]}
        />
      }
    />
  );
}
