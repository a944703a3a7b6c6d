import { findFamily } from '@bank/domain/bank/queries';
import { act, screen } from '@testing-library/react-native';
import { v7 as createId } from 'uuid';
import type { TestDevice } from '../support/createTestDevice';
import { flushPromises } from '../support/flushPromises';
import { CODE, EMAIL, type MemoryServer } from '../support/MemoryServer';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

// Virtualised lists render on timers, which would otherwise fire outside `act`.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Adds Ava, with €100.00 lodged in Savings last month. Today is 15 June 2025. */
function seedSavings(server: MemoryServer) {
  const ava = server.addChild('Ava');
  const lodgementId = createId();
  server.applyEdit({
    table: 'transactions',
    row: {
      id: lodgementId,
      accountId: ava.savingsAccountId,
      kind: 'LODGEMENT',
      amountMinor: 10000,
      date: '2025-05-10',
      note: 'Birthday',
    },
  });
  return { ...ava, lodgementId };
}

function seedClosedMonth(server: MemoryServer) {
  const ava = seedSavings(server);
  server.postInterest({ type: 'RUN', accountIds: [ava.savingsAccountId], month: '2025-05' });
  return ava;
}

async function renderSavings(seed = seedSavings) {
  const app = await renderApp({ seed });
  await pressButton(/^Ava, total/);
  await pressButton('Savings');
  return app;
}

async function openBirthdayEntry() {
  await pressButton('Previous month');
  await pressButton('Birthday');
}

describe('starting a bank', () => {
  test('signing in with the code opens Home', async () => {
    await renderApp({ isSignedIn: false });
    await fillField('E-mail', EMAIL);
    await pressButton('Send code');
    await fillField('Code', CODE);
    await pressButton('Sign in');
    expect(await screen.findByText('Maple Bank')).toBeOnTheScreen();
  });

  test('Setup creates the family with the default rates', async () => {
    const { server } = await renderApp({ hasFamily: false });
    await fillField('Bank name', 'Oak Bank');
    await pressButton('Save');
    expect(await screen.findByText('Add your first child')).toBeOnTheScreen();
    expect(findFamily(server.bank)).toMatchObject({ bankName: 'Oak Bank', savingsRate: 3 });
  });

  test('adding a child shows an empty card', async () => {
    await renderApp();
    await pressButton('Add child');
    await fillField('Name', 'Ava');
    await pressButton('Save');
    expect(screen.getByTestId('child-card')).toHaveTextContent(/Ava€0\.00/);
  });
});

describe('entries', () => {
  test('a lodgement raises the balance', async () => {
    await renderSavings();
    await pressButton('Lodge');
    await fillField('Amount', '20');
    await pressButton('Save');
    expect(screen.getByTestId('balance')).toHaveTextContent('€120.00');
  });

  test('pressing a recent note fills in the note', async () => {
    await renderSavings();
    await pressButton('Lodge');
    await pressButton('Birthday');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Birthday');
  });

  test('an overdraft is refused', async () => {
    await renderSavings();
    await pressButton('Withdraw');
    await fillField('Amount', '100.01');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Not enough money in this account');
  });

  test('a failed storage write keeps the form open', async () => {
    const { device } = await renderSavings();
    await pressButton('Lodge');
    await fillField('Amount', '20');
    device.interceptStorage = () => {
      throw new Error('Disk full');
    };
    await pressButton('Save');
    expect(screen.getByText(/^Couldn't save on this device/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('20');
  });

  test("an edit keeps another device's change to a different field", async () => {
    const { server, seeded } = await renderSavings();
    await openBirthdayEntry();
    const row = { id: seeded.lodgementId, amountMinor: 7000 };
    await act(async () => server.applyEdit({ table: 'transactions', row }));
    await fillField('Note', 'From Gran');
    await pressButton('Save');
    expect(server.bank.transactions.get(row.id)).toMatchObject({ ...row, note: 'From Gran' });
  });

  test('saving an entry that another device deleted says so', async () => {
    const { server, seeded } = await renderSavings();
    await openBirthdayEntry();
    await fillField('Note', 'From Gran');
    server.applyEdit({ table: 'transactions', row: { id: seeded.lodgementId, deleted: true } });
    await act(flushPromises);
    await pressButton('Save');
    expect(screen.getByText('It was deleted on another device')).toBeOnTheScreen();
  });

  test('the form survives its child being deleted on another device', async () => {
    const { server, seeded } = await renderSavings();
    await pressButton('Move');
    await fillField('Amount', '5');
    server.applyEdit({ table: 'children', row: { id: seeded.id, deleted: true } });
    expect(await screen.findByText('This account is no longer in your bank.')).toBeOnTheScreen();
  });
});

/** Opens the preview and lets its double-tap guard expire. */
async function openInterestPreview(device: TestDevice) {
  await pressButton('Run monthly interest');
  await screen.findByText('Post interest');
  act(() => device.clock.advanceTime(1000));
}

describe('interest', () => {
  test('a double tap on Run monthly interest does not post', async () => {
    await renderApp({ seed: seedSavings });
    await pressButton('Run monthly interest');
    expect(await screen.findByRole('button', { name: 'Post interest' })).toBeDisabled();
  });

  test('posting last month lists its interest and bonus', async () => {
    const { device } = await renderApp({ seed: seedSavings });
    await openInterestPreview(device);
    await pressButton('Post interest');
    expect(await screen.findByText('Interest posted')).toBeOnTheScreen();
    expect(screen.getByLabelText("Ava's Savings")).toHaveTextContent(/Interest €0\.25Bonus €0\.08/);
  });

  test('an entry in a closed month cannot be saved', async () => {
    await renderSavings(seedClosedMonth);
    await openBirthdayEntry();
    expect(screen.getByText('Month closed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a correction deletes an entry together with its interest', async () => {
    await renderSavings(seedClosedMonth);
    await openBirthdayEntry();
    await pressButton('Delete');
    await screen.findByLabelText('May 2025: €0.33 before, €0.00 after');
    await pressButton('Apply correction');
    expect(await screen.findByTestId('balance')).toHaveTextContent('€0.00');
  });
});

describe('offline', () => {
  test('a lodgement waits, and is sent on reconnecting', async () => {
    const { server, device, seeded } = await renderSavings();
    await act(async () => device.setOnline(false));
    await pressButton('Lodge');
    await fillField('Amount', '10');
    await pressButton('Save');
    expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();

    await act(async () => device.setOnline(true));
    await act(flushPromises);
    expect(screen.queryByText('Waiting to be sent')).not.toBeOnTheScreen();
    expect(server.bank.accounts.get(seeded.savingsAccountId)?.balanceMinor).toBe(11000);
  });

  test('interest cannot be posted', async () => {
    const { device } = await renderApp({ seed: seedSavings });
    await openInterestPreview(device);
    await act(async () => device.setOnline(false));
    expect(await screen.findByText('Connect to calculate interest')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post interest' })).toBeDisabled();
  });
});
