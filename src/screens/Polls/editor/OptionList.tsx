import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Column, Row } from '../../../components/layout/Flex';

const MIN_OPTION_COUNT = 2;

type OptionListProps = {
  keys: string[];
  renderFields(index: number, label: string): ReactNode;
  onAdd(): void;
  onRemove(index: number): void;
};

/** The rows of an editable list of 2 to 30 options. */
export function OptionList({ keys, renderFields, onAdd, onRemove }: OptionListProps) {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      {keys.map((key, index) => {
        const name = t('pollEditor.option', { number: index + 1 });
        return (
          <Row key={key} gap={0}>
            <Column fill>{renderFields(index, name)}</Column>
            {keys.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="close"
                color="neutral"
                label={t('common.removeNamed', { name })}
                onPress={() => onRemove(index)}
              />
            )}
          </Row>
        );
      })}
      {keys.length < LIMITS.PollCreate.options.maxItems && (
        <Button
          isCompact
          variant="tonal"
          icon="plus"
          label={t('pollEditor.addOption')}
          onPress={onAdd}
        />
      )}
    </Column>
  );
}
