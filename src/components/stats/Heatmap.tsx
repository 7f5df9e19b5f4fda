import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { Await } from '@/components/ui/Await';
import { Card } from '@/components/ui/Card';
import { BACKWARD, ONWARD } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { lazyResource } from '@/lib/content/resource';
import { monthOf, shiftDate, type DateKey } from '@/lib/time/dateKey';
import { FIRST_WEEKDAY, progressOn } from '@/lib/tracking/history';
import { goalsMet } from '@/lib/tracking/progress';
import { useMonthHistory } from '@/lib/tracking/useHistory';
import { statsText, WEEKDAY_LETTERS } from '@/strings/stats';
import { HeatmapDay } from './HeatmapDay';

export const calendar = lazyResource(() => import('react-native-calendars/src/calendar'));

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };
const WEEK = [...WEEKDAY_LETTERS.slice(FIRST_WEEKDAY), ...WEEKDAY_LETTERS.slice(0, FIRST_WEEKDAY)];

const firstOfMonth = (date: DateKey) => `${monthOf(date)}-01`;

function WeekdayLetters() {
  return (
    <View aria-hidden style={styles.week}>
      {WEEK.map((letter) => (
        <Text key={letter} variant="caption" tone="textSecondary" align="center" style={layout.fill}>
          {letter}
        </Text>
      ))}
    </View>
  );
}

export function Heatmap({ date, children }: { date: DateKey; children: ReactNode }) {
  const [turnedTo, setTurnedTo] = useState<DateKey>();
  const shown = turnedTo ?? firstOfMonth(date);
  const history = useMonthHistory(shown);
  const turn = (days: number) => setTurnedTo(firstOfMonth(shiftDate(shown, days)));

  function Day({ date: cell }: { date?: DateData }) {
    if (!cell) return null;
    const day = cell.dateString;
    return <HeatmapDay date={day} met={goalsMet(progressOn(history, day))} isToday={day === date} />;
  }

  return (
    <Card padded title={statsText.consistency} note={statsText.calendarNote}>
      {children}
      <View style={layout.row}>
        <IconButton outlined icon={BACKWARD} label={statsText.previousMonth} onPress={() => turn(-1)} />
        <Text aria-live="polite" align="center" style={layout.fill}>
          {statsText.monthName(shown)}
        </Text>
        <IconButton
          outlined
          icon={ONWARD}
          label={statsText.nextMonth}
          disabled={shown >= firstOfMonth(date)}
          onPress={() => turn(31)}
        />
      </View>
      <Await resource={calendar}>
        {({ default: Calendar }) => (
          // A new calendar for each month, since one that turns its own page announces that in English.
          <Calendar
            key={shown}
            current={shown}
            hideExtraDays
            firstDay={FIRST_WEEKDAY}
            theme={THEME}
            style={styles.calendar}
            customHeader={WeekdayLetters}
            dayComponent={Day}
          />
        )}
      </Await>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
