import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../../../components/graphics/Icon';
import { Card } from '../../../../components/layout/Card';
import { Column } from '../../../../components/layout/Flex';
import { AppText } from '../../../../components/text/AppText';
import { SectionTitle } from '../../../../components/text/SectionTitle';
import { ScrollRefContext } from '../../../../context/ScrollRefContext';
import { GAP } from '../../../../theme/metrics';
import { useColors } from '../../../../theme/themes';
import { OptionDescription } from '../../OptionDescription';
import { getOptionLabel } from '../../pollOptions';
import type { BallotProps } from '../definition';
import { RankedOption } from './RankedOption';

export function RankedBallot({ poll, draft: { optionIds }, onChange }: BallotProps<'ranked'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const scrollRef = useContext(ScrollRefContext);
  const unrankedOptions = poll.options.filter(({ id }) => !optionIds.includes(id));
  const omitOption = (optionId: string) => optionIds.filter((id) => id !== optionId);

  function moveOption(optionId: string, newIndex: number) {
    const otherIds = omitOption(optionId);
    onChange({
      optionIds: [...otherIds.slice(0, newIndex), optionId, ...otherIds.slice(newIndex)],
    });
  }

  function renderRankedOption({ item: optionId }: { item: string }) {
    const index = optionIds.indexOf(optionId);
    return (
      <RankedOption
        label={getOptionLabel(poll, optionId)}
        index={index}
        isLast={index === optionIds.length - 1}
        onMove={(newIndex) => moveOption(optionId, newIndex)}
        onRemove={() => onChange({ optionIds: omitOption(optionId) })}
      />
    );
  }

  return (
    <Column gap={8}>
      <AppText color="neutral">
        {t(poll.config.seatCount > 1 ? 'seats.stv.instructions' : 'ballots.rankedInstructions')}
      </AppText>
      {optionIds.length > 0 && (
        <>
          <SectionTitle title={t('ballots.ranking')} />
          <Sortable.Grid
            customHandle
            columns={1}
            rowGap={8}
            activeItemScale={1.02}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scrollRef}
            data={optionIds}
            renderItem={renderRankedOption}
            onDragEnd={({ data }) => onChange({ optionIds: data })}
          />
        </>
      )}
      {unrankedOptions.length > 0 && <SectionTitle title={t('ballots.unranked')} />}
      {unrankedOptions.map(({ id, label, description }) => (
        <Card
          key={id}
          gap={GAP}
          style={styles.option}
          onPress={() => onChange({ optionIds: [...optionIds, id] })}
        >
          <View style={[styles.emptyRank, { borderColor: colors.neutral }]}>
            <Icon name="plus" color="neutral" size={18} />
          </View>
          <Column gap={0} fill>
            <AppText variant="label">{label}</AppText>
            <OptionDescription text={description} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', padding: 13 },
  emptyRank: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: 16,
  },
});
