import { Platform } from 'react-native';

/** The numeric pads of iOS have no minus sign. */
export const SIGNED_DECIMAL_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
