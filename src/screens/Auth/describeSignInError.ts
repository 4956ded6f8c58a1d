import { i18n } from '../../i18n';
import { describeError, getFailureCode } from '../../utils/errors';

export function describeSignInError(error: unknown): string {
  switch (getFailureCode(error)) {
    case 'invalid_input':
      return i18n.t('auth.invalidEmail');
    case 'offline':
      return i18n.t('auth.serverUnreachable');
    case 'rate_limited':
      return i18n.t('auth.tooManyCodes');
    default:
      return describeError(error);
  }
}
