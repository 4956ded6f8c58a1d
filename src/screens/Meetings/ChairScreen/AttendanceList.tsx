import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListParticipantsInfiniteQuery } from '../../../api/meetings';
import { flattenPages } from '../../../api/paging';
import type { CheckInCode, MeetingDetail } from '../../../api/schema';
import { Icon } from '../../../components/graphics/Icon';
import { QrCode } from '../../../components/graphics/QrCode';
import { SearchField } from '../../../components/inputs/SearchField';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { NoMatchesState } from '../../../components/states/EmptyState';
import { PagedList } from '../../../components/states/PagedList';
import { AppText, Caption } from '../../../components/text/AppText';
import { useColors } from '../../../theme/themes';
import { groupCode } from '../../../utils/codes';
import { QuorumCard } from '../QuorumCard';
import { ParticipantRow } from './ParticipantRow';

function CodeCard({ checkIn: { code, url } }: { checkIn: CheckInCode }) {
  const { t } = useTranslation();
  const { primaryContainer } = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const groupedCode = (
    <AppText variant="display" color="primary" role="none" style={styles.code}>
      {groupCode(code)}
    </AppText>
  );

  return (
    <>
      <Card
        style={{ backgroundColor: primaryContainer, borderColor: primaryContainer }}
        onPress={() => setIsOpen(true)}
      >
        <Row>
          <Column gap={0} fill>
            <Caption color="primary">{t('attendance.code')}</Caption>
            {groupedCode}
          </Column>
          <Icon name="qrcode" color="primary" size={40} />
        </Row>
      </Card>
      {isOpen && (
        <BottomSheet title={t('attendance.code')} onClose={() => setIsOpen(false)}>
          <Column style={styles.sheetContent}>
            <QrCode value={url} label={t('attendance.code')} />
            {groupedCode}
            <Caption align="center">{t('attendance.codeHint')}</Caption>
          </Column>
        </BottomSheet>
      )}
    </>
  );
}

export function AttendanceList({ meeting, tabs }: { meeting: MeetingDetail; tabs: ReactNode }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListParticipantsInfiniteQuery({ meetingId: meeting.id, query: searchText });
  return (
    <PagedList
      layout="rows"
      query={query}
      items={flattenPages(query.currentData)}
      getKey={(person) => person.voterId}
      renderItem={(person) => (
        <ParticipantRow key={person.voterId} meeting={meeting} person={person} />
      )}
      header={
        <Column>
          {tabs}
          {meeting.checkIn && <CodeCard checkIn={meeting.checkIn} />}
          <QuorumCard meeting={meeting} />
          <SearchField
            label={meeting.electorate === 'members' ? t('attendance.search') : t('roster.search')}
            onSearch={setSearchText}
          />
        </Column>
      }
      empty={<NoMatchesState />}
    />
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2, writingDirection: 'ltr' },
  sheetContent: { alignItems: 'center' },
});
