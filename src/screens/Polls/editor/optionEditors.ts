import type { FunctionComponent } from 'react';
import type { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import type { OptionContent, PollOption } from '../../../api/schema';
import { i18n } from '../../../i18n';
import { buildComparisonKey } from '../../../utils/invisibleCharacters';
import { addFieldError, findLengthError } from '../../../utils/validation';
import { findDescriptionError, OptionDescriptionFields } from './OptionDescriptionFields';
import { OptionFields } from './OptionFields';
import type { PollFieldsProps, PollValues } from './pollValues';

/** How the organizer enters a kind's options. */
export type OptionEditor = {
  Fields: FunctionComponent<PollFieldsProps>;
  /** Shown under More options. */
  AdvancedFields?: FunctionComponent<PollFieldsProps>;
  checkOptions(values: PollValues, context: z.RefinementCtx): void;
  buildOptions(values: PollValues): OptionContent[];
  readOptions(options: PollOption[]): Partial<PollValues>;
};

export function findDuplicateError(labels: string[], index: number): string | undefined {
  const key = buildComparisonKey(labels[index] ?? '');
  const isDuplicate = labels.slice(0, index).some((label) => buildComparisonKey(label) === key);
  return isDuplicate ? i18n.t('pollEditor.duplicate') : undefined;
}

export const NO_OPTIONS: OptionEditor = {
  Fields: () => null,
  checkOptions() {},
  buildOptions: () => [],
  readOptions: () => ({}),
};

export const LABEL_OPTIONS: OptionEditor = {
  Fields: OptionFields,
  AdvancedFields: OptionDescriptionFields,
  checkOptions({ options }, context) {
    const labels = options.map(({ label }) => label);
    options.forEach(({ label, description }, index) => {
      const errorMessage =
        findLengthError(label, { ...LIMITS.OptionContent.label, minLength: 1 }) ??
        findDuplicateError(labels, index);
      addFieldError(context, ['options', index, 'label'], errorMessage);
      addFieldError(context, ['options', index, 'description'], findDescriptionError(description));
    });
  },
  buildOptions: ({ options }) => options,
  readOptions: (options) => ({
    options: options.map(({ label, description = '', translationKey }) => ({
      label,
      description,
      translationKey: translationKey || label,
    })),
  }),
};
