import { useTranslation } from 'react-i18next';
import type { ImportOptions } from '../../../api/roster';
import type { ImportField, ImportPreview } from '../../../api/schema';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { RowGroup } from '../../../components/layout/Card';
import { Notice } from '../../../components/states/Notice';
import { Caption } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { CountTiles } from '../CountTiles';
import { ColumnRow } from './ColumnRow';

type PreviewHeaderProps = {
  preview: ImportPreview;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
};

export function PreviewHeader({ preview, options, onChange }: PreviewHeaderProps) {
  const { t } = useTranslation();
  const newCount = preview.entries.filter(({ isNew }) => isNew).length;
  const existingCount = preview.entries.length - newCount;
  const problemCount = preview.problems.length;
  // A choice shows at once, while its preview is still loading.
  const columns = preview.columns.map((column, index) => ({
    ...column,
    field: options.columns?.[index] ?? column.field,
  }));

  function changeField(columnIndex: number, newField: ImportField) {
    const fields = columns.map(({ field }, index) => (index === columnIndex ? newField : field));
    onChange({ ...options, columns: fields });
  }

  return (
    <>
      <CountTiles
        tiles={[
          { count: newCount, label: t('rosterImport.new'), tone: 'green' },
          { count: existingCount, label: t('rosterImport.existing'), tone: 'primary' },
          {
            count: problemCount,
            label: t('rosterImport.toCheck'),
            tone: problemCount > 0 ? 'red' : 'neutral',
          },
        ]}
      />
      {!preview.hasNameColumn && (
        <Notice icon="table-column" tone="amber" message={t('rosterImport.chooseNameColumn')} />
      )}
      <SectionTitle title={t('rosterImport.columns')} />
      <RowGroup>
        {!preview.isHeaderRecognized && (
          <SwitchRow
            label={t('rosterImport.hasHeader')}
            value={options.hasHeader ?? false}
            onChange={(hasHeader) => onChange({ ...options, hasHeader })}
          />
        )}
        {columns.map((column, index) => (
          <ColumnRow
            key={index}
            index={index}
            {...column}
            onChange={(field) => changeField(index, field)}
          />
        ))}
      </RowGroup>
      <Caption>{t('rosterImport.storageHint')}</Caption>
      {problemCount > 0 && <SectionTitle title={t('rosterImport.problemsTitle')} />}
      {problemCount > 0 && <Caption>{t('rosterImport.problemsHint')}</Caption>}
    </>
  );
}
