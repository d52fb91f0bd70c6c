import { limits, type ApplicationSummary } from '@nahstelle/contract';
import { createContext } from 'react';

export interface Ticking {
  ticked: ApplicationSummary[];
  tick: (applications: ApplicationSummary[], on: boolean) => void;
}

/** Set while the pipeline is choosing several applications; a tap then ticks a card instead of opening it. */
export const TickingContext = createContext<Ticking | undefined>(undefined);

export const isAmong = (applications: ApplicationSummary[], { id }: ApplicationSummary): boolean =>
  applications.some((application) => application.id === id);

export function tickingOf(ticked: ApplicationSummary[], setTicked: (ticked: ApplicationSummary[]) => void): Ticking {
  const tick: Ticking['tick'] = (applications, on) => {
    const others = ticked.filter((application) => !isAmong(applications, application));
    setTicked(on ? [...others, ...applications].slice(0, limits.bulkReject) : others);
  };
  return { ticked, tick };
}
