import type { Phrases } from './phrase';

export const application = {
  title: ['Application', 'Bewerbung'],
  mine: ['My applications', 'Meine Bewerbungen'],
  open: ['Open', 'Offen'],
  closed: ['Closed', 'Beendet'],
  interviews: ['Interviews', 'Gespräche'],
  none_open: [
    'No open applications. Find a posting on the map and apply.',
    'Keine offenen Bewerbungen. Such dir auf der Karte eine Stelle und bewirb dich.',
  ],
  none_closed: ['No application has ended yet.', 'Noch ist keine Bewerbung beendet.'],
  news: ['New', 'Neu'],
  turn_candidate_candidate: ['Your turn', 'Du bist dran'],
  turn_candidate_company: ["Company's turn", 'Firma ist dran'],
  turn_recruiter_company: ['Your turn', 'Sie sind dran'],
  turn_recruiter_candidate: ["Candidate's turn", 'Antwort offen'],
  noNews: [
    'Once you have applied, every step shows up here.',
    'Sobald du dich beworben hast, siehst du hier jeden Schritt.',
  ],
  olderNews: ['Show older', 'Ältere anzeigen'],
  decided: [
    { one: '1 application has been decided', other: '%{count} applications have been decided' },
    { one: '1 Bewerbung wurde entschieden', other: '%{count} Bewerbungen wurden entschieden' },
  ],
  movedOn: [
    'Nothing was sent: the status has meanwhile changed to "%{status}".',
    'Nichts gesendet: Der Status ist inzwischen „%{status}“.',
  ],
  stage: ['Stage %{stage} of %{of}: %{status}', 'Stufe %{stage} von %{of}: %{status}'],
  stage_submitted: ['Sent', 'Gesendet'],
  stage_in_review: ['Review', 'Prüfung'],
  stage_interview: ['Interview', 'Gespräch'],
  stage_offer: ['Offer', 'Angebot'],
  stage_hired: ['Hired', 'Zusage'],
  sent: ['What you sent', 'Das hast du gesendet'],
  toPosting: ['View posting', 'Stelle ansehen'],
  optionalNote: ['Message (optional)', 'Nachricht (optional)'],
  remind: ['Send a friendly reminder', 'Freundlich erinnern'],
  remindFrom: [
    'If you hear nothing, you can send a reminder from %{date}.',
    'Hörst du nichts, kannst du ab dem %{date} nachhaken.',
  ],
  reminded: ['You sent a reminder on %{date}.', 'Du hast am %{date} erinnert.'],
  withdraw: ['Withdraw', 'Zurückziehen'],
  withdrawTitle: ['Withdraw the application?', 'Bewerbung zurückziehen?'],
  withdrawExplanation: [
    '%{name} is told, and open tasks and interviews are cancelled. This cannot be undone.',
    '%{name} erfährt es, offene Aufgaben und Gespräche entfallen. Das lässt sich nicht rückgängig machen.',
  ],
  othersOpen: [
    { one: 'You still have 1 other open application.', other: 'You still have %{count} other open applications.' },
    { one: 'Du hast noch 1 andere offene Bewerbung.', other: 'Du hast noch %{count} andere offene Bewerbungen.' },
  ],
  withdrawOthers: ['Withdraw the others', 'Die anderen zurückziehen'],
  othersWithdrawn: ['Your other applications are withdrawn.', 'Deine anderen Bewerbungen sind zurückgezogen.'],
  withdrawOthersExplanation: [
    'Each company is told that you have withdrawn. This cannot be undone.',
    'Jede Firma erfährt, dass du zurückgezogen hast. Das lässt sich nicht rückgängig machen.',
  ],
} satisfies Phrases;

/** The next step in a few words, for the card of whoever has to take it. */
export const todo = {
  do_task: ['Complete the task', 'Aufgabe erledigen'],
  choose_slot: ['Choose a slot', 'Termin wählen'],
  answer_offer: ['Answer the offer', 'Angebot beantworten'],
  attend_interview: ['Interview is set', 'Termin steht'],
  start_review: ['To review', 'Bitte prüfen'],
  finish_review: ['To answer', 'Bitte antworten'],
  propose_slots: ['Needs new slots', 'Termin fehlt'],
  decide: ['To decide', 'Bitte entscheiden'],
  confirm_hire: ['To confirm', 'Bitte bestätigen'],
} satisfies Phrases;

