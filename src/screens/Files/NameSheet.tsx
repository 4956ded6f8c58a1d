import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../api/limits';
import { Button } from '../../components/buttons/Button';
import { TextField } from '../../components/inputs/TextField';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useAction } from '../../hooks/useAction';
import { i18n } from '../../i18n';
import { findLengthError } from '../../utils/validation';

const MAX_DIRECTORY_NAME_LENGTH = 60;

type NameSheetProps = {
  title: string;
  kind: 'file' | 'directory';
  initialName?: string;
  onSubmit(name: string): Promise<unknown>;
  onClose(): void;
};

function findNameError(name: string, kind: NameSheetProps['kind']): string | undefined {
  if (/[/\\]/.test(name)) return i18n.t('files.slashInName');
  return findLengthError(
    name,
    kind === 'file'
      ? LIMITS.FileUpdate.name
      : { minLength: 1, maxLength: MAX_DIRECTORY_NAME_LENGTH },
  );
}

export function NameSheet({ title, kind, initialName = '', onSubmit, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const error = findNameError(name, kind);
  const save = useAction(async () => {
    if (name.trim() !== initialName) await onSubmit(name.trim());
    onClose();
  });

  return (
    <BottomSheet title={title} onClose={onClose}>
      {/* Uncontrolled, because a portal renders one frame late and would move the cursor. */}
      <TextField
        autoFocus
        label={t('common.name')}
        defaultValue={initialName}
        error={name ? error : undefined}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={() => error === undefined && save.run()}
      />
      <Button
        label={t('common.save')}
        isDisabled={error !== undefined}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </BottomSheet>
  );
}
