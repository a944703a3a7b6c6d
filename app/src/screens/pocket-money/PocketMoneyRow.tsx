import { listSchedules } from '@bank/domain/bank/queries';
import { mdiCalendarSyncOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useBank } from '../../state/bankHooks';
import { AppText } from '../../ui/AppText';
import { useFormat } from '../../ui/FormatContext';
import { ListRow } from '../../ui/ListRow';
import { describeNextPayday, describeTerms } from './describeSchedule';

/** Shows a row for each of the child's schedules, or one that offers to set the first up. */
export function PocketMoneyRow({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const format = useFormat();
  const schedules = listSchedules(useBank(), childId);
  if (schedules.length === 0) {
    return (
      <ListRow
        title="Pocket money"
        description="Pay it automatically"
        icon={mdiCalendarSyncOutline}
        onPress={() => navigation.navigate('PocketMoney', { childId })}
      />
    );
  }
  return schedules.map((schedule) => (
    <ListRow
      key={schedule.id}
      title="Pocket money"
      description={describeTerms(schedule, format)}
      icon={mdiCalendarSyncOutline}
      onPress={() => navigation.navigate('PocketMoney', { childId, scheduleId: schedule.id })}
    >
      <AppText variant="secondary">{describeNextPayday(schedule)}</AppText>
    </ListRow>
  ));
}
