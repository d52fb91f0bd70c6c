import type { Wording } from '../users/mail';

/** The one line of each notice. Those that only a recruiter gets say "Sie" in their one German text. */
// prettier-ignore
export const noticeTitles = {
  submitted: ['New application', 'Neue Bewerbung'],
  in_review: ['Your application is in review', 'Deine Bewerbung wird geprüft'],
  interview: ['Your application has reached the interview stage', 'Deine Bewerbung ist in der Gesprächsphase'],
  offer: ['You have an offer', 'Du hast ein Angebot'],
  hired: ['You are hired', 'Du bist eingestellt'],
  rejected: ['Your application was not successful', 'Deine Bewerbung war nicht erfolgreich'],
  withdrawn: ['Application withdrawn', 'Bewerbung zurückgezogen'],
  slots_proposed: ['Interview invitation: choose a slot', 'Einladung zum Gespräch: Wähle einen Termin'],
  slot_confirmed: ['Interview confirmed', 'Gesprächstermin bestätigt'],
  slots_declined: ['Interview declined: please propose new slots', 'Termin abgelehnt: Bitte neue Termine vorschlagen'],
  slots_lapsed: ['The proposed slots have passed', 'Die vorgeschlagenen Termine sind verstrichen'],
  interview_cancelled: ['Interview cancelled', 'Gespräch abgesagt'],
  interview_soon: ['Reminder: interview within 24 hours', 'Erinnerung: Gespräch in den nächsten 24 Stunden'],
  task_added: ['You have a new task', 'Du hast eine neue Aufgabe'],
  task_done: ['Task done', 'Aufgabe erledigt'],
  offer_accepted: ['Offer accepted: please confirm the hire', 'Angebot angenommen: Bitte die Einstellung bestätigen'],
  offer_declined: ['Offer declined', 'Angebot abgelehnt'],
  offer_overdue: ['The date to answer the offer has passed', 'Die Antwortfrist für das Angebot ist abgelaufen'],
  reminder: ['Reminder: an application waits for your answer', 'Erinnerung: Eine Bewerbung wartet auf Ihre Antwort'],
  posting_closed: ['Posting closed; your application stays open', 'Stelle geschlossen, deine Bewerbung bleibt offen'],
  answer_needed: ['Posting closed: please answer this application', 'Stelle geschlossen: Bitte diese Bewerbung beantworten'],
  contact_changed: ['You have a new contact person', 'Du hast eine neue Ansprechperson'],
  handed_over: ['An application was handed over to you', 'Eine Bewerbung wurde Ihnen übergeben'],
  inquiry_received: ['New inquiry', 'Neue Anfrage'],
  inquiry_accepted: ['Inquiry accepted', 'Anfrage angenommen'],
  inquiry_declined: ['Inquiry declined', 'Anfrage abgelehnt'],
  message: ['New message', 'Neue Nachricht'],
} as const satisfies Record<string, Wording>;
export type NoticeKind = keyof typeof noticeTitles;

export const deletedAccount: Wording = ['Deleted account', 'Gelöschtes Konto'];

export const howToUnsubscribe: Wording = [
  'You can turn these mails off in the settings.',
  'Du kannst diese Mails in den Einstellungen abschalten.',
  'Sie können diese Mails in den Einstellungen abschalten.',
];
