import { useTranslation } from 'react-i18next';
import type { Member, Role } from '../../../api/schema';
import { MuteSheet } from '../../../components/content/MuteSheet';
import { OtherMuteNotice } from '../../../components/content/OtherMuteNotice';
import { Byline } from '../../../components/content/PersonRow';
import { Badge } from '../../../components/graphics/Badge';
import { Row } from '../../../components/layout/Flex';
import { ActionSheet, type MenuActions } from '../../../components/overlays/ActionSheet';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import { Notice } from '../../../components/states/Notice';
import type { CommunityTabProps, ReportTarget } from '../../../constants/routes';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBlockAction } from '../../../hooks/useBlockAction';
import { formatDateTime, formatShortDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { useMemberActions } from './useMemberActions';
import { useMemberMutes } from './useMemberMutes';

const ROLES: Role[] = ['member', 'moderator', 'organizer'];

export type MemberSheetName = 'details' | 'role' | 'mute';

type MemberSheetsProps = CommunityTabProps & {
  member: Member;
  subCommunityNames: string[];
  sheet: MemberSheetName;
  onChangeSheet(sheet: MemberSheetName | undefined): void;
};

export function MemberSheets({
  community,
  member,
  subCommunityNames,
  sheet,
  onChangeSheet,
}: MemberSheetsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isSelf, assignRole, remove } = useMemberActions(community, member);
  const {
    mute,
    inheritedMute,
    canUnmute = false,
    unmute,
  } = useMemberMutes(community, member.userId);
  const blockAction = useBlockAction({ ...member, id: member.userId });
  const target: ReportTarget = {
    communityId: community.id,
    targetType: 'user',
    targetId: member.userId,
  };
  const closeSheet = () => onChangeSheet(undefined);

  if (sheet === 'mute') return <MuteSheet target={target} user={member} onClose={closeSheet} />;
  if (sheet === 'role') {
    const choices = ROLES.map((value) => ({
      value,
      label: t(`roles.${value}`),
      hint: t(`roleHints.${value}`),
    }));
    return (
      <ChoiceSheet
        title={t('members.changeRole')}
        choices={choices}
        value={member.role}
        onChange={assignRole.run}
        onClose={closeSheet}
      />
    );
  }

  const canMute = member.role === 'organizer' ? community.canManage : community.canModerate;
  const actions: MenuActions = [
    community.canManage && {
      icon: 'shield-account-outline',
      label: t('members.changeRole'),
      onPress: () => onChangeSheet('role'),
    },
    canUnmute &&
      !!mute && {
        icon: 'volume-high',
        label: t('moderation.unmute'),
        onPress: () => unmute.run(mute.actionId),
      },
    !isSelf &&
      canMute && {
        icon: 'volume-off',
        label: t('moderation.mute'),
        onPress: () => onChangeSheet('mute'),
      },
    !isSelf &&
      community.role !== null && {
        icon: 'flag-outline',
        label: t('reports.report'),
        onPress: () => navigation.navigate('Report', target),
      },
    !isSelf && blockAction,
    !isSelf &&
      community.canManage && {
        icon: 'account-remove-outline',
        label: t('members.remove'),
        isDestructive: true,
        onPress: remove.run,
      },
  ];
  return (
    <ActionSheet actions={actions} onClose={closeSheet}>
      <Byline
        user={member}
        detail={joinDetails(
          t(`roles.${member.role}`),
          t('members.joined', { date: formatShortDate(member.joinedAt) }),
        )}
      />
      {subCommunityNames.length > 0 && (
        <Row wrap gap={6}>
          {subCommunityNames.map((label, index) => (
            <Badge key={index} tone="neutral" label={label} />
          ))}
        </Row>
      )}
      {mute && (
        <Notice
          icon="volume-off"
          tone="red"
          message={t('moderation.mutedUntil', { date: formatDateTime(mute.until) })}
        />
      )}
      {inheritedMute && <OtherMuteNotice mute={inheritedMute} />}
    </ActionSheet>
  );
}
