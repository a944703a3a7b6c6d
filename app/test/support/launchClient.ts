import { getLedger } from '@bank/domain/bank/queries';
import { v7 as createId } from 'uuid';
import { type Client, createClient } from '../../src/session/createClient';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';
import { flushPromises } from './flushPromises';
import { CODE, EMAIL, MemoryServer } from './MemoryServer';

/** Starts the app's engine, without screens, on what `device` has stored. */
export async function launchClient(device: TestDevice) {
  const client = createClient(device.createPorts());
  await client.start();
  await flushPromises();
  return client;
}

export async function signIn(client: Client, email = EMAIL) {
  const outcome = await client.session.signIn(email, CODE);
  await flushPromises();
  return outcome;
}

export async function addSignedInDevice(server: MemoryServer, options?: TestDeviceOptions) {
  const device = createTestDevice(server, options);
  const client = await launchClient(device);
  await signIn(client);
  return { device, client };
}

/** Maple Bank with one child, Ava, and one device that is signed in and up to date. */
export async function setUpFamily(options?: TestDeviceOptions) {
  const server = new MemoryServer();
  server.createFamily();
  const ava = server.addChild('Ava');
  const accountId = ava.savingsAccountId;
  return {
    server,
    ava,
    ...(await addSignedInDevice(server, options)),
    /** Returns the edit for a new lodgement in Ava's Savings. */
    createEntry(amountMinor: number, fields = {}) {
      const row = {
        id: createId(),
        accountId,
        kind: 'LODGEMENT',
        amountMinor,
        date: '2025-06-15',
        ...fields,
      } as const;
      return { table: 'transactions', row } as const;
    },
    /** Returns the balance of Ava's Savings, as a client shows it or the server holds it. */
    getBalance(source: Client | MemoryServer) {
      const { bank } = source instanceof MemoryServer ? source : source.store.getState();
      return getLedger(bank, accountId).account.balanceMinor;
    },
  };
}

/** Makes each `operation` on a key that contains `keyPart` fail. Returns the function that ends it. */
export function failStorage(device: TestDevice, operation: string, keyPart: string) {
  device.interceptStorage = (actualOperation, key) => {
    if (actualOperation === operation && key.includes(keyPart))
      throw new Error('Injected storage failure');
  };
  return () => {
    device.interceptStorage = () => undefined;
  };
}

export function listStoredKeys(device: TestDevice, keyPart: string) {
  return [...device.disk.keys()].filter((key) => key.includes(keyPart));
}
