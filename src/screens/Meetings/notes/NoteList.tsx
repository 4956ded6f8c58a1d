import { useTranslation } from 'react-i18next';
import { useDeleteNoteMutation } from '../../../api/agenda';
import type { NoteResponse } from '../../../api/schema';
import { Row } from '../../../components/layout/Flex';
import { MenuButton } from '../../../components/overlays/ActionSheet';
import { UserText } from '../../../components/text/UserText';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

function NoteMenu({ note }: { note: NoteResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deleteNote] = useDeleteNoteMutation();
  const deletion = useConfirmedAction(
    {
      title: t('notes.deleteTitle'),
      message: t('notes.deleteMessage'),
      confirmLabel: t('common.delete'),
    },
    () => deleteNote(note.id).unwrap(),
  );
  return (
    <MenuButton
      title={t('notes.name')}
      actions={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () =>
            navigation.navigate('NoteEditor', { itemId: note.itemId, noteId: note.id }),
        },
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: deletion.run,
        },
      ]}
    />
  );
}

export function NoteList({ notes, isEditable }: { notes: NoteResponse[]; isEditable: boolean }) {
  return notes.map((note) => (
    <Row key={note.id} gap={0}>
      <UserText fill hasLinks selectable>
        {note.text}
      </UserText>
      {isEditable && <NoteMenu note={note} />}
    </Row>
  ));
}
