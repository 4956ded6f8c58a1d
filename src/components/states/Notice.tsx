import { StyleSheet } from 'react-native';
import type { TonedIcon } from '../../constants/icons';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { TextLink } from '../buttons/TextLink';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout/Flex';
import { Caption } from '../text/AppText';

type NoticeProps = TonedIcon & {
  message: string;
  /** For a notice that is pressable as a whole. */
  hasChevron?: boolean;
  actionLabel?: string;
  onAction?(): void;
};

export function Notice({ icon, tone, message, hasChevron, actionLabel, onAction }: NoticeProps) {
  const colors = useColors();
  return (
    <Row gap={10} style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} color={tone} size={20} />
      <Column gap={0} fill>
        <Caption color={tone}>{message}</Caption>
        {actionLabel !== undefined && onAction && (
          <TextLink label={actionLabel} onPress={onAction} />
        )}
      </Column>
      {hasChevron && <Icon name="chevron-right" color={tone} size={20} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: RADIUS.field },
});
