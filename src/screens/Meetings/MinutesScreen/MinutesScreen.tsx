import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFinalizeMinutesMutation, useGetMinutesQuery } from '../../../api/minutes';
import type { Minutes } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { TextLink } from '../../../components/buttons/TextLink';
import { Badge } from '../../../components/graphics/Badge';
import { IconTile } from '../../../components/graphics/Tile';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { Header } from '../../../components/layout/Header';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ActionSheet, MenuButton } from '../../../components/overlays/ActionSheet';
import { Notice } from '../../../components/states/Notice';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { Caption } from '../../../components/text/AppText';
import { UserText } from '../../../components/text/UserText';
import type { ScreenProps } from '../../../constants/routes';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { usePrint } from '../../../hooks/usePrint';
import { formatDateTime, formatShortDate, formatTimeRange } from '../../../i18n/formatDates';
import { formatUserName } from '../../../i18n/formatNames';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { CountTiles } from '../../Roster/CountTiles';
import { NoteComposer } from '../notes/NoteComposer';
import { NoteList } from '../notes/NoteList';
import { useNoteDraft } from '../notes/useNoteDraft';
import { QuorumBadge } from '../QuorumCard';
import { RecordedVote } from './RecordedVote';

function MinutesHeading({ minutes }: { minutes: Minutes }) {
  const { t } = useTranslation();
  const { attendance, quorumCount, startedAt } = minutes;
  const polls = minutes.items.flatMap((item) => item.polls);
  const heldCount = polls.filter(({ status }) => status !== 'cancelled').length;
  return (
    <>
      <Column gap={6}>
        <Row wrap gap={6}>
          {minutes.finalizedAt ? (
            <Badge tone="green" icon="lock-outline" label={t('minutes.final')} />
          ) : (
            <Badge tone="amber" icon="pencil-outline" label={t('minutes.draft')} />
          )}
          <QuorumBadge isReached={attendance.quorumReached} />
        </Row>
        <UserText variant="headline">{minutes.title}</UserText>
        <Caption>
          {joinDetails(
            formatShortDate(startedAt),
            formatTimeRange(startedAt, minutes.endedAt),
            minutes.location,
            t('minutes.chair', { name: formatUserName(minutes.chair) }),
          )}
        </Caption>
      </Column>
      <CountTiles
        tiles={[
          { tone: 'green', label: t('minutes.present'), count: attendance.presentCount },
          { tone: 'blue', label: t('minutes.byProxy'), count: attendance.proxyCount },
          {
            tone: 'primary',
            label: t('minutes.votesHeld', { count: heldCount }),
            count: heldCount,
          },
        ]}
      />
      <Caption>
        {joinDetails(
          t('minutes.eligible', { eligibleCount: attendance.eligibleCount }),
          quorumCount !== null && t('attendance.quorumRule', { quorumCount }),
        )}
      </Caption>
    </>
  );
}

function Corrections({ minutes }: { minutes: Minutes }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {minutes.corrections.map(({ id, text, author, publishedAt }) => (
        <Card key={id} gap={4}>
          <Caption variant="captionStrong" color="amber">
            {joinDetails(
              t('minutes.correction'),
              formatDateTime(publishedAt),
              formatUserName(author),
            )}
          </Caption>
          <UserText hasLinks selectable>
            {text}
          </UserText>
        </Card>
      ))}
      <Notice icon="history" tone="blue" message={t('minutes.finalNotice')} />
      {minutes.canManage && (
        <Button
          variant="text"
          icon="plus"
          label={t('minutes.addCorrection')}
          onPress={() => navigation.navigate('MinutesCorrection', { meetingId: minutes.id })}
        />
      )}
    </>
  );
}

function MinutesView({ minutes, onRefresh }: { minutes: Minutes; onRefresh(): unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  const printing = usePrint(`/meetings/${minutes.id}/minutes/print`, minutes.title);
  const noteDraft = useNoteDraft(minutes);
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [finalizeMinutes] = useFinalizeMinutesMutation();
  const isEditable = minutes.canManage && !minutes.finalizedAt;

  const selectItem = useAction(async (itemId: string) => {
    await noteDraft.saveNote();
    setSelectedItemId(itemId);
  });
  const finalize = useConfirmedAction(
    {
      title: t('minutes.finalizeTitle'),
      message: t('minutes.finalNotice'),
      confirmLabel: t('minutes.finalize'),
      variant: 'filled',
    },
    async () => {
      await noteDraft.saveNote();
      await finalizeMinutes(minutes.id).unwrap();
    },
  );

  function renderNoteControl(itemId: string) {
    if (itemId === (noteDraft.itemId ?? selectedItemId)) {
      return <NoteComposer draft={noteDraft} itemId={itemId} label={t('notes.title')} />;
    }
    return <TextLink label={t('notes.add')} onPress={() => selectItem.run(itemId)} />;
  }

  const footer = isEditable ? (
    <Button
      icon="lock-outline"
      label={t('minutes.finalize')}
      isBusy={finalize.isBusy}
      onPress={finalize.run}
    />
  ) : (
    <Button
      icon="printer-outline"
      label={t('minutes.print')}
      isBusy={printing.isBusy}
      onPress={() => setIsPrintSheetOpen(true)}
    />
  );
  return (
    <Screen
      header={
        <Header title={t('contentTypes.minutes')}>
          {isEditable && <MenuButton actions={printing.menuActions} isBusy={printing.isBusy} />}
        </Header>
      }
      footer={footer}
    >
      <ScrollBody onRefresh={onRefresh}>
        <MinutesHeading minutes={minutes} />
        {isEditable && (
          <Notice icon="eye-off-outline" tone="amber" message={t('minutes.draftNotice')} />
        )}
        {minutes.items.map((item, index) => (
          <Card key={item.id}>
            <UserText variant="title">{`${formatNumber(index + 1)}. ${item.title}`}</UserText>
            {item.body !== '' && (
              <UserText color="neutral" hasLinks>
                {item.body}
              </UserText>
            )}
            <NoteList notes={item.notes} isEditable={isEditable} />
            {isEditable && renderNoteControl(item.id)}
            {item.polls.map((poll) => (
              <RecordedVote key={poll.id} poll={poll} />
            ))}
          </Card>
        ))}
        {minutes.canSeeNames && (
          <RowGroup>
            <ListRow
              leading={<IconTile icon="account-check-outline" tone="green" />}
              title={t('attendance.title')}
              subtitle={t('minutes.namesHint')}
              onPress={() => navigation.navigate('MinutesAttendees', { meetingId: minutes.id })}
            />
          </RowGroup>
        )}
        {minutes.finalizedAt && <Corrections minutes={minutes} />}
      </ScrollBody>
      {isPrintSheetOpen && (
        <ActionSheet
          title={t('contentTypes.minutes')}
          actions={printing.menuActions}
          onClose={() => setIsPrintSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

export function MinutesScreen({ route }: ScreenProps<'Minutes'>) {
  const { t } = useTranslation();
  const query = useGetMinutesQuery(route.params.meetingId);
  if (!query.currentData) return <FallbackScreen title={t('contentTypes.minutes')} query={query} />;
  return <MinutesView minutes={query.currentData} onRefresh={query.refetch} />;
}
