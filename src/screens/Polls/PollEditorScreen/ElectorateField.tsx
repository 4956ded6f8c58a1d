import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Electorate, ElectorateSizes } from '../../../api/schema';
import { SelectField } from '../../../components/inputs/SelectField';
import { Notice } from '../../../components/states/Notice';
import type { PollFieldsProps } from '../editor/pollValues';

type ElectorateFieldProps = PollFieldsProps & { sizes: ElectorateSizes | undefined };

const ELECTORATES: Electorate[] = ['members', 'roster', 'households'];

/** Renders nothing in a community without a roster. */
export function ElectorateField({ control, sizes }: ElectorateFieldProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'electorate' }).field;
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
        hint={t('electorates.hint')}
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
