import { act, screen } from '@testing-library/react-native';
import { v7 as createId } from 'uuid';
import { flushPromises } from '../support/flushPromises';
import type { MemoryServer } from '../support/MemoryServer';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const REFUSAL_TITLE = '“Dishes” did not reach a grown-up';

function seedJob(server: MemoryServer) {
  const job = { id: createId(), title: 'Dishes', amountMinor: 150, repeat: 'ONCE' } as const;
  server.pairedChildId = server.addChild('Ava').id;
  server.applyEdit({ table: 'jobs', row: job });
  return job;
}

/** Ava marks a job Done on her own device, offline, while a parent deletes that job. */
async function sendRefusedRequest() {
  const { server, device, seeded: job } = await renderApp({ seed: seedJob, isChildDevice: true });
  await pressButton('Jobs');

  await act(async () => device.setOnline(false));
  await pressButton('Done: Dishes');
  server.applyEdit({ table: 'jobs', row: { id: job.id, deleted: true } });
  await act(async () => device.setOnline(true));
  await act(flushPromises);
}

test("a child's device shows a request that the server refused", async () => {
  await sendRefusedRequest();
  expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
});

test('a child can dismiss a refused request', async () => {
  await sendRefusedRequest();
  await pressButton('OK');
  expect(screen.queryByText(REFUSAL_TITLE)).not.toBeOnTheScreen();
});
