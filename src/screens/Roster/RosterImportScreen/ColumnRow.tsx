import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportColumn, ImportField } from '../../../api/schema';
import { Icon } from '../../../components/graphics/Icon';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { ChoiceSheet } from '../../../components/overlays/ChoiceSheet';
import { AppText, Caption } from '../../../components/text/AppText';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';

const FIELDS: ImportField[] = [
  'skip',
  'display_name',
  'first_name',
  'last_name',
  'household',
  'building',
  'email',
  'language',
  'sub_community',
  'is_voting',
  'is_designated_voter',
];

type ColumnRowProps = ImportColumn & { index: number; onChange(field: ImportField): void };

export function ColumnRow({ index, header, samples, field, onChange }: ColumnRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const maxWidth = useIsNarrow() ? '100%' : 190;
  const [isOpen, setIsOpen] = useState(false);
  const title = header || t('rosterImport.untitledColumn', { number: index + 1 });

  return (
    <>
      <ListRow
        title={title}
        badge={
          <Row gap={4} style={[styles.field, { maxWidth, borderColor: colors.outline }]}>
            <AppText variant="control" color={field === 'skip' ? 'neutral' : 'text'}>
              {t(`rosterFields.${field}`)}
            </AppText>
            <Icon name="chevron-down" color="neutral" size={18} />
          </Row>
        }
        onPress={() => setIsOpen(true)}
      >
        {/* joinDetails would impose the interface's direction, and truncate a sample's start. */}
        <Caption numberOfLines={1}>{samples.join(' · ')}</Caption>
      </ListRow>
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={FIELDS.map((value) => ({ value, label: t(`rosterFields.${value}`) }))}
          value={field}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 36,
    paddingStart: 14,
    paddingEnd: 10,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
