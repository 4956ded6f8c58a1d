import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConflictChoice } from '../../hooks/useMergedSave';
import type { Conflict } from '../../utils/merge';
import { Button } from '../buttons/Button';
import { ChoiceCard } from '../inputs/ChoiceList';
import { Column } from '../layout/Flex';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../text/AppText';
import { UserText } from '../text/UserText';

const SIDES = ['savedValue', 'ownValue'] as const;
type Side = (typeof SIDES)[number];

function ValueText({ value }: { value: Conflict[Side] }) {
  const { t } = useTranslation();
  if (typeof value === 'boolean') {
    return <AppText>{value ? t('conflicts.on') : t('conflicts.off')}</AppText>;
  }
  if (value === '') return <AppText color="neutral">{t('conflicts.empty')}</AppText>;
  return <UserText>{value}</UserText>;
}

/** Shows both values of each field that another organizer has changed too. */
export function ConflictSheet({ conflicts, resolve }: ConflictChoice) {
  const { t } = useTranslation();
  const [sidesByLabel, setSidesByLabel] = useState<Record<string, Side>>({});

  return (
    <BottomSheet title={t('conflicts.title')} onClose={() => resolve(null)}>
      <AppText color="neutral">{t('conflicts.message')}</AppText>
      {conflicts.map((conflict) => (
        <Column key={conflict.label} role="radiogroup" aria-label={conflict.label} gap={8}>
          <AppText variant="label">{conflict.label}</AppText>
          {SIDES.map((side) => (
            <ChoiceCard
              key={side}
              role="radio"
              label={t(`conflicts.${side}`)}
              isChecked={sidesByLabel[conflict.label] === side}
              onPress={() => setSidesByLabel({ ...sidesByLabel, [conflict.label]: side })}
            >
              <ValueText value={conflict[side]} />
            </ChoiceCard>
          ))}
        </Column>
      ))}
      <Button
        label={t('common.save')}
        isDisabled={conflicts.some(({ label }) => !sidesByLabel[label])}
        onPress={() =>
          resolve(conflicts.filter(({ label }) => sidesByLabel[label] === 'savedValue'))
        }
      />
      <Button variant="text" label={t('conflicts.keepEditing')} onPress={() => resolve(null)} />
    </BottomSheet>
  );
}
