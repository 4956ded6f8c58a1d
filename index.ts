import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';
import { requireHttpsUrl } from './src/utils/urls';

const adapters = createDeviceAdapters(requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL));

registerRootComponent(() => createElement(App, { adapters }));
