import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/schema';
import { Avatar } from '../../../components/graphics/Avatar';
import { RoleBadge } from '../../../components/graphics/Badge';
import { ListRow } from '../../../components/layout/ListRow';
import type { CommunityTabProps } from '../../../constants/routes';
import { useSession } from '../../../context/SessionContext';
import { useCommunityNames } from '../../../hooks/useCommunities';
import { formatShortDate } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';
import { type MemberSheetName, MemberSheets } from './MemberSheets';

export function MemberRow({ community, member }: CommunityTabProps & { member: Member }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const [openSheet, setOpenSheet] = useState<MemberSheetName>();
  const subCommunityNames = useCommunityNames(member.subCommunityIds);
  const name = formatUserName(member);

  return (
    <>
      <ListRow
        leading={<Avatar user={member} />}
        title={member.userId === profile?.id ? t('members.you', { name }) : name}
        subtitle={joinDetails(
          member.isHidden && t('moderation.hidden'),
          member.nameTag && t('members.joined', { date: formatShortDate(member.joinedAt) }),
          ...subCommunityNames,
        )}
        badge={member.role !== 'member' && <RoleBadge role={member.role} />}
        onPress={() => setOpenSheet('details')}
      />
      {openSheet && (
        <MemberSheets
          community={community}
          member={member}
          subCommunityNames={subCommunityNames}
          sheet={openSheet}
          onChangeSheet={setOpenSheet}
        />
      )}
    </>
  );
}
