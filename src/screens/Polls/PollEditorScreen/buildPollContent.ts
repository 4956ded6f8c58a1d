import type { PollUpdate } from '../../../api/schema';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import type { PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';
import { buildPollTextContent, type PollWording } from './pollTranslations';

export function getPollWording(values: PollValues): PollWording {
  const options = getKindDefinition(values.kind).editor.options.buildOptions(values);
  return { question: values.question, description: values.description, options };
}

export function buildPollContent(values: PollValues): PollUpdate {
  const { kind, anonymous, liveResults, closesAt } = values;
  const { electorate, paperBallots, quorumFieldName } = values;
  const quorum = parseNonNegativeInteger(values[quorumFieldName]).value ?? null;
  const { editor } = getKindDefinition(kind);
  const wording = getPollWording(values);
  return {
    kind,
    ...wording,
    ...buildPollTextContent(values, wording),
    electorate,
    paperBallots,
    anonymous: anonymous || paperBallots,
    liveResults: liveResults && !paperBallots,
    closesAt,
    config: editor.buildConfig(values),
    quorumPercent: quorumFieldName === 'quorumPercent' ? quorum : null,
    quorumCount: quorumFieldName === 'quorumCount' ? quorum : null,
    opensAt: values.opensLater ? values.opensAt : null,
  };
}
