import type { FieldValues } from 'react-hook-form';
import { addRelatedNames } from '../utils/merge';
import { type DraftForm, useDraftForm } from './useDraftForm';
import { type UpdatableResource, useMergedSave, type EditableItem } from './useMergedSave';

type EditFormOptions<Values extends FieldValues, Item extends EditableItem> = {
  draftKey: string;
  resource: UpdatableResource<Values, Item>;
  item: Item;
  onSaved(): void;
};

/** Edits an item. Its draft holds only the changed fields, and a save keeps others' changes. */
export function useEditForm<Values extends FieldValues, Item extends EditableItem>({
  draftKey,
  resource,
  item,
  onSaved,
}: EditFormOptions<Values, Item>): DraftForm<Values> {
  const { saveEdit, conflictChoice } = useMergedSave(resource);
  const form = useDraftForm({
    draftKey,
    schema: resource.schema,
    fieldsByFailure: resource.fieldsByFailure,
    defaultValues: resource.buildValues(item),
    listDraftNames: (changedNames) => addRelatedNames(resource.mergeFields, changedNames),
    async onSubmit(values, { requestId, baseValues, sentValues }) {
      const isSaved = await saveEdit(item, { values, baseValues, sentValues }, requestId);
      return isSaved ? onSaved() : 'cancelled';
    },
  });
  return { ...form, conflictChoice };
}
