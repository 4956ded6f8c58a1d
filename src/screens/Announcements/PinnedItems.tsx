import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Pin } from '../../api/schema';
import { Touchable } from '../../components/buttons/Touchable';
import { IconTile } from '../../components/graphics/Tile';
import { Column } from '../../components/layout/Flex';
import { AppText, Caption } from '../../components/text/AppText';
import { FEATURE_ICONS } from '../../constants/icons';
import { useOpenContent } from '../../hooks/useOpenContent';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';

const PIN_ICONS = {
  announcement: FEATURE_ICONS.announcements,
  thread: FEATURE_ICONS.discussions,
  file: FEATURE_ICONS.files,
};

export function PinnedItems({ pins }: { pins: Pin[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const openContent = useOpenContent();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {pins.map(({ type, id, title }) => (
        <Touchable
          key={`${type}:${id}`}
          role="link"
          style={[styles.pin, { backgroundColor: colors.surface, borderColor: colors.outline }]}
          onPress={() => openContent(type, id)}
        >
          <IconTile {...PIN_ICONS[type]} />
          <Column gap={0} style={styles.text}>
            <AppText variant="control" numberOfLines={1}>
              {title}
            </AppText>
            <Caption numberOfLines={1}>{t('pins.label')}</Caption>
          </Column>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN },
  pin: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 9,
    paddingEnd: 14,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  text: { maxWidth: 200 },
});
