import { z } from 'zod';
import { useUpdateProfileMutation } from '../../api/account';
import { LIMITS } from '../../api/limits';
import { useSession } from '../../context/SessionContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { DISPLAY_NAME_DRAFT_KEY } from '../../reducers/drafts';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({ displayName: buildTextSchema(LIMITS.ProfileUpdate.displayName) });

export function useDisplayNameForm(onSaved?: () => void) {
  const { profile } = useSession();
  const [updateProfile] = useUpdateProfileMutation();
  return useDraftForm({
    draftKey: DISPLAY_NAME_DRAFT_KEY,
    schema: SCHEMA,
    fieldsByFailure: { reserved_name: 'displayName' },
    defaultValues: { displayName: profile?.displayName ?? '' },
    async onSubmit(values, { baseValues, sentValues }) {
      // An untouched name would overwrite one that another phone has saved since.
      const isEdited = values.displayName !== baseValues.displayName || sentValues.length > 0;
      if (isEdited) await updateProfile(values).unwrap();
      onSaved?.();
    },
  });
}
