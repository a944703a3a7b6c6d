import { useNavigation } from '@react-navigation/native';
import { useRefusals, useUnreadableCount } from '../../state/syncHooks';
import { formatCount } from '../../ui/formatCount';
import { Notice } from '../../ui/Notice';

export function OutboxNotices() {
  const navigation = useNavigation();
  const refusalCount = useRefusals().length;
  const unreadableCount = useUnreadableCount();
  const verb = refusalCount === 1 ? 'needs' : 'need';
  return (
    <>
      {refusalCount > 0 && (
        <Notice
          tone="error"
          title={`${formatCount(refusalCount, 'change')} ${verb} your attention`}
          onPress={() => navigation.navigate('Refusals')}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unreadableCount, 'change')} on this device could not be read`}
          message="Check your latest entries, and add any that are missing."
        />
      )}
    </>
  );
}
