import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { v7 as createId } from 'uuid';
import { QrCode } from '../../src/screens/pairing/QrCode';
import { flushPromises } from '../support/flushPromises';
import type { MemoryServer } from '../support/MemoryServer';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

function seedGoalRequest(server: MemoryServer) {
  const childId = server.addChild('Ava').id;
  const row = { id: createId(), childId, kind: 'GOAL', amountMinor: 500, note: 'Kite' } as const;
  server.applyEdit({ table: 'requests', row });
}

test('approving a request on Home fulfils it', async () => {
  const { server } = await renderApp({ seed: seedGoalRequest });
  await pressButton('Approve Kite for Ava');
  expect(server.bank.goals.listLive()).toMatchObject([{ name: 'Kite' }]);
});

test('paying a new job lodges its pay', async () => {
  const { server } = await renderApp({ seed: (memoryServer) => memoryServer.addChild('Ava') });
  await pressButton('Settings');
  await pressButton(/^Jobs/);
  await pressButton('Add job');
  await fillField('Job', 'Dishes');
  await fillField('Amount', '1,50');
  fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  await pressButton('Pay for Dishes');
  expect(server.bank.transactions.listLive()).toMatchObject([{ amountMinor: 150, note: 'Dishes' }]);
});

test('editing a job changes its pay', async () => {
  const row = { id: createId(), title: 'Dishes', amountMinor: 150, repeat: 'ONCE' } as const;
  const { server } = await renderApp({
    seed: (memoryServer) => memoryServer.applyEdit({ table: 'jobs', row }),
  });
  await pressButton('Settings');
  await pressButton(/^Jobs/);
  await pressButton('Edit Dishes');
  await fillField('Amount', '2');
  fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  await act(flushPromises);
  expect(server.bank.jobs.listLive()).toMatchObject([{ amountMinor: 200, title: 'Dishes' }]);
});

test('the QR code renders with an accessible name', () => {
  render(<QrCode text="https://bank.example/pair" label="QR code" size={220} />);
  expect(screen.getByRole('img', { name: 'QR code' })).toBeOnTheScreen();
});
