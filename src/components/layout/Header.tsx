import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { closeScreen } from '../../utils/navigation';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { Row } from './Flex';

type HeaderProps = PropsWithChildren<{
  title?: string;
  /** Editors close with a cross instead of going back with an arrow. */
  isEditor?: boolean;
  onBack?(): void;
}>;

export function Header({ title, isEditor, onBack, children }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Row gap={0} style={styles.header}>
      <IconButton
        icon={isEditor ? 'close' : 'arrow-left'}
        label={t(isEditor ? 'common.close' : 'common.back')}
        onPress={onBack ?? (() => closeScreen(navigation))}
      />
      {title !== undefined && (
        <AppText variant="title" role="heading" fill numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      )}
      {children}
    </Row>
  );
}

export function TabHeader({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Row wrap={title !== undefined} style={[styles.header, styles.tabHeader]}>
      {title !== undefined && <AppText variant="display">{title}</AppText>}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: 4, paddingTop: 4 },
  title: { marginEnd: 8 },
  tabHeader: {
    paddingHorizontal: SCREEN_MARGIN,
    justifyContent: 'space-between',
    alignContent: 'center',
    rowGap: 0,
  },
});