export const steps = {
  candidate_start_review: [
    'Your application has arrived. Next, %{name} starts to review it.',
    'Deine Bewerbung ist angekommen. Als Nächstes beginnt %{name} mit der Prüfung.',
  ],
  candidate_finish_review: [
    '%{name} is reviewing your application and will then invite you or decline.',
    '%{name} prüft deine Bewerbung und lädt dich dann ein oder sagt ab.',
  ],
  candidate_do_task: [
    '%{name} needs something from you. Please complete the task below.',
    '%{name} braucht noch etwas von dir. Bitte erledige die Aufgabe unten.',
  ],
  candidate_choose_slot: [
    'You are invited to an interview. Choose a slot that suits you.',
    'Du bist zum Gespräch eingeladen. Wähle einen Termin, der dir passt.',
  ],
  candidate_propose_slots: [
    'Your application stays open. %{name} will propose new slots.',
    'Deine Bewerbung bleibt offen. %{name} schlägt neue Termine vor.',
  ],
  candidate_attend_interview: [
    'Your interview is confirmed. We remind you the day before.',
    'Dein Gespräch ist bestätigt. Am Tag davor erinnern wir dich.',
  ],
  candidate_decide: [
    'After the interview, %{name} decides on an offer.',
    'Nach dem Gespräch entscheidet %{name} über ein Angebot.',
  ],
  candidate_answer_offer: [
    'You have an offer. Accept or decline it.',
    'Du hast ein Angebot. Nimm es an oder lehne es ab.',
  ],
  candidate_confirm_hire: [
    'Accepted, waiting for the company to confirm',
    'Angenommen, die Firma muss noch bestätigen',
  ],
  candidate_hired: [
    'Congratulations! %{name} has confirmed that the position is yours.',
    'Glückwunsch! %{name} hat bestätigt: Die Stelle gehört dir.',
  ],
  candidate_rejected: [
    'It did not work out this time. There are more postings near you.',
    'Diesmal hat es nicht geklappt. In deiner Nähe gibt es weitere Stellen.',
  ],
  candidate_withdrawn: ['You have withdrawn this application.', 'Du hast diese Bewerbung zurückgezogen.'],
  recruiter_start_review: [
    'Start the review, so that %{name} knows that things are moving.',
    'Beginnen Sie die Prüfung, damit %{name} weiß, dass es vorangeht.',
  ],
  recruiter_finish_review: [
    'Invite %{name} to an interview, or decline.',
    'Laden Sie %{name} zum Gespräch ein oder sagen Sie ab.',
  ],
  recruiter_do_task: ['%{name} has a task from you to complete.', '%{name} hat noch eine Aufgabe von Ihnen offen.'],
  recruiter_choose_slot: ['%{name} is choosing one of your slots.', '%{name} wählt einen Ihrer Termine.'],
  recruiter_propose_slots: [
    'No slot is set. Please propose new ones.',
    'Es steht kein Termin. Bitte schlagen Sie neue vor.',
  ],
  recruiter_attend_interview: ['The interview with %{name} is confirmed.', 'Das Gespräch mit %{name} ist bestätigt.'],
  recruiter_decide: [
    'After the interview: make an offer, or decline.',
    'Nach dem Gespräch: Machen Sie ein Angebot oder sagen Sie ab.',
  ],
  recruiter_answer_offer: [
    '%{name} has your offer and is to answer it.',
    '%{name} hat Ihr Angebot und antwortet als Nächstes.',
  ],
  recruiter_confirm_hire: [
    '%{name} has accepted. Please confirm the hire.',
    '%{name} hat angenommen. Bitte bestätigen Sie die Einstellung.',
  ],
  recruiter_hired: ['%{name} is hired.', '%{name} ist eingestellt.'],
  recruiter_rejected: ['This application was rejected.', 'Diese Bewerbung wurde abgesagt.'],
  recruiter_withdrawn: ['This application was withdrawn.', 'Diese Bewerbung wurde zurückgezogen.'],
} satisfies Phrases;

