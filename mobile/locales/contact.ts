import type { Phrases } from './phrase';

export const talent = {
  title: ['Talent Search', 'Talentsuche'],
  privacy: [
    'These people are open to opportunities. You see the name once your inquiry is accepted.',
    'Diese Personen sind offen für Angebote. Den Namen sehen Sie, sobald Ihre Anfrage angenommen ist.',
  ],
  none: [
    'Nobody matches. Try a wider radius or fewer filters.',
    'Niemand passt dazu. Versuchen Sie einen größeren Umkreis oder weniger Filter.',
  ],
  area: ['Postcode area %{area}', 'PLZ-Gebiet %{area}'],
  sendInquiry: ['Send Inquiry', 'Anfrage senden'],
  inquiryTo: ['Inquiry to %{initials}', 'Anfrage an %{initials}'],
  inquiryHint: ['The person has 30 days to answer.', 'Die Person hat 30 Tage Zeit zu antworten.'],
  aboutPosting: ['About which posting?', 'Zu welcher Stelle?'],
  noPosting: ['None in particular', 'Zu keiner bestimmten'],
  sent: ['The inquiry is sent.', 'Die Anfrage ist gesendet.'],
  inquiries: ['Inquiries', 'Anfragen'],
  noneSent: ['You have sent no inquiries yet.', 'Sie haben noch keine Anfrage gesendet.'],
  noneReceived: [
    'No inquiries yet. Companies can ask you once "Open to Opportunities" is on in your profile.',
    'Noch keine Anfragen. Firmen können dich anfragen, wenn in deinem Profil „Offen für Angebote“ an ist.',
  ],
  acceptHint: [
    'If you accept, this person sees your name and profile, and a chat opens.',
    'Wenn du annimmst, sieht diese Person deinen Namen und dein Profil, und ein Chat öffnet sich.',
  ],
  interested: ['Interested in your profile', 'Interesse an deinem Profil'],
  openUntil: ['Open until %{date}', 'Offen bis %{date}'],
  decline: ['Decline inquiry', 'Anfrage ablehnen'],
  declineReason: ['Reason (optional)', 'Grund (optional)'],
  reason: ['Reason', 'Grund'],
  state_pending: ['Waiting for an answer', 'Wartet auf Antwort'],
  state_accepted: ['Accepted', 'Angenommen'],
  state_declined: ['Declined', 'Abgelehnt'],
  state_expired: ['Expired', 'Abgelaufen'],
} satisfies Phrases;

export const chat = {
  open: ['Chat', 'Chat'],
  none: [
    'No chats yet. A chat starts from an application or an accepted inquiry.',
    'Noch keine Chats. Ein Chat beginnt bei einer Bewerbung oder einer angenommenen Anfrage.',
  ],
  messages: ['Messages', 'Nachrichten'],
  noMessages: ['No messages yet', 'Noch keine Nachrichten'],
  day: [
    { zero: 'Today', one: 'Yesterday', other: '%{date}' },
    { zero: 'Heute', one: 'Gestern', other: '%{date}' },
  ],
  send: ['Send', 'Senden'],
  sent: ['Sent', 'Gesendet'],
  read: ['Read', 'Gelesen'],
  typing: ['%{name} is typing…', '%{name} schreibt …'],
  attach: ['Attach a document', 'Dokument anhängen'],
  options: ['About this chat', 'Zu diesem Chat'],
  end: ['End chat', 'Chat beenden'],
  endExplanation: [
    'Neither side can write here any more. Your application is not affected.',
    'Danach kann hier niemand mehr schreiben. Deine Bewerbung bleibt davon unberührt.',
  ],
  ended: ['This chat has ended.', 'Dieser Chat ist beendet.'],
  report: ['Report', 'Melden'],
  reportExplanation: [
    'The people who run this service will look at it. The company does not learn who reported it.',
    'Die Leute, die diesen Dienst betreiben, sehen es sich an. Die Firma erfährt nicht, wer gemeldet hat.',
  ],
  reportReason: ['What is wrong? (optional)', 'Was stimmt nicht? (optional)'],
  sendReport: ['Send report', 'Meldung senden'],
  reported: ['Thank you. The report is sent.', 'Danke. Die Meldung ist gesendet.'],
} satisfies Phrases;
