import { Platform } from 'react-native';

/** The numeric pads of iOS have no minus sign. */
export const SIGNED_DECIMAL_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Shows Latin letters on a phone whose keyboard is Arabic or Cyrillic. */
export const LATIN_KEYBOARD = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';
