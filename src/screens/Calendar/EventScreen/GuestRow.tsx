import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { RowGroup } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/layout/ListRow';
import { AppText } from '../../../components/text/AppText';
import { formatNumber } from '../../../i18n/formatNumbers';

type GuestRowProps = { guestCount: number; maximum: number; onChange(guestCount: number): void };

export function GuestRow({ guestCount, maximum, onChange }: GuestRowProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t('guests.title')}
        subtitle={t('guests.limit', { maximum })}
        badge={
          <Row gap={8}>
            <IconButton
              icon="minus"
              color="primary"
              background="primaryContainer"
              label={t('guests.remove')}
              isDisabled={guestCount === 0}
              onPress={() => onChange(guestCount - 1)}
            />
            <AppText variant="label" aria-live="polite">
              {formatNumber(guestCount)}
            </AppText>
            <IconButton
              icon="plus"
              color="primary"
              background="primaryContainer"
              label={t('guests.add')}
              isDisabled={guestCount >= maximum}
              onPress={() => onChange(guestCount + 1)}
            />
          </Row>
        }
      />
    </RowGroup>
  );
}
