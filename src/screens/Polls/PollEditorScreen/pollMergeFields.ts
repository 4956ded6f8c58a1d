import { i18n } from '../../../i18n';
import { formatDateTime } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import type { MergeField, MergeFields } from '../../../utils/merge';
import { buildTranslationMergeFields } from '../../../utils/translationValues';
import type { PollValues } from '../editor/pollValues';
import { getKindDefinition } from '../kinds';
import { formatOption } from '../pollOptions';
import { formatSeatCount } from '../seats/seatCount';
import { buildPollContent } from './buildPollContent';

function getBallotTerms(values: PollValues) {
  const { config, options = [] } = buildPollContent(values);
  return {
    config,
    labels: options.map((option) => joinDetails(formatOption(option), option.description)),
  };
}

function formatBallotTerms(values: PollValues): string {
  const { config, labels } = getBallotTerms(values);
  const configText = getKindDefinition(values.kind).ballot.describeConfig?.(config);
  return [i18n.t(`pollKinds.${values.kind}.name`), formatSeatCount(config), configText, ...labels]
    .filter(Boolean)
    .join('\n');
}

export function buildClosingTimeField(): MergeField<{ closesAt: string }> {
  return {
    label: i18n.t('pollEditor.closesAt'),
    formatValue: ({ closesAt }) => formatDateTime(closesAt),
  };
}

export function buildPollMergeFields(): MergeFields<PollValues> {
  // The kind, its options and its config are valid only together.
  const ballotTerms = {
    label: i18n.t('pollEditor.ballotTerms'),
    formatValue: formatBallotTerms,
    getContent: getBallotTerms,
  };
  const quorum: MergeField<PollValues> = {
    label: i18n.t('pollEditor.quorum'),
    formatValue: ({ quorumFieldName, quorumPercent, quorumCount }) =>
      quorumFieldName === 'quorumCount' ? quorumCount : quorumPercent && `${quorumPercent}%`,
  };
  const formattedDescription: MergeField<PollValues> = {
    label: i18n.t('common.optionalDescription'),
    formatValue: ({ description }) => description,
    getContent: ({ description, textFormat }) => [description, textFormat],
  };
  const opening: MergeField<PollValues> = {
    label: i18n.t('pollEditor.opensLater'),
    formatValue: ({ opensLater, opensAt }) => opensLater && formatDateTime(opensAt),
  };
  return {
    communityId: null,
    agendaItemId: null,
    question: { label: i18n.t('pollEditor.question'), formatValue: ({ question }) => question },
    description: formattedDescription,
    textFormat: formattedDescription,
    ...buildTranslationMergeFields(),
    kind: ballotTerms,
    options: ballotTerms,
    slots: ballotTerms,
    hasAllDaySlots: ballotTerms,
    maxChoices: ballotTerms,
    seatCount: ballotTerms,
    budgetTotal: ballotTerms,
    unit: ballotTerms,
    minimum: ballotTerms,
    maximum: ballotTerms,
    threshold: ballotTerms,
    thresholdBase: ballotTerms,
    electorate: {
      label: i18n.t('electorates.label'),
      formatValue: ({ electorate }) => i18n.t(`electorates.names.${electorate}`),
    },
    quorumFieldName: quorum,
    quorumPercent: quorum,
    quorumCount: quorum,
    paperBallots: {
      label: i18n.t('paperBallots.title'),
      formatValue: ({ paperBallots }) => paperBallots,
    },
    anonymous: { label: i18n.t('pollEditor.anonymous'), formatValue: ({ anonymous }) => anonymous },
    liveResults: {
      label: i18n.t('pollEditor.liveResults'),
      formatValue: ({ liveResults }) => liveResults,
    },
    opensLater: opening,
    opensAt: opening,
    closesAt: buildClosingTimeField(),
  };
}
