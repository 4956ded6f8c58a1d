import { z } from 'zod';
import { LIMITS } from '../api/limits';
import type { AddendumCreate } from '../api/schema';
import { getFailureCode } from '../utils/errors';
import { closeScreen } from '../utils/navigation';
import { buildTextSchema } from '../utils/validation';
import { useAppNavigation } from './useAppNavigation';
import { useDraftForm } from './useDraftForm';

const SCHEMA = z.object({ text: buildTextSchema(LIMITS.AddendumCreate.text) });

/** The form of a dated addition, which cannot be edited once it is published. */
export function useAddendumForm(
  draftKey: string,
  publish: (addendum: AddendumCreate) => Promise<unknown>,
) {
  const navigation = useAppNavigation();
  const form = useDraftForm({
    draftKey,
    schema: SCHEMA,
    defaultValues: { text: '' },
    async onSubmit({ text }, { requestId }): Promise<void> {
      try {
        await publish({ id: requestId, text });
      } catch (error) {
        // An earlier attempt was published, so the changed text can only become another addition.
        if (getFailureCode(error) === 'addendum_published') form.renewRequestId();
        throw error;
      }
      closeScreen(navigation);
    },
  });
  return form;
}
