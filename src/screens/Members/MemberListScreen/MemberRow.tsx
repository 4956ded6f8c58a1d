import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../../api/schema';
import { Avatar } from '../../../components/graphics/Avatar';
import { RoleBadge } from '../../../components/graphics/Badge';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import type { CommunityTabProps } from '../../../constants/routes';
import { useSession } from '../../../context/SessionContext';
import { useCommunities } from '../../../hooks/useCommunities';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { formatUserName } from '../../../i18n/formatNames';
import { joinDetails } from '../../../i18n/joinDetails';
import { type MemberSheetName, MemberSheets } from './MemberSheets';

export function MemberRow({ community, member }: CommunityTabProps & { member: Member }) {
  const { t } = useTranslation();
  const { profile } = useSession();
  const [openSheet, setOpenSheet] = useState<MemberSheetName>();
  const subCommunityNames = useCommunities()
    .filter(({ id }) => member.subCommunityIds.includes(id))
    .map(({ name }) => name);
  const name = formatUserName(member);
  const isNarrow = useIsNarrow();
  const badge = member.role !== 'member' && <RoleBadge role={member.role} />;

  return (
    <>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.userId === profile?.id ? t('members.you', { name }) : name}
        subtitle={joinDetails(member.isHidden && t('moderation.hidden'), ...subCommunityNames)}
        trailing={!isNarrow && badge}
        onPress={() => setOpenSheet('details')}
      >
        {isNarrow && badge && <Row>{badge}</Row>}
      </ListRow>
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
