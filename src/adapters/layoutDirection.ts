import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirection } from './types';

const REQUESTED_DIRECTION_KEY = 'convoca.requestedDirection';

export const deviceLayoutDirection: LayoutDirection = {
  isRtl: I18nManager.isRTL,

  async applyDirection(isRtl) {
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);

    // Expo Go resets the direction on every load, which would otherwise reload forever.
    const direction = isRtl ? 'rtl' : 'ltr';
    if ((await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction) return;
    await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
    await reloadAppAsync('Layout direction changed');
  },
};
