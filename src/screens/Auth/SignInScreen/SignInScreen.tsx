import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../../constants/routes';
import { useAdapters } from '../../../context/AdaptersContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectSignInLink, signInLinkHandled } from '../../../reducers/links';
import { NO_SERVER_URL } from '../../../servers/connection';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';
import { useSignInProgress } from '../useSignInProgress';
import { BrandPanel } from './BrandPanel';
import { EmailForm } from './EmailForm';
import { FirstServerForm } from './FirstServerForm';
import { ServerFooter } from './ServerFooter';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { apiUrl } = useAdapters();
  const dispatch = useAppDispatch();
  const signInLink = useAppSelector(selectSignInLink);
  const progress = useSignInProgress();

  const resumeCodeEntry = useEffectEvent(() => {
    if (progress.isAwaitingCode) navigation.navigate('SignInCode', { email: progress.email });
  });
  useEffect(() => resumeCodeEntry(), []);

  useEffect(() => {
    if (!signInLink) return;
    navigation.push('SignInCode', signInLink);
    dispatch(signInLinkHandled());
  }, [dispatch, navigation, signInLink]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.brand, paddingTop: insets.top }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <BrandPanel isCollapsed={isKeyboardVisible} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom + 20 },
          ]}
        >
          {apiUrl === NO_SERVER_URL ? (
            <FirstServerForm />
          ) : (
            <>
              <EmailForm onContinue={(email) => navigation.navigate('SignInCode', { email })} />
              <ServerFooter />
            </>
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    paddingHorizontal: 20,
    paddingTop: 28,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
});
