import { draftDeleted, draftSaved, selectDraft } from '../reducers/drafts';
import { useAppDispatch, useAppSelector } from './useStore';

/** Input that survives Back and a restart, for screens that need no form validation. */
export function useDraft<Values extends object>(key: string, defaultValues: Values) {
  const dispatch = useAppDispatch();
  const storedValues = useAppSelector((state) => selectDraft(state, key));
  const values: Values = { ...defaultValues, ...storedValues };

  function clearValues() {
    dispatch(draftDeleted(key));
  }

  function updateValues(changes: Partial<Values>) {
    const isDefault = JSON.stringify({ ...values, ...changes }) === JSON.stringify(defaultValues);
    dispatch(isDefault ? draftDeleted(key) : draftSaved({ key, values: changes }));
  }

  return { values, updateValues, clearValues };
}
