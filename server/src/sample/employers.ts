import type { PostcodePlace, PostingInput } from '@nahstelle/contract';
import { createCompany, replaceLogo } from '../companies/companies';
import { movePosting } from '../listings/move-posting';
import type { Member } from '../platform/caller';
import { createPosting } from '../postings/postings';
import { drawLogo } from './logo';
import { streetAddress } from './names';
import { postingsOf } from './postings';
import type { Stage } from './stage';
import type { Trade } from './trades';

export interface Employer {
  recruiter: Member;
  postings: (PostingInput & { id: string })[];
}

interface Plan {
  trade: Trade;
  owner: string;
  recruiter: { displayName: string; email?: string };
  sites: PostcodePlace[];
  /** Has a logo, and has long offered every posting of its trade. */
  isShowcase?: boolean;
}

/** A company with its recruiter and its published postings. */
export async function addEmployer(stage: Stage, { trade, owner, sites, isShowcase, ...plan }: Plan): Promise<Employer> {
  const { tx, random, now } = stage;
  stage.daysAgo(120);
  const founder = await stage.addUser({ ...plan.recruiter, role: 'recruiter' });
  const staff = Math.round(random.between(6, 40)) * sites.length;
  const companyId = await createCompany(tx, founder, {
    name: trade.name.replace('*', owner),
    industry: trade.industry,
    description: `${trade.about} Bei uns arbeiten ${staff} Menschen, und viele von ihnen haben hier gelernt.\n\nDieses Unternehmen ist frei erfunden.`,
    website: 'https://example.org',
    jobTitle: random.pick(['Geschäftsführung', 'Ausbildungsleitung', 'Personalleitung']),
  });
  const recruiter = { ...founder, membership: { companyId, isAdmin: true } };
  if (isShowcase || random.chance(0.5)) await replaceLogo(tx, recruiter, companyId, await drawLogo(random));

  // Most sites have a pin. The others stay at their postcode's centre, where some share one point.
  const addresses = sites.map(({ postcode, place, geo: { lat, lng } }) => ({
    address: `${streetAddress(random)}, ${postcode} ${place}`,
    geo: random.chance(0.8)
      ? { lat: lat + random.between(-0.006, 0.006), lng: lng + random.between(-0.009, 0.009) }
      : undefined,
  }));

  const postings: Employer['postings'] = [];
  for (const fields of postingsOf(random, trade, now)) {
    // Sample applications go to these, so they are older than any application.
    const isSettled = isShowcase || !postings.length;
    if (!isSettled && !random.chance(fields.type === 'internship' ? 0.55 : 0.85)) continue;
    const input = { ...fields, ...random.pick(addresses), ...addresses[postings.length] };
    stage.daysAgo(isSettled ? random.between(45, 60) : random.between(0.1, 45));
    const id = await createPosting(tx, recruiter, input);
    await movePosting(tx, recruiter, id, { status: 'published' });
    postings.push({ ...input, id });
  }
  return { recruiter, postings };
}
