import { clientEvents, routes, type ClientEvent, type Route, type RouteName } from '@nahstelle/contract';
import type { Input } from './client';
import { fileForm, PASSWORD, PDF, postingFields } from './people';
import type { World } from './world';

export const allRoutes = Object.entries(routes) as [RouteName, Route][];
export const allEvents = Object.keys(clientEvents) as ClientEvent[];

/** For each route that takes input, a request on the world's records that succeeds, with its optional fields set. */
export function validRequests(world: World): Partial<Record<RouteName, Input>> {
  const { posting, draft, inReview, proposed, chat } = world;
  const { owner, stranger, contact, colleague, admin } = world.people;
  const slot = world.slotIn(9);
  const day = slot.start.slice(0, 10);
  const note = 'Bis bald';
  const page = { limit: 50, cursor: undefined };
  const languages = [{ code: 'de', level: 'B2' }];
  const period = { from: '2020-08', to: '2021-07' };
  const interview = { slots: [slot], mode: 'video', location: 'Raum 1' };
  const company = { name: 'Neuholz GmbH', industry: 'crafts', description: 'Treppen', website: 'example.org' };
  // prettier-ignore
  const wishes = {
    lat: 50.94, lng: 6.96, postcode: undefined, radiusKm: 30, types: 'apprenticeship,skilled', industries: 'crafts',
    minExperience: 0, qualification: 'none', languages: undefined,
  };
  // prettier-ignore
  const search = {
    ...wishes, languages: 'de:B2,en', geohash: 'u1', q: 'tischler', minSalary: 500, includeUnknownSalary: true,
    remote: false, startFrom: day, companyId: admin.companyId, siteId: posting.siteId,
  };
  // prettier-ignore
  const fullPosting = {
    ...postingFields, geo: { lat: 50.94, lng: 6.96 }, minExperienceYears: 1, salaryMin: 900, salaryMax: 1100,
    requiredQualification: 'Realschule', languages, remotePossible: true, startDate: day, contactRecruiterId: undefined,
  };
  // prettier-ignore
  const profile = {
    firstName: 'Lea', lastName: 'Muster', postcode: '01097', birthYear: 2001, qualification: 'Abitur',
    experienceYears: 1, education: [{ school: 'Musterschule', degree: 'Abitur', ...period }],
    experience: [{ employer: 'Musterladen', title: 'Aushilfe', text: 'Kasse', ...period }], languages,
    desiredTypes: ['skilled'], desiredIndustries: ['it'], openToOpportunities: true,
  };
  const applicationFilters = { postingId: undefined, companyId: admin.companyId, q: 'tischler' };

  return {
    signUp: {
      body: { email: 'neu@example.org', password: PASSWORD, role: 'candidate', displayName: 'Neu', locale: 'de' },
    },
    signIn: { body: { email: stranger.email, password: PASSWORD } },
    requestLink: { body: { email: stranger.email } },
    redeemLink: { body: { token: world.strangerLink } },
    confirmEmail: { body: { code: world.ownerCode } },
    changeAccount: { body: { displayName: 'Anders', locale: 'de', pushEnabled: false, emailEnabled: false } },
    setPassword: { body: { password: 'blaue-hobelbank-23', currentPassword: PASSWORD } },
    changeProfile: { body: profile },
    listDocuments: { query: page },
    uploadDocument: { body: fileForm(PDF, 'Zeugnis.pdf', { kind: 'other' }) },
    getDocumentFile: { id: owner.resumeId },
    deleteDocument: { id: world.unsent.id },
    listNotices: { query: page },
    readNotices: { body: { applicationId: inReview.id, inquiries: true } },

    getPostcode: { params: { code: '50667' } },
    suggestPlaces: { query: { q: 'Köln' } },
    getNearestPlace: { query: { lat: wishes.lat, lng: wishes.lng } },
    searchPostings: { query: { ...search, ...page, sort: 'distance' } },
    getMarkers: { query: { ...search, bbox: '6,50,8,52' } },
    countPostings: { query: search },
    getSearchHints: { query: { ...search, q: 'astronaut' } },

    createCompany: { body: { ...company, jobTitle: 'Chefin' } },
    getCompany: { id: admin.companyId },
    changeCompany: { id: admin.companyId, body: company },
    uploadLogo: { id: admin.companyId, body: fileForm(world.image, 'logo.png') },
    getLogo: { id: world.logoId },
    listSites: { query: page },
    locateAddress: { body: { address: postingFields.address } },
    changeMember: { id: contact.id, body: { jobTitle: 'Ausbilderin', isAdmin: false } },
    handOver: { id: contact.id, body: { successorId: colleague.id } },
    removeMember: { id: contact.id, query: { successorId: colleague.id } },
    invite: { body: { email: 'kollege@example.org' } },
    revokeInvitation: { id: world.invitation.id },
    previewInvitation: { body: { token: world.invitation.token } },
    acceptInvitation: { body: { token: world.invitation.token, jobTitle: 'Geselle' } },

    createPosting: { body: fullPosting },
    getPosting: { id: draft.id },
    changePosting: { id: posting.id, body: { ...fullPosting, version: posting.version } },
    movePosting: { id: inReview.postingId, body: { status: 'closed', rejectionNote: undefined } },
    duplicatePosting: { id: posting.id },
    listOwnPostings: { query: { ...page, status: 'draft,published' } },
    listSavedPostings: { query: page },
    savePosting: { id: inReview.postingId },
    unsavePosting: { id: posting.id },

    apply: { body: { postingId: posting.id, coverLetter: 'Guten Tag', documentIds: [owner.resumeId] } },
    draftLetter: { body: { postingId: posting.id } },
    listApplications: { query: { ...applicationFilters, ...page, status: undefined, waiting: false } },
    countApplications: { query: applicationFilters },
    getApplication: { id: inReview.id },
    moveApplication: {
      id: proposed.applicationId,
      body: { status: 'offer', from: 'interview', note, offer: { salary: 1000, startDate: day, answerBy: day, note } },
    },
    rejectApplications: { body: { applications: [{ id: inReview.id, from: 'in_review' }], note } },
    withdrawOthers: { id: world.hired.id },
    remind: { id: world.silent.id },
    answerOffer: { id: world.offered.id, body: { accept: true, note } },
    addPrivateNote: { id: inReview.id, body: { text: note } },
    proposeInterview: { id: proposed.applicationId, body: { ...interview, note } },
    listInterviews: { query: page },
    answerInterview: { id: proposed.id, body: { accept: true, start: proposed.slots[0].start, note } },
    cancelInterview: { id: proposed.id, body: { note } },
    getInterviewCalendar: { id: world.confirmed.id },
    addTask: { id: inReview.id, body: { title: 'Zeugnis', dueAt: slot.start, needsDocument: true } },
    listTasks: { query: page },
    completeTask: { id: world.task.id, body: { done: true, documentId: owner.resumeId } },

    searchTalent: { query: { ...wishes, ...page, types: undefined, industries: undefined } },
    listInquiries: { query: page },
    sendInquiry: { body: { candidateId: world.strangerTalentId, message: note, postingId: posting.id } },
    answerInquiry: { id: world.inquiry.id, body: { accept: false, reason: note } },
    listConversations: { query: page },
    openConversation: { body: { applicationId: inReview.id } },
    getConversation: { id: chat.id },
    listMessages: { id: chat.id, query: page },
    endConversation: { id: chat.id },
    report: { body: { conversationId: chat.id, postingId: undefined, reason: note } },
  };
}

export function validPayloads({ chat }: World): Record<ClientEvent, unknown> {
  const conversationId = chat.id;
  return {
    join: conversationId,
    'message:send': { conversationId, text: 'Hallo', clientId: 'first', documentId: undefined },
    'message:read': { conversationId },
    typing: { conversationId },
  };
}
