import { useTranslation } from 'react-i18next';
import { TextLink } from '../../../../components/buttons/TextLink';
import { Badge } from '../../../../components/graphics/Badge';
import { RowGroup } from '../../../../components/layout/Card';
import { Row, SpreadRow } from '../../../../components/layout/Flex';
import { AppText, Caption } from '../../../../components/text/AppText';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { formatNumber } from '../../../../i18n/formatNumbers';
import { getShare } from '../../../../utils/numbers';
import { OptionPanel } from '../../OptionPanel';
import { getOptionLabel } from '../../pollOptions';
import { StackedBar } from '../../results/StackedBar';
import type { ChartProps } from '../definition';

function NetScoreBadge({ score }: { score: number }) {
  if (score === 0) return <Badge tone="neutral" label="0" />;
  return (
    <Badge
      tone={score > 0 ? 'green' : 'red'}
      icon={score > 0 ? 'thumb-up' : 'thumb-down'}
      label={formatNumber(score)}
    />
  );
}

export function FeedbackResult({ poll, tally, rows }: ChartProps<'feature_feedback'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const highestVoteCount = Math.max(
    ...tally.options.map(({ upCount, downCount }) => upCount + downCount),
  );

  return (
    <RowGroup>
      {tally.options.map(({ optionId, upCount, downCount, netScore, commentCount }, index) => {
        const label = getOptionLabel(poll, optionId);
        return (
          <OptionPanel key={optionId} gap={8}>
            <Row>
              <AppText variant="label" fill>
                {label}
              </AppText>
              <NetScoreBadge score={netScore} />
            </Row>
            <StackedBar
              segments={[
                { color: 'green', share: getShare(upCount, highestVoteCount) },
                { color: 'red', share: getShare(downCount, highestVoteCount) },
              ]}
            />
            <SpreadRow>
              <Caption>{rows[index]?.valueText}</Caption>
              {commentCount > 0 && (
                <TextLink
                  label={t('results.commentCount', { count: commentCount })}
                  onPress={() => navigation.navigate('PollComments', { pollId: poll.id, optionId })}
                />
              )}
            </SpreadRow>
          </OptionPanel>
        );
      })}
    </RowGroup>
  );
}
