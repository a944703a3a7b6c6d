import { getMonth } from '@bank/domain/calendar/month';
import { describeKind } from '@bank/domain/ledger/describeKind';
import type { Entry } from '@bank/domain/ledger/entry';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RouteName, ScreenProps } from '../../navigation/ScreenProps';
import { useFormat } from '../../ui/FormatContext';
import { useSnackbar } from '../../ui/SnackbarProvider';
import type { ChildAccount } from '../account/AccountScope';

/**
 * Returns a function that closes the form and shows `savedEntry`: the Account screen opens at the
 * entry's month, and any other screen gets a snackbar.
 */
export function useCloseForm({ child, ledger }: ChildAccount) {
  const navigation = useNavigation<ScreenProps<RouteName>['navigation']>();
  const showSnackbar = useSnackbar();
  const { formatMoney } = useFormat();

  // The previous entry's snackbar would read as a result of this form.
  useEffect(() => showSnackbar(null), [showSnackbar]);

  return function closeForm(savedEntry?: Entry): void {
    // The second press of a double tap can arrive during the closing animation.
    if (!navigation.isFocused()) return;
    const { routes, index } = navigation.getState();
    if (savedEntry && routes[index - 1]?.name === 'Account') {
      const { accountId, date } = savedEntry;
      navigation.popTo('Account', { accountId, month: getMonth(date) });
      return;
    }
    navigation.goBack();
    if (savedEntry) {
      const kindName = describeKind(savedEntry, ledger.account.type);
      showSnackbar({ message: `${kindName} for ${child.name}: ${formatMoney(savedEntry.mills)}` });
    }
  };
}
