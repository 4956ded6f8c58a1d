import { openURL } from 'expo-linking';
import { StyleSheet, Text } from 'react-native';
import { useIsRtl } from '../../context/AdaptersContext';
import { useColors } from '../../theme/themes';
import { isRtlText, splitLinks } from '../../utils/text';
import { AppText, type AppTextProps } from './AppText';

type UserTextProps = Omit<AppTextProps, 'children'> & { children: string; hasLinks?: boolean };

/** A paragraph that a member wrote. It keeps its own direction in either layout. */
export function UserText({ children, hasLinks, ...textProps }: UserTextProps) {
  const colors = useColors();
  const isRtl = isRtlText(children);
  const align = isRtl === useIsRtl() ? 'start' : 'end';

  function renderPart({ text, isLink }: { text: string; isLink: boolean }, index: number) {
    if (!isLink) return text;
    return (
      <Text
        key={index}
        role="link"
        style={[styles.link, { color: colors.primary }]}
        onPress={() => openURL(text)}
      >
        {text}
      </Text>
    );
  }

  return (
    <AppText align={align} style={{ writingDirection: isRtl ? 'rtl' : 'ltr' }} {...textProps}>
      {hasLinks ? splitLinks(children).map(renderPart) : children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
