import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { draftDeleted, draftSaved, selectDraft } from '../reducers/drafts';
import { describeError, type FailureCode, getFailureCode } from '../utils/errors';
import { showErrorToast } from '../utils/feedback';
import { isEqualJson, listChangedNames, pickValues } from '../utils/merge';
import { type AsyncAction, useAction } from './useAction';
import type { ConflictChoice } from './useMergedSave';
import { useAppStore } from './useStore';

type DraftHistory = {
  /** The same for every attempt to submit the draft, so that a retry creates no duplicate. */
  requestId: string;
  baseValues: FieldValues;
  sentValues: FieldValues[];
};

type FormDraft = DraftHistory & { values: FieldValues };

type DraftFormOptions<Values extends FieldValues> = {
  draftKey: string;
  schema: z.ZodType<Values, Values>;
  defaultValues: NoInfer<Values | DefaultValues<Values>>;
  /** Names the field beside which a refusal by the server is shown. */
  fieldsByFailure?: Partial<Record<FailureCode, Path<Values>>>;
  /** Chooses the fields that the draft holds. By default these are the changed ones. */
  listDraftNames?(changedNames: string[]): string[];
  /** Returning `cancelled` keeps the draft. */
  onSubmit(values: Values, history: DraftHistory): Promise<'cancelled' | void>;
};

export type DraftControls = {
  draftKey: string;
  submit: AsyncAction;
  isRestored: boolean;
  discardDraft(): void;
  conflictChoice?: ConflictChoice;
  /** Set once the draft is known to be published. It makes the next submit create another item. */
  detachFromPublished?(): void;
};

export type DraftForm<Values extends FieldValues> = UseFormReturn<Values, unknown, Values> &
  DraftControls;

function buildHistory(defaultValues: FieldValues, draft: Partial<FormDraft> = {}): DraftHistory {
  const { requestId = randomUUID(), values = {}, baseValues, sentValues = [] } = draft;
  const unchangedNames = Object.keys(defaultValues).filter((name) => !(name in values));
  return {
    requestId,
    baseValues: { ...pickValues(defaultValues, unchangedNames), ...baseValues },
    sentValues,
  };
}

/** A form whose values survive Back, a refusal and a restart, until `onSubmit` succeeds. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  schema,
  defaultValues,
  fieldsByFailure,
  listDraftNames = (changedNames) => changedNames,
  onSubmit,
}: DraftFormOptions<Values>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [restoredDraft, setRestoredDraft] = useState<Partial<FormDraft> | undefined>(() =>
    selectDraft(store.getState(), draftKey),
  );
  const [initialHistory] = useState(() => buildHistory(defaultValues, restoredDraft));
  const history = useRef(initialHistory);
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    // TypeScript cannot resolve the conditional type DefaultValues for a type parameter.
    defaultValues: { ...defaultValues, ...restoredDraft?.values } as DefaultValues<Values>,
  });

  function storeDraft(historyChanges?: Partial<DraftHistory>) {
    history.current = { ...history.current, ...historyChanges };
    const { baseValues, sentValues } = history.current;
    const changedNames = listChangedNames(form.getValues(), baseValues);
    const names = listDraftNames(changedNames);
    const draft: FormDraft = {
      ...history.current,
      values: pickValues(form.getValues(), names),
      baseValues: pickValues(baseValues, names),
    };
    const isEmpty = changedNames.length === 0 && sentValues.length === 0;
    store.dispatch(isEmpty ? draftDeleted(draftKey) : draftSaved({ key: draftKey, values: draft }));
  }

  const storeChangedValues = useEffectEvent(() => storeDraft());
  // A layout effect, so that it also sees a value that a child sets in its first effect.
  useLayoutEffect(() => {
    let storedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (JSON.stringify(values) === storedJson) return;
        storedJson = JSON.stringify(values);
        storeChangedValues();
      },
    });
  }, [form]);

  async function submitValues(values: Values) {
    const earlierHistory = history.current;
    const names = listDraftNames(listChangedNames(values, earlierHistory.baseValues));
    const attempt = pickValues(values, names);
    const otherAttempts = earlierHistory.sentValues.filter((sent) => !isEqualJson(sent, attempt));
    storeDraft({ sentValues: [...otherAttempts, attempt] });

    const result = await onSubmit(values, earlierHistory);
    if (result === 'cancelled') storeDraft(earlierHistory);
    else store.dispatch(draftDeleted(draftKey));
  }

  const showValidationToast = () => showErrorToast(t('validation.checkFields'));

  function showFieldFailure(error: unknown) {
    const fieldName = fieldsByFailure?.[getFailureCode(error)];
    if (!fieldName) throw error;
    form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
    showValidationToast();
  }

  const submit = useAction(() =>
    form.handleSubmit(submitValues, showValidationToast)().catch(showFieldFailure),
  );

  function discardDraft() {
    history.current = buildHistory(defaultValues);
    form.reset(defaultValues);
    store.dispatch(draftDeleted(draftKey));
    setRestoredDraft(undefined);
  }

  function renewRequestId(): string {
    storeDraft({ requestId: randomUUID() });
    return history.current.requestId;
  }

  return {
    ...form,
    draftKey,
    submit,
    isRestored: restoredDraft !== undefined,
    discardDraft,
    renewRequestId,
    getHistory: () => history.current,
  };
}
