import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton, Dialog, Portal } from 'react-native-paper';
import { GAP, RADIUS } from '../theme/metrics';
import { TEXT_STYLES } from '../theme/typography';

type PickerDialogProps = PropsWithChildren<{ onConfirm(): void; onDismiss(): void }>;

export function PickerDialog({ children, onConfirm, onDismiss }: PickerDialogProps) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <View style={styles.picker}>{children}</View>
        <Dialog.Actions>
          <PaperButton labelStyle={TEXT_STYLES.button} onPress={onDismiss}>
            {t('common.cancel')}
          </PaperButton>
          <PaperButton labelStyle={TEXT_STYLES.button} onPress={onConfirm}>
            {t('common.done')}
          </PaperButton>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet, marginHorizontal: 8 },
  picker: { alignItems: 'center', marginBottom: GAP },
});
