import { setTimeout as delay } from 'node:timers/promises';
import { Inject, Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import PgBoss from 'pg-boss';
import { DataSource, type EntityManager } from 'typeorm';
import { describeError } from '../common/describe-error.js';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';

const POLL_INTERVAL_MS = 1000;
const BATCH_SIZE = 10;
const SCHEDULE_INTERVAL_MS = 5 * 60_000;

/**
 * A failed job is retried every minute for a week, which outlasts an outage of the SMTP host.
 * A job that a crash left active counts as failed after `expireInSeconds`.
 */
const RETRY_POLICY = { retryDelay: 60, retryLimit: 7 * 24 * 60, expireInSeconds: 120 };
/** Only one job per hour is stored, whichever instance sends it. The next hour's job replaces a retry. */
const HOURLY_POLICY = { singletonSeconds: 3600, retryLimit: 0 };

type JobHandler<Data = never> = (data: Data) => Promise<void>;

/** The job queue, stored in PostgreSQL by pg-boss. Job data holds ids, never personal data. */
@Injectable()
export class JobsService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(JobsService.name);
  private readonly boss: PgBoss;
  private readonly handlers = new Map<string, JobHandler>();
  private readonly hourlyQueueNames: string[] = [];
  private readonly shutdownController = new AbortController();
  private loops: Promise<void>[] = [];

  constructor(
    @Inject(CONFIGURATION) configuration: Configuration,
    private readonly dataSource: DataSource,
  ) {
    this.boss = new PgBoss({ connectionString: configuration.DATABASE_URL, max: 2, schedule: false });
    this.boss.on('error', (error) => this.logger.error(`pg-boss failed: ${describeError(error)}`));
  }

  /** Declares a queue and its handler. Call it from `onModuleInit`. A handler that throws is retried. */
  registerQueue<Data extends object>(queueName: string, handler: JobHandler<Data>): void {
    this.handlers.set(queueName, handler);
  }

  /** Runs `task` once an hour, on one instance. Call it from `onModuleInit`. */
  registerHourlyTask(queueName: string, task: () => Promise<void>): void {
    this.registerQueue(queueName, task);
    this.hourlyQueueNames.push(queueName);
  }

  /** Stores one job per item in the transaction of `manager`, so that they exist only if it commits. */
  async enqueueJobs(manager: EntityManager, queueName: string, items: object[]): Promise<void> {
    await this.boss.insert(
      items.map((data) => ({ name: queueName, data, ...RETRY_POLICY })),
      { db: { executeSql: async (sql, values) => ({ rows: await manager.query(sql, values) }) } },
    );
  }

  async enqueueHourlyTasks(): Promise<void> {
    await this.boss.insert(this.hourlyQueueNames.map((name) => ({ name, ...HOURLY_POLICY })));
  }

  async onApplicationBootstrap(): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      // Instances that create the queues' tables at the same time deadlock, so an advisory lock serializes them.
      await manager.query(`SELECT pg_advisory_xact_lock(hashtext('job-queue-setup'))`);
      await this.boss.start();
      for (const queueName of this.handlers.keys()) await this.boss.createQueue(queueName);
    });

    // `boss.work` is not used: in pg-boss 10 it leaves a rejection unhandled, which terminates the process,
    // when PostgreSQL stops while a job is active.
    this.loops = [
      ...Array.from(this.handlers, ([queueName, handler]) =>
        this.repeatUntilShutdown(POLL_INTERVAL_MS, () => this.drainQueue(queueName, handler)),
      ),
      this.repeatUntilShutdown(SCHEDULE_INTERVAL_MS, () => this.enqueueHourlyTasks()),
    ];
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdownController.abort();
    await Promise.all(this.loops);
    await this.boss.stop();
  }

  private async repeatUntilShutdown(intervalMs: number, action: () => Promise<void>): Promise<void> {
    const { signal } = this.shutdownController;
    while (!signal.aborted) {
      try {
        await delay(intervalMs, undefined, { signal });
        await action();
      } catch (error) {
        if (!signal.aborted) this.logger.error(`A job queue operation failed: ${describeError(error)}`);
      }
    }
  }

  private async drainQueue(queueName: string, handler: JobHandler): Promise<void> {
    while (!this.shutdownController.signal.aborted) {
      const jobs = await this.boss.fetch<never>(queueName, { batchSize: BATCH_SIZE });
      if (jobs.length === 0) return;
      await Promise.all(jobs.map((job) => this.runJob(job, handler)));
    }
  }

  private async runJob(job: PgBoss.Job<never>, handler: JobHandler): Promise<void> {
    try {
      await handler(job.data);
    } catch (error) {
      const description = describeError(error);
      this.logger.warn(`Job ${job.id} of queue ${job.name} failed: ${description}`);
      await this.boss.fail(job.name, job.id, { description });
      return;
    }
    await this.boss.complete(job.name, job.id);
  }
}
