import type { PollUpdate } from '../../../api/schema';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import type { PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';

export function buildPollContent(values: PollValues): PollUpdate {
  const { kind, question, description, anonymous, liveResults, closesAt } = values;
  const { electorate, paperBallots, quorumFieldName } = values;
  const quorum = parseNonNegativeInteger(values[quorumFieldName]).value ?? null;
  const { editor } = getKindDefinition(kind);
  return {
    kind,
    question,
    description,
    electorate,
    paperBallots,
    anonymous: anonymous || paperBallots,
    liveResults: liveResults && !paperBallots,
    closesAt,
    options: editor.options.buildOptions(values),
    config: editor.buildConfig(values),
    quorumPercent: quorumFieldName === 'quorumPercent' ? quorum : null,
    quorumCount: quorumFieldName === 'quorumCount' ? quorum : null,
    opensAt: values.opensLater ? values.opensAt : null,
  };
}
