import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Electorate, ElectorateSizes } from '../../../api/schema';
import { SelectField } from '../../../components/inputs/SelectField';
import { Notice } from '../../../components/states/Notice';
import type { PollFieldsProps } from '../editor/pollValues';

type SizesProps = { sizes: ElectorateSizes | undefined };
type ElectorateSelectProps = SizesProps & {
  value: Electorate;
  hint?: string;
  onChange(value: Electorate): void;
};

const ELECTORATES: Electorate[] = ['members', 'roster', 'households'];

/** Renders nothing in a community without a roster. */
export function ElectorateSelect({ sizes, value, hint, onChange }: ElectorateSelectProps) {
  const { t } = useTranslation();
  const choices = ELECTORATES.filter(
    (electorate) => electorate === 'members' || electorate === value || sizes?.[electorate],
  ).map((electorate) => ({
    value: electorate,
    label: t(`electorates.names.${electorate}`),
    hint: sizes && t('electorates.size', { count: sizes[electorate] }),
  }));

  if (choices.length === 1) return null;
  return (
    <>
      <SelectField
        icon="home-group"
        label={t('electorates.label')}
        hint={hint}
        choices={choices}
        value={value}
        onChange={onChange}
      />
      {sizes?.[value] === 0 && (
        <Notice icon="alert-outline" tone="amber" message={t('electorates.empty')} />
      )}
    </>
  );
}

export function ElectorateField({ control, sizes }: PollFieldsProps & SizesProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'electorate' }).field;
  return (
    <ElectorateSelect
      sizes={sizes}
      value={value}
      hint={t('electorates.hint')}
      onChange={onChange}
    />
  );
}
