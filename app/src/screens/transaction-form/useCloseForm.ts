import { getMonth } from '@bank/domain/calendar/month';
import { describeKind } from '@bank/domain/ledger/describeKind';
import type { Entry } from '@bank/domain/ledger/entry';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RouteName, RouteParams, ScreenProps } from '../../navigation/ScreenProps';
import { useToday } from '../../state/bankHooks';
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
  const currentMonth = getMonth(useToday());

  // The previous entry's snackbar would read as a result of this form.
  useEffect(() => showSnackbar(null), [showSnackbar]);

  function returnToAccount(params: RouteParams['Account'], { accountId, date }: Entry): void {
    const month = getMonth(date);
    const showsEntry = params.accountId === accountId && (params.month ?? currentMonth) === month;
    // New params would render the Account screen one more time.
    if (showsEntry) navigation.goBack();
    else navigation.popTo('Account', { accountId, month });
  }

  return function closeForm(savedEntry?: Entry): void {
    // The second press of a double tap can arrive during the closing animation.
    if (!navigation.isFocused()) return;
    const { routes, index } = navigation.getState();
    const previousRoute = routes[index - 1];
    if (savedEntry && previousRoute?.name === 'Account') {
      returnToAccount(previousRoute.params as RouteParams['Account'], savedEntry);
      return;
    }
    navigation.goBack();
    if (savedEntry) {
      const kindName = describeKind(savedEntry, ledger.account.type);
      showSnackbar({ message: `${kindName} for ${child.name}: ${formatMoney(savedEntry.mills)}` });
    }
  };
}
