import * as z from 'zod';
import { pointPrecisions } from '../enums';
import { limits } from '../limits';
import { filledText, geo } from './fields';

export const postcodePlace = z.object({ postcode: z.string(), place: z.string(), geo });
export type PostcodePlace = z.infer<typeof postcodePlace>;

export const placeSuggestion = z.object({
  postcode: z.string().nullable().describe('Null for a whole town'),
  place: z.string(),
  region: z.string().describe('Tells towns of one name apart'),
  geo,
});
export type PlaceSuggestion = z.infer<typeof placeSuggestion>;

export const addressInput = z.object({ address: filledText(limits.address) });

export const locatedAddress = z.object({
  address: z.string(),
  place: z.string(),
  geo,
  precision: z.enum(pointPrecisions),
  centre: geo.describe('A pin may lie up to 25 km from here'),
});
export type LocatedAddress = z.infer<typeof locatedAddress>;
