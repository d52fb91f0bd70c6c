import type { Role } from '@nahstelle/contract';
import { createUser } from '../accounts/account';
import { hashNewPassword } from '../accounts/passwords';
import type { Actor } from '../platform/caller';
import { dateOf, DAY, hourOn, MINUTE, plus, SettableClock, type Instant } from '../platform/clock';
import type { Context } from '../platform/context';
import { SAMPLE_PASSWORD } from './accounts';
import { Random } from './random';

/** Where the sample is acted out: one transaction, seeded choices, and a clock that can be turned back. */
export class Stage {
  readonly random = new Random('sample');
  readonly now: Instant;
  readonly tx: Context;
  private readonly clock = new SettableClock();

  constructor(tx: Context) {
    this.now = tx.clock.now();
    this.tx = { ...tx, clock: this.clock };
  }

  /** What follows happens in office hours, this many days before yesterday. */
  daysAgo(days: number): void {
    const whole = Math.floor(days);
    const afternoon = hourOn(dateOf(plus(this.now, -(whole + 1) * DAY)), 17);
    this.clock.set(plus(afternoon, -(((whole * 83) % 240) + (days - whole) * 300) * MINUTE));
  }

  /** The first day from Monday to Friday that is at least `days` from now. */
  workday(days: number): string {
    const date = dateOf(plus(this.now, days * DAY));
    return [0, 6].includes(new Date(date).getUTCDay()) ? this.workday(days + 1) : date;
  }

  slot(days: number, hour: number): { start: Instant; end: Instant } {
    return { start: hourOn(this.workday(days), hour), end: hourOn(this.workday(days), hour + 1) };
  }

  /** Only someone who is given an address gets the password and can sign in. */
  async addUser({ email, ...fields }: { role: Role; displayName: string; email?: string }): Promise<Actor> {
    const user = await createUser(this.tx, {
      ...fields,
      email: email ?? `${this.random.id().toLowerCase()}@demo.example.org`,
      passwordHash: email ? await hashNewPassword(SAMPLE_PASSWORD) : null,
      locale: 'de',
      emailConfirmed: true,
      emailEnabled: false,
    });
    if (!user) throw new Error('Two sample users have one address');
    return { id: user.id, role: user.role, membership: null };
  }
}
