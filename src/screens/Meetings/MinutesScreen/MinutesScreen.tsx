import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetMeetingChairMutation } from '../../../api/meetings';
import { useFinalizeMinutesMutation, useGetMinutesQuery } from '../../../api/minutes';
import type { Minutes } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { TextLink } from '../../../components/buttons/TextLink';
import { IconTile } from '../../../components/graphics/Tile';
import { Card, RowGroup } from '../../../components/layout/Card';
import { Header } from '../../../components/layout/Header';
import { ListRow } from '../../../components/layout/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ActionSheet, MenuButton } from '../../../components/overlays/ActionSheet';
import { Notice } from '../../../components/states/Notice';
import { FallbackScreen } from '../../../components/states/QueryFallback';
import { UserText } from '../../../components/text/UserText';
import type { ScreenProps } from '../../../constants/routes';
import { useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { usePrint } from '../../../hooks/usePrint';
import { formatNumber } from '../../../i18n/formatNumbers';
import { NoteComposer } from '../notes/NoteComposer';
import { NoteList } from '../notes/NoteList';
import { useNoteDraft } from '../notes/useNoteDraft';
import { Corrections } from './Corrections';
import { MinutesHeading } from './MinutesHeading';
import { RecordedVote } from './RecordedVote';
import { UnsavedNote } from './UnsavedNote';

function MinutesView({ minutes, onRefresh }: { minutes: Minutes; onRefresh(): unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  const printing = usePrint(`/meetings/${minutes.id}/minutes/print`, minutes.title);
  const noteDraft = useNoteDraft(minutes);
  const [selectedItemId, setSelectedItemId] = useState<string>();
  const [finalizeMinutes] = useFinalizeMinutesMutation();
  const [setChair] = useSetMeetingChairMutation();
  const takeChair = useAction(() => setChair(minutes.id).unwrap());
  const isChair = useSession().profile?.id === minutes.chair?.id;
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
          {isEditable && (
            <MenuButton
              actions={[
                ...printing.menuActions,
                !isChair && { icon: 'gavel', label: t('chair.take'), onPress: takeChair.run },
              ]}
              isBusy={printing.isBusy}
            />
          )}
        </Header>
      }
      footer={footer}
    >
      <ScrollBody onRefresh={onRefresh}>
        <MinutesHeading minutes={minutes} />
        {isEditable && (
          <Notice icon="eye-off-outline" tone="amber" message={t('minutes.draftNotice')} />
        )}
        {minutes.canManage && minutes.finalizedAt && (
          <UnsavedNote minutes={minutes} draft={noteDraft} />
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
