import type { PollUpdate } from '../../../api/schema';
import { parseNonNegativeInteger } from '../../../utils/numbers';
import type { PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';

export function buildPollContent(values: PollValues): PollUpdate {
  const { kind, question, description, anonymous, liveResults, closesAt } = values;
  const { editor } = getKindDefinition(kind);
  return {
    kind,
    question,
    description,
    electorate: 'members',
    paperBallots: false,
    anonymous,
    liveResults,
    closesAt,
    options: editor.options.buildOptions(values),
    config: editor.buildConfig(values),
    quorumPercent: parseNonNegativeInteger(values.quorumPercent).value ?? null,
    opensAt: values.opensLater ? values.opensAt : null,
  };
}
