import { z } from 'zod';
import { useUpdateProfileMutation } from '../../api/account';
import { LIMITS } from '../../api/limits';
import { useSession } from '../../context/SessionContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import { buildTextSchema } from '../../utils/validation';

const SCHEMA = z.object({ displayName: buildTextSchema(LIMITS.ProfileUpdate.displayName) });

export function useDisplayNameForm(onSaved?: () => void) {
  const { profile } = useSession();
  const [updateProfile] = useUpdateProfileMutation();
  return useDraftForm({
    draftKey: 'displayName',
    schema: SCHEMA,
    fieldsByFailure: { reserved_name: 'displayName' },
    defaultValues: { displayName: profile?.displayName ?? '' },
    async onSubmit(values) {
      await updateProfile(values).unwrap();
      onSaved?.();
    },
  });
}
