import type { ClientEvent, RouteName } from '@nahstelle/contract';
import type { Who } from './world';

/** What each caller gets for the request in `validRequests`: success, or this status. */
export type Rule = Record<Who, 'ok' | number>;

const ok = 'ok';
// prettier-ignore
const anyone: Rule = { guest: ok, owner: ok, stranger: ok, contact: ok, colleague: ok, admin: ok, rival: ok, newcomer: ok };
const signedIn: Rule = { ...anyone, guest: 401 };
const candidates: Rule = { ...signedIn, contact: 403, colleague: 403, admin: 403, rival: 403, newcomer: 403 };
const members: Rule = { ...signedIn, owner: 403, stranger: 403, newcomer: 403 };
const admins: Rule = { ...members, contact: 403, colleague: 403 };
const withoutCompany: Rule = { ...members, contact: 409, colleague: 409, admin: 409, rival: 409, newcomer: ok };

const itsCandidate: Rule = { ...candidates, stranger: 404 };
const itsCompany: Rule = { ...members, rival: 404 };
const itsAdmin: Rule = { ...admins, rival: 404 };
const selfOrAdmin: Rule = { ...itsCompany, colleague: 403 };
const itsReviewers: Rule = { ...itsCompany, colleague: 404 };
const bothSides: Rule = { ...signedIn, stranger: 404, colleague: 404, rival: 404, newcomer: 404 };
const chatPartners: Rule = { ...bothSides, admin: 404 };

export const routeRules: Record<RouteName, Rule> = {
  health: anyone,
  getServerInfo: anyone,
  signUp: anyone,
  signIn: anyone,
  signOut: signedIn,
  requestLink: anyone,
  redeemLink: anyone,
  confirmEmail: {
    guest: 401,
    owner: ok,
    stranger: 400,
    contact: 400,
    colleague: 400,
    admin: 400,
    rival: 400,
    newcomer: 400,
  },
  resendCode: signedIn,
  getAccount: signedIn,
  changeAccount: signedIn,
  setPassword: signedIn,
  // A team's last admin hands over first.
  deleteAccount: { ...signedIn, admin: 409 },
  getProfile: candidates,
  changeProfile: candidates,
  listDocuments: signedIn,
  uploadDocument: signedIn,
  getDocumentFile: bothSides,
  deleteDocument: { ...bothSides, contact: 404, admin: 404 },
  listNotices: signedIn,
  readNotices: signedIn,
  getBadges: signedIn,

  getPostcode: anyone,
  suggestPlaces: anyone,
  getNearestPlace: anyone,
  searchPostings: anyone,
  getMarkers: anyone,
  countPostings: anyone,
  getSearchHints: anyone,

  createCompany: withoutCompany,
  getCompany: anyone,
  changeCompany: itsAdmin,
  uploadLogo: itsAdmin,
  getLogo: anyone,
  listSites: members,
  locateAddress: members,
  getTeam: members,
  changeMember: selfOrAdmin,
  handOver: itsAdmin,
  removeMember: selfOrAdmin,
  invite: admins,
  revokeInvitation: itsAdmin,
  previewInvitation: anyone,
  acceptInvitation: withoutCompany,

  createPosting: members,
  // The request asks for a draft.
  getPosting: { ...anyone, guest: 404, owner: 404, stranger: 404, rival: 404, newcomer: 404 },
  changePosting: itsCompany,
  movePosting: itsCompany,
  duplicatePosting: itsCompany,
  listOwnPostings: members,
  listSavedPostings: candidates,
  savePosting: candidates,
  unsavePosting: candidates,
  getPostingMarks: candidates,

  // The request attaches the owner's résumé.
  apply: { ...candidates, stranger: 400 },
  draftLetter: candidates,
  listApplications: signedIn,
  countApplications: signedIn,
  getApplication: bothSides,
  // The request makes an offer, which is not a candidate's move.
  moveApplication: { ...bothSides, owner: 409 },
  rejectApplications: members,
  withdrawOthers: itsCandidate,
  remind: itsCandidate,
  answerOffer: itsCandidate,
  addPrivateNote: itsReviewers,
  proposeInterview: itsReviewers,
  listInterviews: signedIn,
  answerInterview: itsCandidate,
  cancelInterview: itsReviewers,
  getInterviewCalendar: bothSides,
  addTask: itsReviewers,
  listTasks: candidates,
  completeTask: itsCandidate,

  searchTalent: members,
  listInquiries: signedIn,
  sendInquiry: itsCompany,
  answerInquiry: itsCandidate,
  listConversations: signedIn,
  openConversation: { ...bothSides, admin: 403 },
  getConversation: chatPartners,
  listMessages: chatPartners,
  endConversation: itsCandidate,
  report: itsCandidate,
};

export const eventRules: Record<ClientEvent, Rule> = {
  join: chatPartners,
  'message:send': chatPartners,
  'message:read': chatPartners,
  typing: chatPartners,
};
