import { requestPasswordResetEndpoint } from '@car-wash/domain';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createOperationContext } from '../../src/context';
import { enqueueJob } from '../../src/jobs/job';
import { ABANDONED_JOB_MINUTES, unlockAbandonedJobsJob } from '../../src/jobs/recovery';
import { runDueJobs, startWorker } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { createSmtpMailer } from '../../src/mail/smtp-mailer';
import { createWorkspaceFixture } from '../support/factories';
import { startLocalServer } from '../support/local-server';
import { startSuiteServer } from '../support/suite-server';
import { startLoopbackProxy } from './loopback-proxy';

const JOB_COUNT = 100;

const logger = createLogger('silent');
const server = await startSuiteServer({ logger });
const { pool } = server.services;

afterEach(() => pool.query('delete from graphile_worker._private_jobs'));

describe('while SMTP is unreachable', () => {
  /** Requests a reset mail, and lets its first attempt fail. */
  async function requestMailDuringOutage() {
    const { staff } = await createWorkspaceFixture(server);
    const proxy = await startLoopbackProxy(server.inbox.smtpUrl);
    server.services.mailer = createSmtpMailer(proxy.url, 'no-reply@example.com');
    await proxy.disconnect();
    await server.call(requestPasswordResetEndpoint, { email: staff.email, language: 'en' });
    await server.runDueJobs();
    return { proxy, email: staff.email };
  }

  test('a mail stays queued for a retry', async () => {
    await requestMailDuringOutage();

    const { rows } = await pool.query('select attempts, last_error from graphile_worker.jobs');

    expect(rows).toEqual([{ attempts: 1, last_error: expect.stringContaining('ECONNREFUSED') }]);
  });

  test('a mail is sent by the first retry after the outage', async () => {
    const { proxy, email } = await requestMailDuringOutage();
    await proxy.restore();
    onTestFinished(() => proxy.disconnect());

    await pool.query('select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())');
    await server.runDueJobs();

    expect(server.inbox.listMailsTo(email)).toHaveLength(1);
  });
});

test.each([
  [ABANDONED_JOB_MINUTES - 1, 0],
  [ABANDONED_JOB_MINUTES + 1, 1],
])('a job that a dead process locked %i minutes ago runs %i times', async (lockMinutes, expectedRunCount) => {
  const job = { name: 'interrupted', run: vi.fn(async () => {}) };
  await enqueueJob(server, job, {});
  await pool.query(
    "update graphile_worker._private_jobs set locked_by = 'dead', locked_at = now() - make_interval(mins => $1)",
    [lockMinutes],
  );

  await unlockAbandonedJobsJob.run(createOperationContext(server.services));
  await runDueJobs(server.services, [job]);

  expect(job.run).toHaveBeenCalledTimes(expectedRunCount);
});

test('two servers on one database run each queued job once', async () => {
  const { databaseUrl, mediaDirectory } = server;
  const secondServer = await startLocalServer({ databaseUrl, mediaDirectory, logger });
  onTestFinished(() => secondServer.stop());
  const jobNumbers = Array.from({ length: JOB_COUNT }, (_value, index) => index);
  const runNumbers = [];
  const activeServices = new Set();
  const job = {
    name: 'record_run',
    async run({ services }, { jobNumber }) {
      runNumbers.push(jobNumber);
      activeServices.add(services);
      // Neither server can take the whole queue.
      await vi.waitFor(() => expect(activeServices.size).toBe(2), { timeout: 10_000 });
    },
  };
  for (const jobNumber of jobNumbers) await enqueueJob(server, job, { jobNumber });

  const runners = await Promise.all([server, secondServer].map(({ services }) => startWorker(services, [job])));
  await vi.waitFor(async () => expect((await pool.query('select 1 from graphile_worker.jobs')).rowCount).toBe(0), {
    timeout: 20_000,
  });
  await Promise.all(runners.map((runner) => runner.stop()));

  expect(runNumbers.sort((a, b) => a - b)).toEqual(jobNumbers);
});
