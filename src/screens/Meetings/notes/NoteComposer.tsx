import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/buttons/Button';
import { TextField } from '../../../components/inputs/TextField';
import { useAction } from '../../../hooks/useAction';
import { isBlankText } from '../../../utils/invisibleCharacters';
import { findLengthError } from '../../../utils/validation';
import type { NoteDraft } from './useNoteDraft';

type NoteComposerProps = { draft: NoteDraft; itemId: string; label: string };

export function NoteComposer({ draft, itemId, label }: NoteComposerProps) {
  const { t } = useTranslation();
  const save = useAction(draft.saveNote);
  const hasText = !isBlankText(draft.text);
  const error = hasText ? findLengthError(draft.text, LIMITS.NoteCreate.text) : undefined;
  return (
    <>
      <TextField
        multiline
        label={label}
        placeholder={t('notes.placeholder')}
        value={draft.text}
        error={error}
        editable={!draft.isSaving}
        onChangeText={(text) => draft.changeText(itemId, text)}
      />
      {hasText && (
        <Button
          isCompact
          variant="tonal"
          label={t('notes.save')}
          isDisabled={Boolean(error)}
          isBusy={save.isBusy}
          onPress={save.run}
        />
      )}
    </>
  );
}
