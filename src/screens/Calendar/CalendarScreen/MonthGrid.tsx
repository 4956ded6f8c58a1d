import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import type { EventSummary } from '../../../api/schema';
import { IconButton } from '../../../components/buttons/IconButton';
import { Touchable } from '../../../components/buttons/Touchable';
import { Tile } from '../../../components/graphics/Tile';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Flex';
import { AppText, Caption } from '../../../components/text/AppText';
import { useAdapters } from '../../../context/AdaptersContext';
import { formatDateParts, formatLongDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/joinDetails';
import { formatCalendarDate } from '../../../utils/dates';
import { occursOnDate } from '../../../utils/events';
import { capitalizeFirstLetter } from '../../../utils/text';

type DayCellProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean; marked?: boolean };
  onPress?(date?: DateData): void;
};

function DayCell({ date, state, marking, onPress }: DayCellProps) {
  const { t } = useTranslation();
  if (!date) return null;
  const isToday = state === 'today';
  const unselectedColors = isToday
    ? ({ tile: 'primaryContainer', text: 'primary' } as const)
    : ({ tile: 'surface', text: 'text' } as const);
  const colors = marking?.selected
    ? ({ tile: 'primary', text: 'onAccent' } as const)
    : unselectedColors;

  return (
    <Touchable
      aria-label={joinDetails(
        formatLongDate(date.dateString),
        marking?.marked && t('events.hasEvents'),
      )}
      aria-selected={marking?.selected}
      hitSlop={{ left: 4, right: 4 }}
      style={styles.day}
      onPress={() => onPress?.(date)}
    >
      <Tile isRound size={38} background={colors.tile}>
        <AppText
          variant={marking?.selected ? 'label' : 'body'}
          color={colors.text}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </AppText>
        {marking?.marked && (
          <View style={styles.dot}>
            <Tile isRound size={5} background={marking.selected ? 'onAccent' : 'green'} />
          </View>
        )}
      </Tile>
    </Touchable>
  );
}

function WeekdayHeader({ firstDay }: { firstDay: number }) {
  return (
    <Row gap={0} aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <Caption key={index} fill align="center">
          {formatDateParts(
            dayjs()
              .day(firstDay + index)
              .toDate(),
            { weekday: 'narrow' },
          )}
        </Caption>
      ))}
    </Row>
  );
}

type MonthGridProps = {
  events: EventSummary[];
  selectedDate: string;
  onSelectDate(date: string): void;
};

export function MonthGrid({ events, selectedDate, onSelectDate }: MonthGridProps) {
  const { t } = useTranslation();
  const firstDay = useAdapters().getFirstWeekday();
  const monthStart = dayjs(selectedDate).startOf('month');
  const dates = Array.from({ length: monthStart.daysInMonth() }, (_, index) =>
    formatCalendarDate(monthStart.add(index, 'day')),
  );
  const hasEvent = (date: string) =>
    events.some((event) => event.status === 'scheduled' && occursOnDate(event, date));
  const markedDates = Object.fromEntries(
    dates.map((date) => [date, { selected: date === selectedDate, marked: hasEvent(date) }]),
  );

  function changeMonth(monthCount: number) {
    const newMonthStart = monthStart.add(monthCount, 'month');
    const today = dayjs();
    onSelectDate(formatCalendarDate(today.isSame(newMonthStart, 'month') ? today : newMonthStart));
  }

  return (
    <Card gap={0} style={styles.card}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label={t('events.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <AppText variant="title" role="heading" fill align="center">
          {capitalizeFirstLetter(formatDateParts(selectedDate, { month: 'long', year: 'numeric' }))}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('events.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <Calendar
        initialDate={formatCalendarDate(monthStart)}
        firstDay={firstDay}
        hideExtraDays
        markedDates={markedDates}
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) => onSelectDate(dateString)}
      />
    </Card>
  );
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const styles = StyleSheet.create({
  card: { padding: 4 },
  weekdays: { paddingBottom: 4 },
  day: { paddingVertical: 4 },
  dot: { position: 'absolute', bottom: 2 },
});
