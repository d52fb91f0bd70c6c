import * as z from 'zod';
import { conversation, message, reportInput } from '../schemas/chat';
import { byId, id, page, pageQuery } from '../schemas/fields';
import { inquiry, inquiryAnswer, inquiryInput, talent, talentQuery } from '../schemas/talent';
import type { RouteTable } from './route';

export const contactRoutes = {
  searchTalent: {
    method: 'GET',
    path: '/talent',
    summary: 'Search profiles that are open to opportunities',
    access: 'member',
    query: talentQuery,
    reply: page(talent),
  },
  listInquiries: {
    method: 'GET',
    path: '/inquiries',
    summary: 'Inquiries sent or received, newest first',
    access: 'user',
    query: pageQuery,
    reply: page(inquiry),
  },
  sendInquiry: {
    method: 'POST',
    path: '/inquiries',
    summary: 'Send an inquiry',
    access: 'member',
    body: inquiryInput,
    reply: inquiry,
    status: 201,
  },
  answerInquiry: {
    method: 'POST',
    path: '/inquiries/:id/answer',
    summary: 'Accept an inquiry, which opens a chat, or decline it',
    access: 'candidate',
    params: byId,
    body: inquiryAnswer,
    reply: inquiry,
  },
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'Chats, latest first',
    access: 'user',
    query: pageQuery,
    reply: page(conversation),
  },
  openConversation: {
    method: 'POST',
    path: '/conversations',
    summary: "An application's chat, created if need be",
    access: 'user',
    body: z.object({ applicationId: id }),
    reply: conversation,
    status: 201,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One chat',
    access: 'user',
    params: byId,
    reply: conversation,
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'Messages, newest first',
    access: 'user',
    params: byId,
    query: pageQuery,
    reply: page(message),
  },
  endConversation: {
    method: 'POST',
    path: '/conversations/:id/end',
    summary: 'End a chat for both sides',
    access: 'candidate',
    params: byId,
    reply: conversation,
  },
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a chat or a posting to the operator',
    access: 'candidate',
    body: reportInput,
    reply: z.object({ id: z.string() }),
    status: 201,
  },
} as const satisfies RouteTable;
