// Reads what people type into a profile's entries, so that a sentence can be built around it.

/** `detail` is what was typed after the name. A `role` is what one is or works as. Anything `other` is only quoted. */
interface Phrase<Kind> {
  kind: Kind;
  name: string;
  detail: string;
}
type Occupation = 'training' | 'role' | 'other';
export type Work = Phrase<Occupation | 'placement'>;
/** An academic degree's `detail` is its subject. */
export type Degree = Phrase<Occupation | 'certificate' | 'academic'>;

const PREPOSITION = /(?:^| )(?:als|im|in|am|an|bei|beim|für|zum|zur|nach|mit|as|at|for|of|with) /;
const bare = (text: string): string => text.replace(/[()]/g, '').replace(/^[\s,:–-]+|[\s,:–-]+$/g, '');
const capitalised = (text: string): string => text.replace(/(?<=^| )\p{Ll}/gu, (letter) => letter.toUpperCase());

function startingWith<const Kind>(start: RegExp, kind: Kind, typed: string): Phrase<Kind> | undefined {
  const [name] = start.exec(typed) ?? [];
  return name ? { kind, name: capitalised(name), detail: bare(typed.slice(name.length)) } : undefined;
}

const NO_DEGREE = /^\P{L}*$|\b(ohne|kein|keine[nr]?|nicht|abgebrochen|offen|no|none|not|without)\b/iu;
const CERTIFICATE =
  /^((mittler|erst|erweitert|qualifizierend|allgemein|fachgebunden)er? )*(\p{L}+abschluss|\p{L}*(reife|abitur)|(gesellen|meister|facharbeiter)brief)\b/iu;
const ACADEMIC =
  /\b(?:(?:bachelor|master)(?:['’]s)?(?: degree|abschluss|studium)?(?: of (?:arts|science|engineering|education|laws))?\b|[BM](?:\. ?A|\.? ?(?:Sc|Eng)|\. ?Ed)\b\.?)(?: (?:in|of|der)\b)?/i;

export function readDegree(typed: string): Degree | undefined {
  if (NO_DEGREE.test(typed)) return undefined;
  const inFull = typed.replace(/^(haupt|real)schule$/i, '$1schulabschluss').replace(/^(fach)?abi$/i, '$&tur');
  const [academic] = ACADEMIC.exec(typed) ?? [];
  if (academic) {
    const name = /^b/i.test(academic) ? 'Bachelor' : 'Master';
    return { kind: 'academic', name, detail: bare(typed.split(ACADEMIC).join('')) };
  }
  return startingWith(CERTIFICATE, 'certificate', inFull) ?? readOccupation(typed);
}

export const isSelfEmployed = (employer: string): boolean =>
  /^(selbst(st)?ändig|freiberuflich|self.employed|freelancer?)$/i.test(employer);

export const isUniversity = (school: string): boolean =>
  /universit|(?<!volks)hochschule|\b(uni|th|fh|tu|rwth|lmu|dhbw|kit)\b/i.test(school);

const ROLE =
  /(er|\p{L}in|[/*:_]-?in|kraft|hilfe|mann|frau|koch|eur|ist|ent|ant|geselle|stellte|tragte|dende|azubi|oge|graf|peut|bote|schmied|wirt|arzt|leitung|or|ian|tekt|tect|cook|chef|nurse|intern|lead|mechanic|analyst|clerk|trainee|apprentice)$/iu;
/** These end as roles do. */
const NOT_A_ROLE =
  /(lager|theater|center|sommer|summer|winter|kinder|computer|nachhilfe|labor|ment|verein|medizin|restaurant|event)$/i;

function readOccupation(typed: string): Phrase<Occupation> {
  const name = typed.replace(/ ?\([mwdfx]( ?\/ ?[mwdfx]){1,2}\)/gi, '');
  const [head = ''] = name.split(PREPOSITION);
  const isArrangement = /(job|ausbildung|lehre|praktikum|arbeit|jahr|ehrenamt|fsj|abschluss)\b/i.test(head);
  const isRole = !isArrangement && head.split(/[ ,]+/).some((word) => ROLE.test(word) && !NOT_A_ROLE.test(word));
  const training = startingWith(/^((berufs)?ausbildung|lehre|umschulung)\b/i, 'training', name);
  return training ?? { kind: isRole ? 'role' : 'other', name: isRole ? name : bare(name), detail: '' };
}

export const readWork = (typed: string): Work =>
  startingWith(/^(\p{L}*praktikum|internship)\b/iu, 'placement', typed) ?? readOccupation(typed);

/** The short points of a job's description. Prose has none, since half a sentence cannot be quoted. */
export function readDuties(text: string): string[] {
  if (/\b(ich|wir|habe|hab|war|bin|durfte|wurden?|i|we|was|were)\b/i.test(text)) return [];
  return text
    .split(/[\n;•]|,(?!\d)/)
    .map((point) => point.replace(/^[\s*–-]+|[\s.]+$/g, ''))
    .filter((point) => /^\p{L}[^.():]*[^-]$/u.test(point) && point.length <= 60 && point.split(' ').length <= 5)
    .filter((point) => !/^(und|oder|auch|sowie|vo[nmr]|de[rn]|die|das|and|or|also|from|which) /i.test(point));
}
