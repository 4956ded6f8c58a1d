import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { draftDeleted, draftSaved, selectDraft } from '../reducers/drafts';
import { showErrorToast } from '../utils/feedback';
import { type AsyncAction, useAction } from './useAction';
import { useAppStore } from './useStore';

type DraftFormOptions<Values extends FieldValues> = {
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** `requestId` repeats while the values are unchanged, so that a retry creates no duplicate. */
  onSubmit(values: Values, requestId: string): Promise<unknown>;
};

/** The form's values, stored with the `requestId` under which they are submitted. */
type FormDraft = { requestId?: string };

export type DraftControls = { submit: AsyncAction; isRestored: boolean; discardDraft(): void };

/** A form whose values survive Back, a refusal and a restart, until `onSubmit` succeeds. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  schema,
  defaultValues,
  onSubmit,
}: DraftFormOptions<Values>): UseFormReturn<Values, unknown, Values> & DraftControls {
  const { t } = useTranslation();
  const store = useAppStore();
  const [restoredDraft, setRestoredDraft] = useState<FormDraft | undefined>(() =>
    selectDraft(store.getState(), draftKey),
  );
  const { requestId: restoredRequestId, ...restoredValues } = restoredDraft ?? {};
  const [defaultJson] = useState(() => JSON.stringify(defaultValues));
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: { ...defaultValues, ...restoredValues },
  });
  const requestId = useRef(restoredRequestId);

  useEffect(() => {
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (JSON.stringify(values) === savedJson) return;
        savedJson = JSON.stringify(values);
        requestId.current = randomUUID();
        const draft = { key: draftKey, values: { ...values, requestId: requestId.current } };
        store.dispatch(savedJson === defaultJson ? draftDeleted(draftKey) : draftSaved(draft));
      },
    });
  }, [defaultJson, draftKey, form, store]);

  async function submitValues(values: Values) {
    requestId.current ??= randomUUID();
    await onSubmit(values, requestId.current);
    store.dispatch(draftDeleted(draftKey));
  }

  const submit = useAction(() =>
    form.handleSubmit(submitValues, () => showErrorToast(t('validation.checkFields')))(),
  );

  function discardDraft() {
    form.reset(defaultValues);
    store.dispatch(draftDeleted(draftKey));
    setRestoredDraft(undefined);
  }

  return { ...form, submit, isRestored: restoredDraft !== undefined, discardDraft };
}
