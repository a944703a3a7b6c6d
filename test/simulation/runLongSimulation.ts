import cluster from 'node:cluster';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { runEpisode, STEPS_PER_EPISODE } from './runEpisode';
import { startSimulationServer } from './startSimulationServer';

const EPISODES_PER_REPORT = 50;

const optionsSchema = z.object({
  seed: z.coerce
    .number()
    .int()
    .nonnegative()
    .default(randomInt(2 ** 30)),
  steps: z.coerce.number().int().positive().default(1_000_000),
  workers: z.coerce.number().int().positive().default(2),
});

/** Runs the episodes of `seeds`, and reports each one's event names or failure to the primary. */
async function runWorker(seeds: number[]): Promise<void> {
  const server = await startSimulationServer();
  const interruption = new AbortController();
  process.on('SIGINT', () => interruption.abort());
  for (const seed of seeds) {
    if (interruption.signal.aborted) break;
    const onRejection = (error) =>
      process.send({ failure: `Unhandled with seed=${seed}: ${error.stack}` });
    process.on('unhandledRejection', onRejection);
    try {
      const trace = await runEpisode(server, seed);
      process.send({ eventNames: trace.map(({ name }) => name) });
    } catch (error) {
      process.send({ failure: error.message });
    }
    process.off('unhandledRejection', onRejection);
  }
  await server.stop();
  cluster.worker.disconnect();
}

async function runPrimary(): Promise<void> {
  const { values } = parseArgs({
    options: { seed: { type: 'string' }, steps: { type: 'string' }, workers: { type: 'string' } },
  });
  const { seed, steps, workers } = optionsSchema.parse(values);
  const seeds = Array.from(
    { length: Math.ceil(steps / STEPS_PER_EPISODE) },
    (_, index) => seed + index,
  );
  console.log(`Seeds ${seed} to ${seeds.at(-1)}, ${STEPS_PER_EPISODE} steps each`);

  const eventCounts = new Map<string, number>();
  let episodeCount = 0;
  let failureCount = 0;
  const printProgress = () =>
    console.log(
      `${episodeCount * STEPS_PER_EPISODE} steps passed, ${failureCount} failures, ${Math.round(process.uptime())} s`,
    );

  cluster.on('message', (_worker, { eventNames, failure }) => {
    if (failure) {
      failureCount += 1;
      console.error(failure);
      return;
    }
    for (const name of eventNames) eventCounts.set(name, (eventCounts.get(name) ?? 0) + 1);
    episodeCount += 1;
    if (episodeCount % EPISODES_PER_REPORT === 0) printProgress();
  });

  const workerCount = Math.min(workers, seeds.length);
  const exits = Array.from({ length: workerCount }, (_, workerIndex) => {
    const workerSeeds = seeds.filter((_seed, index) => index % workerCount === workerIndex);
    return once(cluster.fork({ SIMULATION_SEEDS: JSON.stringify(workerSeeds) }), 'exit');
  });
  process.on('SIGINT', () => console.log('Stopping after the current episodes'));
  await Promise.all(exits);

  console.table(Object.fromEntries([...eventCounts].sort()));
  printProgress();
  if (failureCount > 0 || episodeCount < seeds.length) process.exitCode = 1;
}

if (cluster.isPrimary) await runPrimary();
else await runWorker(JSON.parse(process.env.SIMULATION_SEEDS));
