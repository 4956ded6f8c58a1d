import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PollKind } from '../../../api/schema';
import { Icon } from '../../../components/graphics/Icon';
import { SelectableCard } from '../../../components/inputs/SelectableCard';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { POLL_KINDS } from '../kinds';
import { KIND_GROUPS } from '../kinds/definition';
import type { PollStepProps } from './stepProps';

const KINDS = Object.keys(POLL_KINDS) as PollKind[];

export function KindStep({ form, onComplete }: PollStepProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const cellWidth = useIsNarrow() ? '100%' : '50%';

  function selectKind(kind: PollKind) {
    onChange(kind);
    onComplete();
  }

  return KIND_GROUPS.map((group) => (
    <Column key={group} gap={8}>
      <SectionTitle title={t(`pollEditor.groups.${group}`)} />
      <View style={styles.grid}>
        {KINDS.filter((kind) => POLL_KINDS[kind].group === group).map((kind) => (
          <View key={kind} style={[styles.cell, { width: cellWidth }]}>
            <SelectableCard
              isChecked={kind === value}
              style={styles.card}
              onPress={() => selectKind(kind)}
            >
              <Row gap={6}>
                <Icon name={POLL_KINDS[kind].icon} color="primary" size={20} />
                <AppText variant="control" fill>
                  {t(`pollKinds.${kind}.name`)}
                </AppText>
              </Row>
              <Caption>{t(`pollKinds.${kind}.hint`)}</Caption>
            </SelectableCard>
          </View>
        ))}
      </View>
    </Column>
  ));
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  card: { flexGrow: 1, gap: 2, paddingVertical: 10 },
});
