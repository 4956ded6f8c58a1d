import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { CoverImage } from '../../../components/covers/CoverImage';
import { CoverPicker } from '../../../components/covers/CoverPicker';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import type { DraftCover } from '../../../utils/covers';
import type { EventValues } from './eventForm';

export function CoverField({ control }: { control: Control<EventValues> }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange } = useController({ control, name: 'cover' }).field;

  function selectCover(cover: DraftCover) {
    setIsOpen(false);
    onChange(cover);
  }

  return (
    <>
      <RowGroup>{value && <CoverImage cover={value} />}</RowGroup>
      <Row wrap gap={8}>
        <Button
          fill
          isCompact
          variant="tonal"
          icon="image-outline"
          label={t(value ? 'covers.change' : 'covers.choose')}
          onPress={() => setIsOpen(true)}
        />
        {value && (
          <Button
            fill
            isCompact
            variant="text"
            label={t('covers.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isOpen && (
        <BottomSheet title={t('covers.choose')} onClose={() => setIsOpen(false)}>
          <CoverPicker value={value} onChange={selectCover} />
        </BottomSheet>
      )}
    </>
  );
}
