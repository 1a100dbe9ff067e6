import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { SheetHandle } from './useExit';

import { useRef, useState } from 'react';
import { View } from 'react-native';

import { addMonths, monthOf } from '@tarazu/domain/days';
import { useFormat, useT } from '#i18n';
import { today } from '#state';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';
import { makeStyles, radius, space, TOUCH_TARGET } from '../theme';
import { weeksOf } from './monthGrid';
import { Sheet } from './Sheet';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

interface CalendarProps {
  value?: Day | null;
  min?: Day;
  max?: Day;
  onPick: (day: Day) => void;
}

function Calendar({ value, min = '1950-01-01', max = '2099-12-31', onPick }: CalendarProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();
  const [firstMonth, lastMonth] = [monthOf(min), monthOf(max)];
  const [wantedMonth, setWantedMonth] = useState(monthOf(value || today()));
  const month = [firstMonth, wantedMonth, lastMonth].sort()[1] ?? wantedMonth;

  const step = (months: number): { disabled: boolean; onPress: () => void } => ({
    disabled: month === (months < 0 ? firstMonth : lastMonth),
    onPress: () => setWantedMonth(addMonths(month, months)),
  });

  return (
    <View style={styles.calendar}>
      <View style={styles.line}>
        <IconButton icon="chevrons-left" label={t('calendar.previousYear')} {...step(-12)} />
        <IconButton icon="chevron-left" label={t('calendar.previousMonth')} {...step(-1)} />
        <Text bold align="center" grow aria-live="polite">
          {format.month(month)}
        </Text>
        <IconButton icon="chevron-right" label={t('calendar.nextMonth')} {...step(1)} />
        <IconButton icon="chevrons-right" label={t('calendar.nextYear')} {...step(12)} />
      </View>
      <View aria-hidden style={[styles.line, styles.weekdays]}>
        {WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="micro" align="center" grow>
            {t(`calendar.${weekday}`)}
          </Text>
        ))}
      </View>
      {weeksOf(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.line}>
          {week.map((day, dayIndex) =>
            day === null ? (
              <View key={dayIndex} style={styles.day} />
            ) : (
              <Touchable
                key={day}
                aria-label={format.day(day)}
                disabled={day < min || day > max}
                onPress={() => onPick(day)}
                feedback={day === value ? 'dim' : 'wash'}
                style={[styles.day, day === today() && styles.today, day === value && styles.chosen]}
              >
                <Text bold={day === value || day === today()} style={day === value && styles.chosenText}>
                  {Number(day.slice(8))}
                </Text>
              </Touchable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface CalendarSheetProps extends CalendarProps {
  visible?: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactElement | false;
}

/** Picks one day, and closes by itself. */
export function CalendarSheet({
  visible,
  title,
  onClose,
  footer,
  onPick,
  ...calendar
}: CalendarSheetProps): ReactElement {
  const handle = useRef<SheetHandle>(null);
  return (
    <Sheet visible={visible} title={title} onClose={onClose} ref={handle} footer={footer} padded={false}>
      <Calendar
        {...calendar}
        onPick={(day) =>
          handle.current?.leave(() => {
            onPick(day);
            onClose();
          })
        }
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  calendar: { paddingHorizontal: 6, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: space.sm },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  today: { borderColor: colors.outline },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
  chosenText: { color: colors.onFill },
}));
