import { openURL } from 'expo-linking';
import { i18n } from '../i18n';
import { showErrorToast } from './feedback';

/** `openURL` rejects if no installed app handles `url`, as for `mailto:` without a mail app. */
export async function openExternalLink(url: string): Promise<void> {
  try {
    await openURL(url);
  } catch {
    showErrorToast(i18n.t('errors.noAppForLink'));
  }
}
