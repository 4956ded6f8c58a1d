import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { parseUrlSetting } from './src/utils/urls';

const defaultApiUrl = parseUrlSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
const legacyApiUrl = parseUrlSetting(
  'EXPO_PUBLIC_LEGACY_API_URL',
  process.env.EXPO_PUBLIC_LEGACY_API_URL,
);
const adapters = createDeviceAdapters({ defaultApiUrl, legacyApiUrl, allowsHttp: false });

registerRootComponent(() => createElement(App, { adapters }));
