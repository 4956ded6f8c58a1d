import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetAgendaItemQuery } from '../../../api/agenda';
import { useSetPresenceMutation } from '../../../api/meetings';
import type { AgendaItemSummary, MeetingDetail } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { Card } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import type { IconName } from '../../../constants/icons';
import { useAction } from '../../../hooks/useAction';
import { joinDetails } from '../../../i18n/joinDetails';
import { TOUCH_TARGET } from '../../../theme/metrics';
import { getCurrentIndex } from '../agenda';
import { ItemContent } from '../ItemContent';
import { ItemVotes } from '../ItemVotes';
import { AgendaList } from '../MeetingScreen/AgendaList';
import { NoteComposer } from '../notes/NoteComposer';
import { NoteList } from '../notes/NoteList';
import type { NoteDraft } from '../notes/useNoteDraft';
import { UnlinkedNotice } from '../UnlinkedNotice';

type CurrentItemPanelProps = {
  meeting: MeetingDetail;
  noteDraft: NoteDraft;
  onMove(itemId: string): void;
};
type MoveButtonProps = {
  icon: IconName;
  target: AgendaItemSummary | undefined;
  onMove(itemId: string): void;
};

function MoveButton({ icon, target, onMove }: MoveButtonProps) {
  const { t } = useTranslation();
  if (!target) return <View style={styles.missingButton} />;
  return (
    <IconButton
      key={target.id}
      icon={icon}
      color="primary"
      background="primaryContainer"
      label={t('chair.moveTo', { title: target.title })}
      onPress={() => onMove(target.id)}
    />
  );
}

function OwnCheckInNotice({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const { id, participation } = meeting;
  const [setPresence] = useSetPresenceMutation();
  const checkIn = useAction((voterId: string) =>
    setPresence({ meetingId: id, voterId, isPresent: true }).unwrap(),
  );

  if (!participation) return <UnlinkedNotice meeting={meeting} />;
  if (participation.isPresent) return null;
  return (
    <Notice
      icon="account-alert-outline"
      tone="amber"
      message={t('chair.notCheckedIn')}
      actionLabel={t('attendance.checkInSelf')}
      onAction={() => checkIn.run(participation.voterId)}
    />
  );
}

export function CurrentItemPanel({ meeting, noteDraft, onMove }: CurrentItemPanelProps) {
  const { t } = useTranslation();
  const { items } = meeting;
  const index = getCurrentIndex(meeting);
  const item = items[index];
  const detail = useGetAgendaItemQuery(item?.id ?? skipToken).currentData;

  if (!item) return <AgendaList meeting={meeting} />;
  const noteItem = items.find(({ id }) => id === noteDraft.itemId) ?? item;
  return (
    <>
      <Row gap={4}>
        <MoveButton icon="chevron-left" target={items[index - 1]} onMove={onMove} />
        <Column gap={0} fill>
          <Caption align="center">
            {t('agenda.position', { number: index + 1, total: items.length })}
          </Caption>
          <UserText variant="title" align="center">
            {item.title}
          </UserText>
        </Column>
        <MoveButton icon="chevron-right" target={items[index + 1]} onMove={onMove} />
      </Row>
      <OwnCheckInNotice meeting={meeting} />
      {meeting.quorumReached === false && (
        <Notice icon="alert-outline" tone="amber" message={t('meetingVotes.noQuorumMessage')} />
      )}
      {detail && <ItemContent item={detail} />}
      <ItemVotes meeting={meeting} item={item} />
      <NoteComposer
        draft={noteDraft}
        itemId={noteItem.id}
        label={joinDetails(t('notes.title'), noteItem !== item && noteItem.title)}
      />
      {detail && detail.notes.length > 0 && (
        <Card gap={4}>
          <NoteList notes={detail.notes} isEditable />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  missingButton: { width: TOUCH_TARGET },
});
