import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Adapters } from './src/adapters/types';
import { AppProviders } from './src/components/AppProviders';
import { RootNavigation } from './src/navigations/RootNavigation';
import { createStore } from './src/store';
import { FONT_FILES } from './src/theme/typography';

void SplashScreen.preventAutoHideAsync();

type AppProps = { adapters: Adapters };

export function App({ adapters }: AppProps) {
  const [store] = useState(() => createStore(adapters));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => store.startSagas(), [store]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders adapters={adapters} store={store}>
      <RootNavigation onReady={SplashScreen.hide} />
    </AppProviders>
  );
}
