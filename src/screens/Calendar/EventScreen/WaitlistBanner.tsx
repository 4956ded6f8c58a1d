import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '../../../api/schema';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/graphics/Icon';
import { Column, Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/themes';
import { getFreeCapacity, isEventFull } from '../../../utils/events';
import type { OwnRsvp } from './useOwnRsvp';

function Banner({ title, detail, children }: PropsWithChildren<{ title: string; detail: string }>) {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  return (
    <Row wrap gap={10} style={[styles.banner, { backgroundColor: colors.amberContainer }]}>
      <Icon name="account-clock-outline" color="amber" />
      <Column gap={0} fill style={isNarrow ? styles.stackedText : styles.text}>
        <AppText variant="label" color="amber">
          {title}
        </AppText>
        <Caption>{detail}</Caption>
      </Column>
      {children}
    </Row>
  );
}

export function WaitlistBanner({ event, rsvp }: { event: EventDetail; rsvp: OwnRsvp }) {
  const { t } = useTranslation();
  const { waitlistCount: count, waitlistPosition: position } = event;

  if (rsvp.answer === 'waitlisted') {
    return (
      <Banner
        title={position ? t('waitlist.position', { position }) : t('waitlist.joining')}
        detail={t('waitlist.promotionHint')}
      >
        <Button
          isCompact
          variant="text"
          label={t('waitlist.leave')}
          onPress={() => rsvp.chooseAnswer('no')}
        />
      </Banner>
    );
  }
  if (event.myAnswer === 'going' || getFreeCapacity(event) > rsvp.guestCount) return null;
  return (
    <Banner
      title={isEventFull(event) ? t('errors.event_full') : t('waitlist.partyTooLarge')}
      detail={count > 0 ? t('waitlist.waitingCount', { count }) : t('waitlist.empty')}
    >
      <Button
        isCompact
        label={t('waitlist.join')}
        onPress={() => rsvp.chooseAnswer('waitlisted')}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', padding: 12, borderRadius: RADIUS.button },
  text: { minWidth: 140 },
  stackedText: { minWidth: '80%' },
});
