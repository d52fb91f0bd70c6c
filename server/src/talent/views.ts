import type { Inquiry, Page } from '@nahstelle/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { sentInChats } from '../chat/attachments';
import { conversations } from '../chat/tables';
import { companyRefColumns, toCompanyRef } from '../companies/refs';
import { companies, recruiters } from '../companies/tables';
import { contactColumns } from '../companies/team';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { byTime, toPage, type PageQuery } from '../platform/paging';
import { postings } from '../postings/tables';
import { profiles } from '../profiles/tables';
import { users } from '../users/tables';
import { aliasOf, initialsOf } from './anonymity';
import { inquiries } from './tables';

const candidate = alias(users, 'candidate');

async function findInquiries(
  context: Context,
  actor: Actor,
  condition: SQL | undefined,
  { order, limit }: { order: SQL[]; limit: number } = { order: [], limit: 1 }
): Promise<Inquiry[]> {
  const isCandidate = actor.role === 'candidate';
  const rows = await context.db
    .select({
      inquiry: inquiries,
      recruiterId: recruiters.userId,
      contact: contactColumns,
      company: companyRefColumns,
      talentKey: companies.talentKey,
      profile: profiles,
      displayName: candidate.displayName,
      postingTitle: postings.title,
      conversationId: conversations.id,
      ended: conversations.ended,
    })
    .from(inquiries)
    .innerJoin(recruiters, eq(recruiters.userId, inquiries.recruiterId))
    .innerJoin(users, eq(users.id, inquiries.recruiterId))
    .innerJoin(companies, eq(companies.id, inquiries.companyId))
    .innerJoin(profiles, eq(profiles.userId, inquiries.candidateId))
    .innerJoin(candidate, eq(candidate.id, inquiries.candidateId))
    .leftJoin(postings, eq(postings.id, inquiries.postingId))
    .leftJoin(conversations, eq(conversations.inquiryId, inquiries.id))
    .where(and(eq(isCandidate ? inquiries.candidateId : inquiries.recruiterId, actor.id), condition))
    .orderBy(...order)
    .limit(limit);
  const sent = isCandidate
    ? []
    : await sentInChats(
        context,
        rows.flatMap((row) => row.conversationId ?? [])
      );

  return rows.map(({ inquiry, company, talentKey, profile, displayName, ended, ...row }) => {
    const documents = sent.flatMap(({ conversationId, document }) =>
      conversationId === row.conversationId && document.ownerId === inquiry.candidateId ? document : []
    );
    return {
      ...inquiry,
      ...row,
      company: toCompanyRef(company),
      candidateId: isCandidate ? inquiry.candidateId : aliasOf(talentKey, inquiry.candidateId),
      initials: initialsOf({ ...profile, displayName }),
      candidate: !isCandidate && inquiry.state === 'accepted' && !ended ? { profile, documents } : undefined,
    };
  });
}

export async function readInquiry(context: Context, actor: Actor, id: string): Promise<Inquiry> {
  return found(await findInquiries(context, actor, eq(inquiries.id, id)));
}

export async function listInquiries(context: Context, actor: Actor, query: PageQuery): Promise<Page<Inquiry>> {
  const { after, order } = byTime('newest', inquiries.createdAt, inquiries.id, query);
  const rows = await findInquiries(context, actor, after, { order, limit: query.limit + 1 });
  return toPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}
