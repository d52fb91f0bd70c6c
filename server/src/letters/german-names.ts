// The name of a school or a firm takes the article of its noun. A name with no noun that we know gets no article.

const ADJECTIVE = String.raw`(?:[\p{L}-]{3,}(?:isch|lich)|\p{L}*deutsch|neu|alt|frei|privat|international|allgemein|vereinigt|berufsbildend|integriert|dual|kooperativ)e`;
const LEADING_ADJECTIVES = new RegExp(`^(?:${ADJECTIVE}s? )+(?!g?GmbH|OHG|GbR)(?=\\p{L}{3})`, 'iu');

/** After an article, "Städtisches Gymnasium" becomes "das Städtische …" and "am Städtischen …". */
const declined = (name: string, ending: 'e' | 'en'): string =>
  name.replace(LEADING_ADJECTIVES, (adjectives) => adjectives.replace(/es? /g, `${ending} `));

const OWN_ARTICLE = /^(der|die|das|zum|zur|the|ihre?|deine?) /i;
const LEGAL_FORM = /\b(g?GmbH|mbH|AG|KG|KGaA|UG|OHG|GbR|SE|eG)\b/;
const FEMININE =
  /([eo]rei|werkstatt|praxis|apotheke|klinik|kanzlei|agentur|bank|kasse|gemeinde|spedition|schule|universität|kammer|stiftung|versicherung|verwaltung|^stadt|^kita|^firma|^ihk)$/i;
const MASCULINE_OR_NEUTER =
  /((auto|kranken|möbel|gast|brau|mode|kauf)haus|gasthof|hotel|restaurant|caf[eé]|markt|zentrum|büro|studio|salon|dienst|betrieb|institut|klinikum|labor|kindergarten|amt|verein|verlag|(pflege|alten|senioren|tier)heim)$/i;
const PLURAL = /^\p{L}+(werke|betriebe)(?= |$)/u;

function firmWithArticle(name: string): string | undefined {
  const [noun = ''] = name.replace(LEADING_ADJECTIVES, '').split(' ');
  if (OWN_ARTICLE.test(name)) return undefined;
  if (LEGAL_FORM.test(name) || FEMININE.test(noun)) return `bei der ${declined(name, 'en')}`;
  if (MASCULINE_OR_NEUTER.test(noun)) return `beim ${declined(name, 'en')}`;
  return PLURAL.test(name) ? `bei den ${name.replace(PLURAL, '$&n')}` : undefined;
}

/** "bei der Musterholz GmbH", "beim Autohaus Muster", "bei Muster & Söhne". */
export function atFirm(name: string): string {
  const needsQuotes = OWN_ARTICLE.test(name) || LEADING_ADJECTIVES.test(name);
  return firmWithArticle(name) ?? (needsQuotes ? `bei „${name}“` : `bei ${name}`);
}

const SCHOOL =
  /(?<neuter>gymnasium|kolleg|college|zentrum|institut|\b(osz|bk|kit)\b)|schule\b|school|universit|akademie|\b(uni|th|fh|tu|rwth|lmu|dhbw|igs|bbs|fos|vhs)\b/i;

function articleOfSchool(name: string): 'die' | 'das' | undefined {
  const noun = SCHOOL.exec(name);
  if (!noun || OWN_ARTICLE.test(name)) return undefined;
  return noun.groups?.neuter ? 'das' : 'die';
}

/** "an der Muster-Realschule", "am Städtischen Gymnasium". Vocational training is often entered under its firm. */
export function atSchool(name: string, isTraining: boolean): string {
  const article = articleOfSchool(name);
  if (article) return `${article === 'die' ? 'an der' : 'am'} ${declined(name, 'en')}`;
  return isTraining ? atFirm(name) : (firmWithArticle(name) ?? `an der Schule „${name}“`);
}

/** The object of "besuchen"; undefined for a firm. */
export function theSchool(name: string): string | undefined {
  const article = articleOfSchool(name);
  if (article) return `${article} ${declined(name, 'e')}`;
  return firmWithArticle(name) ? undefined : `die Schule „${name}“`;
}

/** "das Abitur", "die Mittlere Reife", "den Mittleren Schulabschluss". */
export function theCertificate(name: string): string {
  if (/reife$/i.test(name)) return `die ${name}`;
  return /abitur$/i.test(name) ? `das ${name}` : `den ${name.replaceAll('er ', 'en ')}`;
}
