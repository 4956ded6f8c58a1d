import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PollKind } from '../../../api/schema';
import { Icon } from '../../../components/graphics/Icon';
import { SelectableCard } from '../../../components/inputs/SelectableCard';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { POLL_KIND_ICONS } from '../../../constants/icons';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { PollStepProps } from './SteppedForm';

const KIND_GROUPS = [
  { name: 'decide', kinds: ['yes_no', 'yes_no_abstain', 'single_choice', 'ranked'] },
  { name: 'prioritize', kinds: ['multiple_choice', 'approval', 'scoring', 'budget'] },
  { name: 'ask', kinds: ['date', 'likert', 'feature_feedback', 'numeric_estimate', 'open_text'] },
] as const;

export function KindStep({ form, onComplete }: PollStepProps) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const cellWidth = useIsNarrow() ? '100%' : '50%';

  function selectKind(kind: PollKind) {
    onChange(kind);
    onComplete();
  }

  return KIND_GROUPS.map(({ name, kinds }) => (
    <Column key={name} gap={8}>
      <SectionTitle title={t(`pollEditor.groups.${name}`)} />
      <View style={styles.grid}>
        {kinds.map((kind) => (
          <View key={kind} style={[styles.cell, { width: cellWidth }]}>
            <SelectableCard
              isChecked={kind === value}
              style={styles.card}
              onPress={() => selectKind(kind)}
            >
              <Row gap={6}>
                <Icon name={POLL_KIND_ICONS[kind]} color="primary" size={20} />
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
