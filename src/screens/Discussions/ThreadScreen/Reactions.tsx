import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ReactionCount, ReactionKind } from '../../../api/schema';
import { GuardedTouchable } from '../../../components/buttons/GuardedTouchable';
import { Row } from '../../../components/layout/Flex';
import { AppText } from '../../../components/text/AppText';
import { formatNumber } from '../../../i18n/formatNumbers';
import { joinDetails } from '../../../i18n/joinDetails';
import { RADIUS, TOUCH_TARGET } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';
import { REACTION_KINDS, ReactionEmoji } from '../ReactionEmoji';

type ReactionsProps = { reactions: ReactionCount[]; onPress(kind: ReactionKind): void };

export function ReactionChips({ reactions, onPress }: ReactionsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (reactions.length === 0) return null;

  function renderChip({ kind, count, isOwn }: ReactionCount) {
    const chipColors = isOwn
      ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
      : { backgroundColor: colors.surface, borderColor: colors.outline };
    return (
      <GuardedTouchable
        key={kind}
        // The second half of a double tap must not take the reaction back.
        actionKey={String(isOwn)}
        role="checkbox"
        aria-checked={isOwn}
        aria-label={joinDetails(t(`reactions.kinds.${kind}`), formatNumber(count))}
        hitSlop={{ top: 9, bottom: 9 }}
        style={[styles.chip, chipColors]}
        onPress={() => onPress(kind)}
      >
        <ReactionEmoji kind={kind} size={15} />
        <AppText variant="captionStrong" color={isOwn ? 'primary' : 'text'}>
          {formatNumber(count)}
        </AppText>
      </GuardedTouchable>
    );
  }

  return (
    <Row wrap gap={6}>
      {reactions.map(renderChip)}
    </Row>
  );
}

export function ReactionPicker({ reactions, onPress }: ReactionsProps) {
  const { t } = useTranslation();
  const colors = useColors();

  function renderChoice(kind: ReactionKind) {
    const isOwn = reactions.some((reaction) => reaction.kind === kind && reaction.isOwn);
    const backgroundColor = isOwn ? colors.primaryContainer : colors.neutralContainer;
    const borderColor = isOwn ? colors.primary : backgroundColor;
    return (
      <GuardedTouchable
        key={kind}
        role="checkbox"
        aria-checked={isOwn}
        aria-label={t(`reactions.kinds.${kind}`)}
        style={[styles.choice, { backgroundColor, borderColor }]}
        onPress={() => onPress(kind)}
      >
        <ReactionEmoji kind={kind} size={23} />
      </GuardedTouchable>
    );
  }

  return (
    <Row gap={0} style={styles.picker}>
      {REACTION_KINDS.map(renderChoice)}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  picker: { justifyContent: 'space-between' },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
