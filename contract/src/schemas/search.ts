import * as z from 'zod';
import { employmentTypes, industries, languageCodes, languageLevels, qualifications } from '../enums';
import { limits } from '../limits';
import * as field from './fields';

/** `de:B2`, or `de` for any level. */
const languageWish = z
  .string()
  .transform((wish): { code: string; level?: string } => {
    const [code = '', ...level] = wish.split(':');
    return level.length ? { code, level: level.join(':') } : { code };
  })
  .pipe(z.object({ code: z.enum(languageCodes), level: z.enum(languageLevels).optional() }));

/** The filters that postings and talent share. */
export const sharedFilters = z.object({
  lat: field.decimal(-90, 90).optional(),
  lng: field.decimal(-180, 180).optional(),
  postcode: field.postcode.optional(),
  radiusKm: field.decimal(limits.radiusMinKm, limits.radiusMaxKm).default(limits.radiusDefaultKm),
  types: field.commaList(z.enum(employmentTypes)).optional(),
  industries: field.commaList(z.enum(industries)).optional(),
  minExperience: field.years.optional(),
  qualification: z.enum(qualifications).optional(),
  languages: field.commaList(languageWish).optional(),
});

export function checkCentre({ lat, lng }: { lat?: number; lng?: number }, context: z.RefinementCtx): void {
  if ((lat === undefined) === (lng === undefined)) return;
  context.addIssue({ code: 'custom', message: 'centre_incomplete', path: [lat === undefined ? 'lat' : 'lng'] });
}

const postingFilters = sharedFilters.extend({
  geohash: z
    .string()
    .toLowerCase()
    .regex(/^[0-9b-hjkmnp-z]{1,12}$/)
    .optional(),
  q: field.text(limits.query).optional(),
  minSalary: field.euros.optional(),
  includeUnknownSalary: field.flag.default(true),
  remote: field.flag.optional(),
  startFrom: field.date.optional(),
  companyId: field.id.optional(),
  siteId: field.id.optional(),
});

export const searchQuery = postingFilters.superRefine(checkCentre);
export type SearchQuery = z.output<typeof searchQuery>;
/** The search as a client sends it. */
export type SearchParams = z.input<typeof searchQuery>;

export const searchSorts = ['distance', 'newest'] as const;
export type SearchSort = (typeof searchSorts)[number];

export const listQuery = postingFilters
  .extend({
    ...field.pageQuery.shape,
    sort: z.enum(searchSorts).optional().describe('By default distance with a centre, else newest'),
  })
  .superRefine(checkCentre);

const bbox = field
  .commaList(field.decimal(-180, 180) as z.ZodType<number, string>)
  .pipe(z.tuple([z.number(), z.number(), z.number(), z.number()], field.fault('bbox')))
  .refine(
    ([west, south, east, north]) => west <= east && -90 <= south && south <= north && north <= 90,
    field.fault('bbox')
  )
  .describe('west,south,east,north');

export const markersQuery = postingFilters.extend({ bbox: bbox.optional() }).superRefine(checkCentre);

export const marker = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  siteId: z.string().optional(),
  companyId: z.string().optional(),
  name: z.string().optional().describe("The company's name"),
  logoPath: z.string().optional(),
});
export type Marker = z.infer<typeof marker>;

export const markers = z.object({ markers: z.array(marker), total: z.number() });

/** One change to a search that would find something: a wider radius, or one filter dropped. */
export const searchHint = z.object({
  // prettier-ignore
  change: z.enum(['radiusKm', 'q', 'types', 'industries', 'minExperience', 'minSalary', 'qualification', 'languages', 'remote', 'startFrom']),
  radiusKm: z.number().optional(),
  total: z.number(),
});
export type SearchHint = z.infer<typeof searchHint>;
