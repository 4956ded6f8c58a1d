import { type PropsWithChildren, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Confirmation, ConfirmContext } from '../../context/ConfirmContext';
import { useSession } from '../../context/SessionContext';
import { Button } from '../buttons/Button';
import { AppText } from '../text/AppText';
import { BottomSheet } from './BottomSheet';

type OpenConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };

export function ConfirmProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const userId = useSession().profile?.id;
  const [current, setCurrent] = useState<OpenConfirmation | null>(null);
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setCurrent({ ...confirmation, resolve })),
    [],
  );

  function closeWithAnswer(isConfirmed: boolean) {
    current?.resolve(isConfirmed);
    setCurrent(null);
  }

  // A confirmation can name private content, so it closes when its session ends.
  const cancelConfirmation = useEffectEvent(() => closeWithAnswer(false));
  useEffect(() => () => cancelConfirmation(), [userId]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {current && (
        <BottomSheet onClose={() => closeWithAnswer(false)}>
          <AppText variant="headline">{current.title}</AppText>
          <AppText color="neutral">{current.message}</AppText>
          <Button
            variant={current.variant ?? 'danger'}
            label={current.confirmLabel}
            onPress={() => closeWithAnswer(true)}
          />
          <Button
            variant="text"
            label={t('common.notNow')}
            onPress={() => closeWithAnswer(false)}
          />
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}
