// A job is `{ name, intervalMs, run(context) }`. `run` handles one batch, and returns true when it
// made progress, so that it is run again at once. Jobs find their work from stored times, which is
// how they catch up after downtime.

import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export function listJobs({ features }) {
  return features.flatMap((feature) => feature.jobs ?? []);
}

async function runJobBatch(context, job) {
  try {
    return await job.run(context);
  } catch (error) {
    context.logger.error({ error }, 'job failed');
    return false;
  }
}

async function runJobLoop(context, job) {
  const signal = context.shutdownSignal;
  while (!signal.aborted) {
    const hasProgressed = await runJobBatch(context, job);
    // The sleep rejects only on shutdown, which the loop condition handles.
    if (!hasProgressed) await sleep(job.intervalMs, null, { signal }).catch(() => {});
  }
}

/** Each job has its own loop, so a stalled mail server cannot delay a deadline. */
export function startWorker(context) {
  const controller = new AbortController();
  const jobs = listJobs(context);
  setMaxListeners(jobs.length, controller.signal);
  const loops = jobs.map((job) => {
    const logger = context.logger.child({ job: job.name });
    return runJobLoop({ ...context, logger, shutdownSignal: controller.signal }, job);
  });
  return {
    async stop() {
      controller.abort();
      await Promise.all(loops);
    },
  };
}
