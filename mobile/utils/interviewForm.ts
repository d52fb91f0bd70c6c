import { date, fault, interviewInput, noteInput, type Slot } from '@nahstelle/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

const typedSlot = z.object({ day: date, time: z.string().regex(/^\d\d:\d\d$/, fault('required')) });
export type TypedSlot = z.input<typeof typedSlot>;

const startOf = ({ day, time }: TypedSlot): Date => parseISO(`${day}T${time}`);

/** Slots typed on the device's clock, in UTC. Incomplete ones are left out. */
export function toSlots(typed: unknown[], minutes: number): Slot[] {
  return typed.flatMap((slot) => {
    const { data } = typedSlot.safeParse(slot);
    return data ? { start: startOf(data).toISOString(), end: addMinutes(startOf(data), minutes).toISOString() } : [];
  });
}

/** The contract's interview as people enter it: days and times, and one length for all. */
export const interviewForm = interviewInput
  .extend({ ...noteInput.shape, slots: z.array(typedSlot), minutes: z.number() })
  .superRefine(({ slots }, context) =>
    slots.forEach((slot, index) => {
      const repeated = slots.findIndex(({ day, time }) => day === slot.day && time === slot.time) < index;
      const message = repeated ? 'duplicate' : startOf(slot) <= new Date() ? 'in_the_past' : undefined;
      if (message) context.addIssue({ code: 'custom', message, path: ['slots', index, 'day'] });
    })
  )
  .transform(({ slots, minutes, note, ...place }) => ({
    interview: { ...place, slots: toSlots(slots, minutes) },
    note: note || undefined,
  }));
