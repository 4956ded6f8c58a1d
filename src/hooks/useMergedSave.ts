import { useState } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { z } from 'zod';
import { type FailureCode, getFailureCode } from '../utils/errors';
import {
  addRelatedNames,
  type Conflict,
  type Edit,
  listChangedNames,
  type MergeFields,
  mergeValues,
  omitValues,
  pickValues,
} from '../utils/merge';

/** An item that only its author edits has no `version`. */
export type EditableItem = { id: string; version?: number };

/** How one type of item maps to a form and to its endpoints. */
export type UpdatableResource<Values extends FieldValues, Item extends EditableItem> = {
  schema: z.ZodType<Values, Values>;
  fieldsByFailure?: Partial<Record<FailureCode, Path<Values>>>;
  mergeFields: MergeFields<Values>;
  buildValues(item: Item): Values;
  fetchItem(id: string): Promise<Item>;
  /** Sends `item.version` as `expectedVersion`. `baseValues` are `values` without the user's edit. */
  updateItem(item: Item, values: Values, requestId: string, baseValues: Values): Promise<unknown>;
};

export type ConflictChoice = {
  conflicts: Conflict[];
  /** Takes the conflicts in which the saved value stays, or null to cancel the save. */
  resolve(declinedConflicts: Conflict[] | null): void;
};

/** Saves an edit on top of other organizers' edits, and asks where both changed one field. */
export function useMergedSave<Values extends FieldValues, Item extends EditableItem>(
  resource: UpdatableResource<Values, Item>,
) {
  const [conflictChoice, setConflictChoice] = useState<ConflictChoice>();

  /** Resolves with the fields that keep their saved value, or with null if the user cancels. */
  async function askDeclinedNames(conflicts: Conflict[]): Promise<string[] | null> {
    if (conflicts.length === 0) return [];

    const declinedConflicts = await new Promise<Conflict[] | null>((resolve) =>
      setConflictChoice({ conflicts, resolve }),
    );
    setConflictChoice(undefined);
    return declinedConflicts && declinedConflicts.flatMap(({ names }) => names);
  }

  function pickReplacedValues({ values, baseValues }: Edit<Values>): FieldValues {
    const changedNames = listChangedNames(values, baseValues);
    return pickValues(baseValues, addRelatedNames(resource.mergeFields, changedNames));
  }

  /** Resolves with false if the user cancels. */
  async function saveEdit(
    item: Item,
    edit: Edit<Values>,
    requestId: string,
    earlierReplacedValues?: FieldValues,
  ): Promise<boolean> {
    const savedValues = resource.buildValues(item);
    const merge = mergeValues(resource.mergeFields, edit, savedValues);
    const declinedNames = await askDeclinedNames(merge.conflicts);
    if (!declinedNames) return false;
    const values = { ...merge.values, ...pickValues(savedValues, declinedNames) };
    const replacedValues = omitValues(
      earlierReplacedValues ?? pickReplacedValues(edit),
      declinedNames,
    );
    try {
      await resource.updateItem(item, values, requestId, { ...values, ...replacedValues });
      return true;
    } catch (error) {
      if (getFailureCode(error) !== 'version_conflict') throw error;
      const latestItem = await resource.fetchItem(item.id);
      if (latestItem.version === item.version) throw error;
      const rebasedEdit = { ...edit, values, baseValues: savedValues };
      return saveEdit(latestItem, rebasedEdit, requestId, replacedValues);
    }
  }

  return { saveEdit, conflictChoice };
}
