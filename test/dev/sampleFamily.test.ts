import { createSampleFamily } from '../../dev/sample/createSampleFamily';
import { startBackend } from '../support/startBackend';

let backend;

beforeAll(async () => {
  backend = await startBackend();
});

afterAll(() => backend.stop());

test('the server accepts the sample family and posts 36 months for its 6 accounts', async () => {
  const family = await createSampleFamily(await backend.signIn());

  expect(await family.pullRows('interestRuns')).toHaveLength(36 * 6);
});
