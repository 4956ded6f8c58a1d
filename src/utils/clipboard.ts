import * as Clipboard from 'expo-clipboard';
import { i18n } from '../i18n';
import { showSuccessToast } from './feedback';

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  showSuccessToast(i18n.t('common.copied'));
}
