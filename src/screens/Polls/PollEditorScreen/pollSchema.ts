import dayjs from 'dayjs';
import { z } from 'zod';
import { LIMITS } from '../../../api/limits';
import { i18n } from '../../../i18n';
import { checkTranslations } from '../../../utils/translationValues';
import { addFieldError, findIntegerRangeError, findLengthError } from '../../../utils/validation';
import type { PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';
import { getPollWording } from './buildPollContent';
import { listPollTextFields } from './pollTranslations';

function checkPollValues(values: PollValues, context: z.RefinementCtx): void {
  const limits = LIMITS.PollCreate;
  const quorum = values[values.quorumFieldName].trim();
  const closesAt = dayjs(values.closesAt);
  const opensInPast = values.opensLater && dayjs().isAfter(values.opensAt);
  const isScheduleValid =
    closesAt.isAfter(dayjs()) && (!values.opensLater || closesAt.isAfter(values.opensAt));

  addFieldError(context, ['question'], findLengthError(values.question, limits.question));
  addFieldError(context, ['description'], findLengthError(values.description, limits.description));
  addFieldError(
    context,
    [values.quorumFieldName],
    quorum && findIntegerRangeError(quorum, limits[values.quorumFieldName]),
  );
  addFieldError(context, ['opensAt'], opensInPast && i18n.t('pollEditor.opensInPast'));
  addFieldError(
    context,
    ['closesAt'],
    !isScheduleValid && !values.agendaItemId && i18n.t('pollEditor.invalidSchedule'),
  );

  const { editor } = getKindDefinition(values.kind);
  editor.options.checkOptions(values, context);
  editor.checkConfig?.(values, context);
  checkTranslations(values, listPollTextFields(getPollWording(values)), context);
}

export const POLL_SCHEMA = z.custom<PollValues>().superRefine(checkPollValues);