export const timeline = {
  title: ['Timeline', 'Verlauf'],
  deleted: ['(deleted)', '(gelöscht)'],
  submitted: ['Application sent', 'Bewerbung gesendet'],
  in_review: ['Review started', 'Prüfung begonnen'],
  interview: ['Invited to an interview', 'Zum Gespräch eingeladen'],
  offer: ['Offer made', 'Angebot gemacht'],
  hired: ['Hire confirmed', 'Einstellung bestätigt'],
  rejected: ['Rejected by the company', 'Absage des Unternehmens'],
  withdrawn: ['Application withdrawn', 'Bewerbung zurückgezogen'],
  seen: ['Opened by the company', 'Vom Unternehmen geöffnet'],
  slots_proposed: ['Slots proposed', 'Termine vorgeschlagen'],
  slot_confirmed: ['Slot confirmed', 'Termin bestätigt'],
  slots_declined: ['Slots declined', 'Termine abgelehnt'],
  slots_lapsed: ['All slots have passed', 'Alle Termine sind verstrichen'],
  interview_cancelled: ['Interview cancelled', 'Gespräch abgesagt'],
  task_added: ['New task: %{subject}', 'Neue Aufgabe: %{subject}'],
  task_done: ['Done: %{subject}', 'Erledigt: %{subject}'],
  offer_accepted: ['Offer accepted', 'Angebot angenommen'],
  offer_overdue: [
    'The answer date has passed, and the offer stays open',
    'Antwortfrist verstrichen, das Angebot bleibt offen',
  ],
  reminder: ['Reminder sent to the company', 'Erinnerung an das Unternehmen gesendet'],
  posting_closed: ['Posting closed, this application stays open', 'Stelle geschlossen, diese Bewerbung bleibt offen'],
  contact_changed: ['New contact person: %{subject}', 'Neue Ansprechperson: %{subject}'],
} satisfies Phrases;

export const apply = {
  step_profile: ['Profile', 'Profil'],
  step_letter: ['Cover letter', 'Anschreiben'],
  step_attachments: ['Attachments', 'Anhänge'],
  step_confirm: ['Send', 'Senden'],
  stepOf: ['Step %{step} of %{of}: %{name}', 'Schritt %{step} von %{of}: %{name}'],
  previous: ['Previous step', 'Vorheriger Schritt'],
  complete: ['Your profile has all that an application needs.', 'Dein Profil hat alles, was eine Bewerbung braucht.'],
  incomplete: [
    'Something is still missing. You add it once, and it serves every application.',
    'Es fehlt noch etwas. Du trägst es einmal ein, und es gilt für alle Bewerbungen.',
  ],
  has_name: ['Name', 'Name'],
  has_resume: ['Résumé', 'Lebenslauf'],
  has_education: ['Education', 'Schule oder Ausbildung'],
  missing_name: ['Name not confirmed yet', 'Name noch nicht bestätigt'],
  missing_resume: ['Résumé missing', 'Lebenslauf fehlt'],
  missing_education: ['Education missing', 'Schule oder Ausbildung fehlt'],
  hint_name: ['Do you apply as %{name}?', 'Bewirbst du dich als %{name}?'],
  hint_resume: ['A PDF, or a clear photo of it.', 'Als PDF oder als gut lesbares Foto.'],
  hint_education: ['The school that you go to now counts too.', 'Die Schule, auf die du gerade gehst, zählt auch.'],
  add_name: ['Add name', 'Namen eintragen'],
  add_education: ['Add school', 'Schule eintragen'],
  letterIntro: [
    'Write why you want this position, or start from a draft made from your profile.',
    'Schreib, warum du die Stelle willst, oder fang mit einem Entwurf aus deinem Profil an.',
  ],
  generate: ['Generate', 'Entwurf erstellen'],
  letterLength: [
    '%{length} of %{max} characters. Kept until you send it.',
    '%{length} von %{max} Zeichen. Bleibt gespeichert, bis du sendest.',
  ],
  replaceTitle: ['Replace your text?', 'Deinen Text ersetzen?'],
  replaceExplanation: [
    'The draft takes the place of what is in the editor.',
    'Der Entwurf ersetzt, was jetzt im Feld steht.',
  ],
  replace: ['Replace', 'Ersetzen'],
  letterKept: ['Your letter is kept.', 'Dein Anschreiben bleibt gespeichert.'],
  noLetter: ['No cover letter', 'Kein Anschreiben'],
  attachmentsIntro: ['Which documents go with it?', 'Welche Dokumente sollen mit?'],
  attachResume: ['Please attach a résumé.', 'Bitte häng einen Lebenslauf an.'],
  goesTo: ['Goes straight to', 'Geht direkt an'],
  profileShared: ['Goes with it, without your birth year', 'Wird mitgesendet, ohne dein Geburtsjahr'],
  yours: ['Your application', 'Deine Bewerbung'],
  send: ['Send application', 'Bewerbung senden'],
  toApplication: ['View application', 'Zur Bewerbung'],
} satisfies Phrases;

