import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { LanguageSheet } from '../../../components/content/LanguageSheet';
import { BrandMark } from '../../../components/graphics/BrandMark';
import { Icon } from '../../../components/graphics/Icon';
import { Column } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { useAppSelector } from '../../../hooks/useStore';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { selectLanguage } from '../../../reducers/preferences';
import { TOUCH_TARGET } from '../../../theme/metrics';

export function BrandPanel({ isCollapsed }: { isCollapsed: boolean }) {
  const { t } = useTranslation();
  const language = useAppSelector(selectLanguage);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <View style={styles.panel}>
      <Touchable
        aria-label={t('settings.language')}
        style={styles.language}
        onPress={() => setIsChoosingLanguage(true)}
      >
        <Icon name="translate" color="onBrandSecondary" size={18} />
        <AppText variant="label" color="onBrandSecondary">
          {LANGUAGE_NAMES[language]}
        </AppText>
      </Touchable>
      {!isCollapsed && (
        <Column style={styles.brand}>
          <BrandMark />
          <AppText color="onBrandSecondary" maxFontSizeMultiplier={1.2} style={styles.tagline}>
            {t('auth.tagline')}
          </AppText>
        </Column>
      )}
      {isChoosingLanguage && <LanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 24, paddingTop: 8 },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 6,
    minHeight: TOUCH_TARGET,
  },
  brand: { paddingTop: 52, paddingBottom: 40 },
  tagline: { maxWidth: 300, fontSize: 19, lineHeight: 27 },
});
