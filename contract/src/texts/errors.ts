import type { Locale } from '../enums';

type Entry = readonly [status: number, en: string, de: string];

/** Every error code of the API. German texts are impersonal, because candidates and recruiters both read them. */
// prettier-ignore
export const errors = {
  invalid_input: [400, 'Please check the marked fields.', 'Bitte die markierten Felder prüfen.'],
  profile_incomplete: [400, 'Applying needs a name, a résumé and one education entry.', 'Zum Bewerben braucht es Namen, Lebenslauf und einen Bildungseintrag.'],
  link_invalid: [400, 'This link has expired or was already used.', 'Dieser Link ist abgelaufen oder wurde schon benutzt.'],
  unauthenticated: [401, 'Please sign in.', 'Bitte anmelden.'],
  wrong_credentials: [401, 'E-mail or password is wrong.', 'E-Mail oder Passwort stimmt nicht.'],
  forbidden: [403, 'This account may not do that.', 'Dieses Konto darf das nicht.'],
  company_required: [403, 'Create or join a company first.', 'Bitte zuerst ein Unternehmen anlegen oder einem beitreten.'],
  approval_pending: [403, 'This needs a confirmed e-mail address and an approved company.', 'Dafür muss die E-Mail-Adresse bestätigt und das Unternehmen freigeschaltet sein.'],
  email_unconfirmed: [403, 'Confirm your e-mail address first.', 'Bitte zuerst die E-Mail-Adresse bestätigen.'],
  company_suspended: [403, 'This company is suspended.', 'Dieses Unternehmen ist gesperrt.'],
  not_public: [403, 'This server is a trial for its own network. To go public, set PUBLIC_URL.', 'Dieser Server ist ein Probebetrieb für das eigene Netz. Für den öffentlichen Betrieb bitte PUBLIC_URL setzen.'],
  not_found: [404, 'This does not exist, or no longer does.', 'Das gibt es nicht oder nicht mehr.'],
  postcode_unknown: [404, 'This postcode is unknown.', 'Diese Postleitzahl ist unbekannt.'],
  email_taken: [409, 'There is already an account with this address.', 'Mit dieser Adresse gibt es schon ein Konto.'],
  already_member: [409, 'This account already belongs to a company.', 'Dieses Konto gehört schon zu einem Unternehmen.'],
  last_admin: [409, 'Make a colleague admin first.', 'Bitte zuerst eine andere Person zum Admin machen.'],
  too_many_documents: [409, 'At most 10 documents. Delete one first.', 'Höchstens 10 Dokumente. Bitte zuerst eines löschen.'],
  too_many_saved: [409, 'At most 500 saved postings. Remove one first.', 'Höchstens 500 gemerkte Stellen. Bitte zuerst eine entfernen.'],
  edit_conflict: [409, 'A colleague has changed this in the meantime.', 'Jemand aus dem Team hat das inzwischen geändert.'],
  illegal_move: [409, 'That is no longer possible: the status has changed.', 'Das geht nicht mehr: Der Status hat sich geändert.'],
  already_applied: [409, 'You already applied', 'Du hast dich schon beworben'],
  posting_unavailable: [409, 'This posting is paused or closed and takes no applications.', 'Diese Stelle ist pausiert oder geschlossen und nimmt keine Bewerbungen an.'],
  slot_taken: [409, 'This slot is no longer free. Please choose another.', 'Dieser Termin ist nicht mehr frei. Bitte einen anderen wählen.'],
  reminder_unavailable: [409, 'A reminder is possible once, after 10 days without an answer.', 'Erinnern geht einmal, nach 10 Tagen ohne Antwort.'],
  inquiry_pending: [409, 'An inquiry to this person is still waiting for an answer.', 'Eine Anfrage an diese Person wartet noch auf Antwort.'],
  inquiry_declined: [409, 'This person declined an inquiry in the last 30 days.', 'Diese Person hat in den letzten 30 Tagen eine Anfrage abgelehnt.'],
  chat_ended: [409, 'This chat has ended.', 'Dieser Chat ist beendet.'],
  too_large: [413, 'Too large. A file may have at most 10 MB.', 'Zu groß. Eine Datei darf höchstens 10 MB haben.'],
  unsupported_type: [415, 'Only PDFs and images (JPEG, PNG, WebP) are supported.', 'Möglich sind nur PDFs und Bilder (JPEG, PNG, WebP).'],
  image_required: [415, 'A logo must be an image (JPEG, PNG, WebP).', 'Ein Logo muss ein Bild sein (JPEG, PNG, WebP).'],
  image_unreadable: [415, 'This image is damaged or has more than 50 megapixels.', 'Dieses Bild ist beschädigt oder hat mehr als 50 Megapixel.'],
  json_required: [415, 'The body must be JSON, sent as application/json.', 'Der Inhalt muss JSON sein, gesendet als application/json.'],
  rate_limited: [429, 'Too many attempts. Please wait a moment.', 'Zu viele Versuche. Bitte kurz warten.'],
  draft_limit: [429, 'At most 10 drafts a day.', 'Höchstens 10 Entwürfe am Tag.'],
  internal: [500, 'Something went wrong on our side.', 'Bei uns ist etwas schiefgegangen.'],
  drafting_unavailable: [503, 'Drafting unavailable, write your own', 'Kein Entwurf möglich, schreib bitte selbst'],
  unavailable: [503, 'The service is briefly unavailable. Please try again.', 'Der Dienst ist kurz nicht erreichbar. Bitte noch einmal versuchen.'],
} as const satisfies Record<string, Entry>;
export type ErrorCode = keyof typeof errors;

export function errorText(code: ErrorCode, locale: Locale): string {
  return errors[code][locale === 'en' ? 1 : 2];
}
