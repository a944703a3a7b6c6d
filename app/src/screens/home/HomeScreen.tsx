import { listChildLedgers, listChildren } from '@bank/domain/bank/queries';
import { getChildTotalMills } from '@bank/domain/ledger/balances';
import { mdiCogOutline } from '@mdi/js';
import type { ScreenProps } from '../../navigation/ScreenProps';
import { useBank, useFamily } from '../../state/bankHooks';
import { EmptyState } from '../../ui/EmptyState';
import { Grid } from '../../ui/Grid';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { InvitationNotice } from '../invitation/InvitationNotice';
import { OutboxNotices } from '../refusals/OutboxNotices';
import { WaitingRequests } from '../requests/WaitingRequests';
import { ChildCard } from './ChildCard';
import { HomeActions } from './HomeActions';
import { NextSteps } from './NextSteps';

const MIN_CARD_WIDTH = 340;

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const bank = useBank();
  const { bankName } = useFamily();
  const children = listChildren(bank);
  return (
    <Screen
      title={bankName}
      headerActions={
        <IconButton
          icon={mdiCogOutline}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      actions={<HomeActions hasChildren={children.length > 0} />}
    >
      <OutboxNotices />
      <InvitationNotice />
      <WaitingRequests />
      {children.length === 0 && (
        <EmptyState
          title="Add your first child"
          message="Each child gets an Everyday account for spending, and a Savings account where money grows."
        />
      )}
      <Grid minItemWidth={MIN_CARD_WIDTH}>
        {children.map((child) => {
          const [everyday] = listChildLedgers(bank, child.id);
          return (
            <ChildCard
              key={child.id}
              child={child}
              everyday={everyday.account}
              totalMills={getChildTotalMills(bank, child.id)}
            />
          );
        })}
      </Grid>
      <NextSteps />
    </Screen>
  );
}
