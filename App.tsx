import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { DeviceAdapters } from './src/adapters/types';
import { ActiveServerProviders } from './src/components/ActiveServerProviders';
import { RootNavigation } from './src/navigations/RootNavigation';
import { ServerRegistry } from './src/servers/registry';
import { FONT_FILES } from './src/theme/typography';

void SplashScreen.preventAutoHideAsync();

type AppProps = { adapters: DeviceAdapters };

export function App({ adapters }: AppProps) {
  const [registry] = useState(() => new ServerRegistry(adapters));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void registry.start();
    return () => registry.stop();
  }, [registry]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ActiveServerProviders registry={registry}>
      <RootNavigation onReady={SplashScreen.hide} />
    </ActiveServerProviders>
  );
}