export const interview = {
  title: ['Interview', 'Gespräch'],
  mode: ['How', 'Art des Gesprächs'],
  choose: ['Choose a slot', 'Termin wählen'],
  accept: ['Confirm slot', 'Termin bestätigen'],
  noneFits: ['None of these suits me', 'Keiner passt mir'],
  cannotCome: ['I cannot come after all', 'Ich kann doch nicht'],
  declineTitle: ['Ask for other slots', 'Um andere Termine bitten'],
  declineExplanation: [
    'Your application stays open, and the company is asked to propose new slots.',
    'Deine Bewerbung bleibt offen, und die Firma soll neue Termine vorschlagen.',
  ],
  declineNote: ['When would suit you? (optional)', 'Wann passt es dir? (optional)'],
  decline: ['Decline slots', 'Termine ablehnen'],
  confirmed: ['Confirmed', 'Bestätigt'],
  unconfirmed: ['Not chosen yet', 'Noch nicht gewählt'],
  slotsOffered: [
    { one: '1 slot proposed', other: '%{count} slots proposed' },
    { one: '1 Termin vorgeschlagen', other: '%{count} Termine vorgeschlagen' },
  ],
  inDays: [
    { zero: 'today', one: 'tomorrow', other: 'in %{count} days' },
    { zero: 'heute', one: 'morgen', other: 'in %{count} Tagen' },
  ],
  when: ['When', 'Termin'],
  arranged: ['Arranged outside the app', 'Außerhalb der App vereinbart'],
  addToCalendar: ['Add to calendar', 'In den Kalender'],
  openLink: ['Open link', 'Link öffnen'],
  none: ['No interviews are coming up.', 'Es stehen keine Gespräche an.'],
} satisfies Phrases;

export const offer = {
  title: ['The offer', 'Das Angebot'],
  answerBy: ['Answer by', 'Antwort bis'],
  answerByPassed: ['Answer was due, but is still possible', 'Frist vorbei, Antwort weiter möglich'],
  acceptedAt: ['Accepted on', 'Angenommen am'],
  accept: ['Accept offer', 'Angebot annehmen'],
  decline: ['Decline offer', 'Angebot ablehnen'],
  acceptExplanation: [
    '%{name} is told and then confirms the hire. Your other applications stay open until then.',
    '%{name} erfährt es und bestätigt dann die Einstellung. Deine anderen Bewerbungen bleiben so lange offen.',
  ],
  declineExplanation: [
    'This withdraws your application at %{name}, and cannot be undone.',
    'Damit ziehst du deine Bewerbung bei %{name} zurück. Das lässt sich nicht rückgängig machen.',
  ],
} satisfies Phrases;

export const task = {
  title: ['Tasks', 'Aufgaben'],
  none: ['Nothing to do right now.', 'Gerade ist nichts zu tun.'],
  due: [
    { zero: 'Due today', one: 'Due tomorrow', other: 'Due %{date}' },
    { zero: 'Bis heute', one: 'Bis morgen', other: 'Bis %{date}' },
  ],
  overdue: ['Overdue since %{date}', 'Überfällig seit %{date}'],
  done: ['Done', 'Erledigt'],
  markDone: ['Mark as done', 'Als erledigt markieren'],
  withDocument: ['With a document', 'Mit Dokument'],
  attach: ['Hand in document', 'Dokument einreichen'],
  chooseDocument: ['Choose the document, or upload it.', 'Wähle das Dokument aus oder lade es hoch.'],
  handIn: ['Hand in', 'Einreichen'],
} satisfies Phrases;
