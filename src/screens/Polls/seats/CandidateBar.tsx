import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/graphics/Avatar';
import { Badge } from '../../../components/graphics/Badge';
import { ProgressBar } from '../../../components/graphics/ProgressBar';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import type { IconName } from '../../../constants/icons';
import type { ColorName, Tone } from '../../../theme/colors';
import { GrowingBar } from '../results/GrowingBar';
import { ValueRow } from '../results/ValueRow';

/** `leading` replaces `elected` while the poll is open. */
export type CandidateStatus = 'elected' | 'leading' | 'tied' | 'excluded';

const APPEARANCES: Record<CandidateStatus, { tone: Tone; bar: ColorName; icon?: IconName }> = {
  elected: { tone: 'green', bar: 'primary', icon: 'check' },
  leading: { tone: 'primary', bar: 'primary' },
  tied: { tone: 'amber', bar: 'amber' },
  excluded: { tone: 'red', bar: 'secondaryBar', icon: 'close' },
};

type CandidateBarProps = {
  label: string;
  valueText: string;
  share: number;
  status?: CandidateStatus;
  isOwn?: boolean;
  markerShare?: number;
};

export function CandidateBar({ label, valueText, status, isOwn, ...barProps }: CandidateBarProps) {
  const { t } = useTranslation();
  const appearance = status && APPEARANCES[status];
  return (
    <Row gap={10}>
      <Avatar user={{ displayName: label }} size={36} />
      <Column gap={4} fill>
        <ValueRow value={<Caption>{valueText}</Caption>}>
          <AppText variant="label">{label}</AppText>
          {status && (
            <Badge
              tone={appearance?.tone}
              icon={appearance?.icon}
              label={t(`seats.statuses.${status}`)}
            />
          )}
          {isOwn && <Badge tone="blue" label={t('ballots.yourVote')} />}
        </ValueRow>
        <GrowingBar>
          <ProgressBar color={appearance?.bar ?? 'secondaryBar'} {...barProps} />
        </GrowingBar>
      </Column>
    </Row>
  );
}
