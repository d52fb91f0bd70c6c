import type { Random } from './random';

const words = (list: string): string[] => list.split(' ');

/** Each says "made up" in German. */
const madeUp = words('Muster Beispiel Probe Demo Fantasie Fabel Märchen Exempel Attrappen Modell Platzhalter Fiktiv');
const nameEnds = words(
  'mann meier müller schmidt bauer huber berg bach feld hof hausen kamp stein tal wald dorf brink heim roth horst ' +
    'winkel haus burg born busch acker au brunn eck garten hain hardt lein ried wies'
);
const streetEnds = words('straße weg allee ring gasse platz');

export const firstNames = words(
  'Mia Jonas Elif Noah Sophie Mehmet Hanna Luca Amira Finn Olena Paul Leonie Karim Marie Tim Zeynep Ben Clara Jakub'
);

export const surnames: string[] = nameEnds.flatMap((end) => madeUp.map((start) => start + end));

export function streetAddress(random: Random): string {
  return `${random.pick(madeUp)}${random.pick(streetEnds)} ${Math.ceil(random.between(0, 120))}`;
}
