import type { TargetType } from '../../api/schema';
import { i18n } from '../../i18n';

export function describeHideEffect(targetType: TargetType): string {
  return targetType === 'comment'
    ? i18n.t('moderation.hideCommentMessage')
    : i18n.t('moderation.hideMessage');
}
