import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PollOption } from '../../../api/schema';
import { IconTile } from '../../../components/graphics/Tile';
import { Column } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { AppText } from '../../../components/text/AppText';
import { OptionDescription } from '../OptionDescription';
import { formatOption } from '../pollOptions';

/** Keeps the descriptions readable once the ballot is no longer shown. */
export function OptionDescriptionsRow({ options }: { options: PollOption[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('optionDescriptions.title');
  return (
    <>
      <ListRow
        leading={<IconTile icon="text-box-outline" tone="primary" />}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <Column key={option.id} gap={2}>
              <AppText variant="label">{formatOption(option)}</AppText>
              <OptionDescription text={option.description} />
            </Column>
          ))}
        </BottomSheet>
      )}
    </>
  );
}
