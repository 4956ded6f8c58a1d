import type { FieldValues } from 'react-hook-form';

/** A value as the user knows it. Form fields that share one are merged together. */
export type MergeField<Values> = {
  label: string;
  formatValue(values: Values): string | boolean;
  /** Returns what is compared, if `formatValue` does not show all of it. */
  getContent?(values: Values): unknown;
};

/** Null marks a field that cannot conflict, such as an instruction or a list of additions. */
export type MergeFields<Values> = Record<keyof Values, MergeField<Values> | null>;

export type Conflict = {
  label: string;
  names: string[];
  ownValue: string | boolean;
  savedValue: string | boolean;
};

export type Edit<Values> = {
  values: Values;
  /** The values from which the user started. A field is missing if its base is unknown. */
  baseValues: FieldValues;
  /** The values of earlier attempts, which the server may have saved. */
  sentValues: FieldValues[];
};

export function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function pickValues(values: FieldValues, names: string[]): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));
}

export function omitValues(values: FieldValues, names: string[]): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => !names.includes(name)));
}

export function listChangedNames(values: FieldValues, baseValues: FieldValues): string[] {
  return Object.keys(values).filter((name) => !isEqualJson(values[name], baseValues[name]));
}

function groupNames<Values>(fields: MergeFields<Values>): Map<MergeField<Values>, string[]> {
  const namesByField = new Map<MergeField<Values>, string[]>();
  for (const [name, field] of Object.entries<MergeField<Values> | null>(fields)) {
    if (field) namesByField.set(field, [...(namesByField.get(field) ?? []), name]);
  }
  return namesByField;
}

/** Returns `names` with the names of the fields that are merged together with them. */
export function addRelatedNames<Values>(fields: MergeFields<Values>, names: string[]): string[] {
  const groups = [...groupNames(fields).values()];
  return [...names, ...groups.filter((group) => group.some((name) => names.includes(name))).flat()];
}

/**
 * A three-way merge. A field that `edit` did not change takes its value from `savedValues`. A field
 * that both changed, or whose base is unknown, keeps the edit's value and is a conflict.
 */
export function mergeValues<Values extends FieldValues>(
  fields: MergeFields<Values>,
  edit: Edit<Values>,
  savedValues: Values,
): { values: Values; conflicts: Conflict[] } {
  const values = { ...edit.values };
  const conflicts: Conflict[] = [];
  for (const [{ label, formatValue, getContent = formatValue }, names] of groupNames(fields)) {
    const serializeField = (source: FieldValues) =>
      JSON.stringify(getContent({ ...edit.values, ...source }));
    const [ownJson, savedJson] = [serializeField(edit.values), serializeField(savedValues)];
    const hasField = (source: FieldValues) => names.every((name) => name in source);
    const ancestorJsons = [edit.baseValues, ...edit.sentValues]
      .filter(hasField)
      .map(serializeField);
    const isEdited = !hasField(edit.baseValues) || ancestorJsons.some((json) => json !== ownJson);

    if (!isEdited || ownJson === savedJson) {
      Object.assign(values, pickValues(savedValues, names));
    } else if (!ancestorJsons.includes(savedJson)) {
      const [ownValue, savedValue] = [formatValue(edit.values), formatValue(savedValues)];
      conflicts.push({ label, names, ownValue, savedValue });
    }
  }
  return { values, conflicts };
}

/** Whether `values` were sent before, and no other values were. */
export function isUnchangedRetry({ values, baseValues, sentValues }: Edit<FieldValues>): boolean {
  const isUnchanged = (sent: FieldValues) =>
    listChangedNames(values, { ...baseValues, ...sent }).length === 0;
  return sentValues.length > 0 && sentValues.every(isUnchanged);
}
