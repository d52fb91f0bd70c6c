import { distanceKm, type PostcodePlace } from '@nahstelle/contract';
import { changeAccount } from '../accounts/account';
import { listPostcodes, listTowns, requirePostcode } from '../places';
import type { Context } from '../platform/context';
import { found } from '../platform/errors';
import { sendInquiry } from '../talent/inquiries';
import { searchTalent } from '../talent/search';
import { sampleCandidate, sampleRecruiter } from './accounts';
import { addCandidate, journeyman, schoolLeaver } from './candidates';
import { addEmployer, type Employer } from './employers';
import { firstNames, surnames } from './names';
import { Stage } from './stage';
import { actOut, type Story } from './stories';
import { joinery, trades } from './trades';

const hired: Story = { sent: 40, review: 38, invite: 36, confirm: 35, offer: 26, accept: 25, hire: 24 };

/** The sample candidate's applications to other companies. */
const herStories: Story[] = [
  { sent: 12 },
  { sent: 9, review: 8, task: 7 },
  { sent: 10, review: 7, invite: 4, confirm: 3.5 },
  { sent: 24, review: 22, invite: 18, confirm: 17, offer: 1.1 },
  { sent: 30, review: 27, reject: 20 },
  { sent: 33, review: 31, withdraw: 28 },
];

/** Other people's applications to the sample recruiter. */
const hisStories: Story[] = [
  ...[0.1, 0.9, 2, 4, 11].map((sent) => ({ sent })),
  ...[5, 7, 13].map((sent) => ({ sent, review: sent - 2 })),
  { sent: 8, review: 6, invite: 3, confirm: 2 },
  { sent: 9, review: 7, invite: 5, confirm: 4, chat: 3 },
  { sent: 20, review: 18, invite: 14, confirm: 13 },
  { sent: 22, review: 21, invite: 17, confirm: 16, offer: 4 },
  { sent: 25, review: 23, invite: 19, confirm: 18, offer: 6, accept: 1 },
  hired,
  { sent: 28, review: 26, reject: 24 },
  { sent: 16, withdraw: 14 },
];

/** The postcodes in which each company may have sites: 160 companies around Cologne, three in every large city. */
function regions(): PostcodePlace[][] {
  const { geo } = requirePostcode('50667');
  const within = (km: number): PostcodePlace[] => listPostcodes().filter((entry) => distanceKm(geo, entry.geo) <= km);
  const cities = listTowns().filter(({ population }) => population >= 100_000);
  return [
    ...Array<PostcodePlace[]>(90).fill(within(9)),
    ...Array<PostcodePlace[]>(70).fill(within(35)),
    ...cities.flatMap(({ postcodes }) =>
      Array<PostcodePlace[]>(3).fill(postcodes.map((code) => requirePostcode(code)))
    ),
  ];
}

async function addEmployers(stage: Stage): Promise<Employer[]> {
  const { random } = stage;
  const employers: Employer[] = [];
  for (const [index, region] of regions().entries()) {
    const owner = surnames[index] ?? random.pick(surnames);
    const sites = Array.from({ length: random.pick([1, 1, 1, 2, 3]) }, () => random.pick(region));
    const recruiter = { displayName: `${random.pick(firstNames)} ${random.pick(surnames)}` };
    employers.push(await addEmployer(stage, { trade: random.pick(trades), owner, recruiter, sites }));
  }
  return employers;
}

const offering = (type: string, employer: Employer): Employer => ({
  ...employer,
  postings: employer.postings.filter((posting) => posting.type === type),
});

/** Fills an empty database with made-up companies and people, through the logic that serves real ones. */
export async function seed(transaction: Context): Promise<void> {
  const stage = new Stage(transaction);
  const { tx } = stage;
  const others = await addEmployers(stage);
  const nextEmployer = (): Employer => found(others.splice(0, 1));
  const sites = ['50823', '53111'].map((code) => requirePostcode(code));
  const his = await addEmployer(stage, {
    trade: joinery,
    owner: 'Mustermeister',
    recruiter: sampleRecruiter,
    sites,
    isShowcase: true,
  });

  const [firstName, lastName] = sampleCandidate.displayName.split(' ');
  const profile = { ...schoolLeaver(stage), firstName, lastName, postcode: '50667', openToOpportunities: true };
  const her = await addCandidate(stage, profile, sampleCandidate.email);
  for (const story of herStories) await actOut(stage, her, nextEmployer(), story);
  await actOut(stage, her, offering('internship', his), { ...hired, invite: 37 });
  await actOut(stage, her, his, { sent: 6, review: 5, invite: 1, chat: 0.2 });

  // She is the only candidate so far, so Talent Search finds her.
  stage.daysAgo(2);
  const { recruiter, postings } = nextEmployer();
  const { items } = await searchTalent(tx, recruiter, { limit: 1, radiusKm: 25 });
  const message = 'Guten Tag! Ihr Profil passt gut zu unserem Ausbildungsplatz. Dürfen wir Ihnen den Betrieb zeigen?';
  await sendInquiry(tx, recruiter, { candidateId: found(items).id, postingId: found(postings).id, message });

  for (const [index, story] of hisStories.entries()) {
    const isSkilled = index % 3 === 2;
    const candidate = await addCandidate(stage, isSkilled ? journeyman(stage) : schoolLeaver(stage));
    await actOut(stage, candidate, isSkilled ? offering('skilled', his) : his, story);
  }
  for (const { id } of [her, his.recruiter]) await changeAccount(tx, id, { emailEnabled: true });
}
