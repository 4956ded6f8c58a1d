import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { TonedIcon } from '../../constants/icons';
import { Illustration } from '../graphics/Illustration';
import { Column } from '../layout/Flex';
import { AppText } from '../text/AppText';

/** With larger text, the illustration would push the next step off the screen. */
const MAX_ILLUSTRATED_FONT_SCALE = 1.5;

type EmptyStateProps = PropsWithChildren<TonedIcon & { title: string; message: string }>;

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={styles.container}>
      {fontScale <= MAX_ILLUSTRATED_FONT_SCALE && <Illustration icon={icon} tone={tone} />}
      <AppText variant="headline" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="neutral" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Column>
  );
}

export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 40,
  },
  title: { marginTop: 8 },
  message: { marginBottom: 8 },
});
