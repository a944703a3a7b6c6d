import { screen, waitFor } from '@testing-library/react-native';
import { createJsonResponse } from '../support/createHttpAdapter';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const seedChild = (server) => server.addChild('Ava');

test('a statement goes to the share sheet as a named page', async () => {
  const { device } = await renderApp({ seed: seedChild });
  await pressButton(/^Ava/);
  await pressButton(/^Statement/);
  await pressButton('Share');

  await waitFor(() =>
    expect(device.files.printedPages).toEqual([
      { name: "Ava's-statement-June-2025", html: expect.stringContaining('Maple Bank') },
    ]),
  );
});

test("a picked file's bytes go to the server, whose question is shown", async () => {
  const { server, device } = await renderApp({ seed: seedChild });
  const bytes = new ArrayBuffer(8);
  const problem = { line: 2, message: 'Day or month?', option: 'dateOrder' };
  const reading = {
    sheetNames: [''],
    sheet: 0,
    columns: [{ header: 'When', sample: '01/02/2024', role: 'date' }],
    dateOrder: null,
    decimalMark: null,
    unknownKinds: [],
  };
  const failure = { message: problem.message, problemCount: 1, problems: [problem], reading };
  device.files.nextPick = { name: 'ava.csv', sizeBytes: 8, readBytes: async () => bytes };
  device.handleRequest = async (request) =>
    request.body === bytes ? createJsonResponse(422, failure) : server.handleRequest(request);

  await pressButton('Settings');
  await pressButton(/^Import/);
  await pressButton('Choose a file');

  expect(await screen.findByRole('radio', { name: 'Day first' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});
