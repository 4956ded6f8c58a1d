import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_500Medium } from '@expo-google-fonts/rubik/500Medium';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';
import { StyleSheet } from 'react-native';

export const FONT_FILES = {
  Rubik_400Regular,
  Rubik_500Medium,
  Rubik_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export const FONTS = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semibold: 'Rubik_600SemiBold',
};

export const TEXT_STYLES = StyleSheet.create({
  wordmark: { fontFamily: FONTS.semibold, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 29 },
  title: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  badge: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 17 },
});

export type TextVariant = keyof typeof TEXT_STYLES;
