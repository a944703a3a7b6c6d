import { screen } from '@testing-library/react-native';
import { v7 as createId } from 'uuid';
import { renderApp } from '../support/renderApp';

// Today is 15 June 2025.
function addLodgement(server, accountId, date) {
  const row = { id: createId(), accountId, kind: 'LODGEMENT', amountMinor: 10000, date };
  server.applyEdit({ table: 'transactions', row });
}

test.each([
  ['2025-05-10', 'Interest for May 2025 is waiting'],
  ['2025-01-10', 'Interest for 5 months is waiting'],
])('after a lodgement on %s, Home says "%s"', async (date, expected) => {
  await renderApp({
    seed: (server) => addLodgement(server, server.addChild('Ava').savingsAccountId, date),
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('Home names a calculated month whose balance has since changed', async () => {
  await renderApp({
    seed(server) {
      const accountId = server.addChild('Ava').savingsAccountId;
      server.postInterest({ type: 'RUN', accountIds: [accountId], month: '2025-05' });
      addLodgement(server, accountId, '2025-04-10');
    },
  });

  expect(await screen.findByText(/Interest for May 2025 is out of date/)).toBeOnTheScreen();
});
