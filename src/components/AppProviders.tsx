import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Adapters } from '../adapters/types';
import { AdaptersContext } from '../context/AdaptersContext';
import { SessionProvider } from '../context/SessionContext';
import { i18n } from '../i18n';
import type { AppStore } from '../store';
import { DARK_THEME, LIGHT_THEME } from '../theme/themes';
import { ConfirmProvider } from './overlays/ConfirmProvider';
import { SheetHost } from './overlays/SheetHost';
import { ToastHost } from './overlays/ToastHost';

type AppProvidersProps = PropsWithChildren<{ adapters: Adapters; store: AppStore }>;

export function AppProviders({ adapters, store, children }: AppProvidersProps) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AdaptersContext value={adapters}>
              <StoreProvider store={store}>
                <SessionProvider>
                  <PaperProvider theme={theme}>
                    {/* No screen, sheet or component state survives a change of server. */}
                    <SheetHost key={adapters.apiUrl}>
                      <ConfirmProvider>{children}</ConfirmProvider>
                    </SheetHost>
                    <ToastHost />
                  </PaperProvider>
                </SessionProvider>
              </StoreProvider>
            </AdaptersContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
