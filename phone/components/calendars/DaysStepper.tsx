import { StyleSheet, View } from 'react-native';
import { MAX_DAYS_TO_SHOW, MIN_DAYS_TO_SHOW } from '@mantel/common/board/config';
import { formatUpcomingDay } from '@mantel/common/board/formatting';
import { addCalendarDays, getZonedDate } from '@mantel/common/board/zonedTime';
import { useLocale } from '@mantel/common/hooks/useLocale';
import { useMinuteClock } from '@mantel/common/hooks/useMinuteClock';
import { useConfig, useSession } from '@/hooks/useSession';
import { IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Row } from '../ui/Row';

export function DaysStepper() {
  const { sync } = useSession();
  const { daysToShow } = useConfig();
  const locale = useLocale();
  const today = getZonedDate(useMinuteClock(), locale.timeZone);
  const lastDay = formatUpcomingDay(addCalendarDays(today, daysToShow - 1), today, locale);

  return (
    <ListCard>
      <Row
        title="Days to show"
        subtitle={
          ['Today only', 'Today and tomorrow'][daysToShow - 1] ?? `Today through ${lastDay}`
        }
        trailing={
          <View style={styles.stepper}>
            <IconButton
              icon="remove"
              label="Show fewer days"
              isTinted
              isDisabled={daysToShow === MIN_DAYS_TO_SHOW}
              onPress={() => sync.editConfig({ daysToShow: daysToShow - 1 })}
            />
            <AppText variant="title" aria-live="polite" style={styles.count}>
              {daysToShow}
            </AppText>
            <IconButton
              icon="add"
              label="Show more days"
              isTinted
              isDisabled={daysToShow === MAX_DAYS_TO_SHOW}
              onPress={() => sync.editConfig({ daysToShow: daysToShow + 1 })}
            />
          </View>
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  count: { minWidth: 38, textAlign: 'center' },
});
