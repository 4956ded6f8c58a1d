import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useIsRtl } from '../context/AdaptersContext';
import { useAppSelector } from '../hooks/useStore';
import { selectIsRestored } from '../reducers/session';
import { useNavigationTheme } from '../theme/themes';
import { RootStack } from './RootStack';

export function RootNavigation({ onReady }: { onReady(): void }) {
  const theme = useNavigationTheme();
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  const isRestored = useAppSelector(selectIsRestored);
  if (!isRestored) return null;

  return (
    <NavigationContainer theme={theme} direction={direction} onReady={onReady}>
      <StatusBar style="auto" />
      <RootStack />
    </NavigationContainer>
  );
}
