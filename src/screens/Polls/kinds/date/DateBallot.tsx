import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/layout/Card';
import { Column, Row } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import type { TonedIcon } from '../../../../constants/icons';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import type { Availability } from '../../ballots/ballotDraft';
import { IconChoice } from '../../ballots/IconChoice';
import { OptionPanel } from '../../OptionPanel';
import { formatOption } from '../../pollOptions';
import type { BallotProps } from '../definition';
import { SlotLabel } from './SlotLabel';

const AVAILABILITY_CHOICES: (TonedIcon & { choice: Availability })[] = [
  { choice: 'yes', icon: 'check', tone: 'green' },
  { choice: 'maybe', icon: 'help', tone: 'amber' },
  { choice: 'no', icon: 'close', tone: 'red' },
];

export function DateBallot({ poll, draft: { availability }, onChange }: BallotProps<'date'>) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const SlotLayout = isNarrow ? Column : Row;
  return (
    <>
      <AppText color="neutral">{t('ballots.dateInstructions')}</AppText>
      <RowGroup>
        {poll.options.map((option) => (
          <OptionPanel key={option.id}>
            <SlotLayout gap={8}>
              <SlotLabel option={option} />
              <Row gap={5} role="radiogroup">
                {AVAILABILITY_CHOICES.map(({ choice, ...icon }) => (
                  <IconChoice
                    key={choice}
                    {...icon}
                    fill={isNarrow}
                    label={`${formatOption(option)}: ${t(`ballots.choices.${choice}`)}`}
                    isChecked={availability[option.id] === choice}
                    onPress={() =>
                      onChange({ availability: { ...availability, [option.id]: choice } })
                    }
                  />
                ))}
              </Row>
            </SlotLayout>
          </OptionPanel>
        ))}
      </RowGroup>
    </>
  );
}
