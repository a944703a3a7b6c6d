import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { useIsWide } from '../../ui/useIsWide';
import { RequestCards } from './RequestCards';
import { useRequestQueue } from './useRequestQueue';

/** Few enough that the first child's card stays in view on Home. */
const MAX_CARD_COUNTS = { narrow: 2, wide: 3 };

/** The oldest waiting requests. Renders nothing when there are none. */
export function WaitingRequests() {
  const navigation = useNavigation();
  const { requests, approveRequest } = useRequestQueue();
  const maxCardCount = MAX_CARD_COUNTS[useIsWide() ? 'wide' : 'narrow'];
  if (requests.length === 0) return null;

  const seeAllButton = requests.length > maxCardCount && (
    <Button
      variant="text"
      compact
      label={`See all ${requests.length}`}
      onPress={() => navigation.navigate('Requests')}
    />
  );
  return (
    <Section title="Waiting for you" action={seeAllButton}>
      <RequestCards requests={requests.slice(0, maxCardCount)} onApprove={approveRequest} />
    </Section>
  );
}
