import type { Context } from './context';
import { logFailure } from './failures';

/** Timed work. Each job is a query on due dates, and safe to run on several processes at once. */
export interface Job {
  name: string;
  every: number;
  run(context: Context): PromiseLike<unknown>;
}

/** Runs one job again and again, never twice at a time. */
export class JobRunner {
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;
  private wanted = false;

  constructor(
    readonly job: Job,
    private readonly context: Context
  ) {}

  start(): void {
    this.timer = setInterval(() => this.wake(), this.job.every);
    this.wake();
  }

  /** Runs the job now or, if it is running, once more after that. */
  wake(): void {
    if (!this.timer) return;
    this.wanted = true;
    this.running ??= this.work().finally(() => (this.running = undefined));
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.running;
  }

  private async work(): Promise<void> {
    while (this.wanted && this.timer) {
      this.wanted = false;
      try {
        await this.job.run(this.context);
      } catch (error) {
        logFailure(this.context.log, error, this.job.name);
      }
    }
  }
}
