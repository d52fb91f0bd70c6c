import { distanceKm, limits, type Geo, type LocatedAddress } from '@nahstelle/contract';
import { and, eq } from 'drizzle-orm';
import { locateAddress, type Located } from '../places';
import type { Context } from '../platform/context';
import { found, invalid } from '../platform/errors';
import { newId } from '../platform/ids';
import { sites, type SiteRow } from './tables';

/** A site keeps its point, unless it had only its postcode's centre and imported addresses now know better. */
async function locate(
  { db }: Context,
  companyId: string,
  address: string
): Promise<{ located: Located; site?: SiteRow }> {
  const located = await locateAddress(db, address);
  const [site] = await db
    .select()
    .from(sites)
    .where(and(eq(sites.companyId, companyId), eq(sites.key, located.key)));
  if (!site) return { located };
  const point =
    site.precision === 'approximate' ? located : { geo: { lat: site.lat, lng: site.lng }, precision: site.precision };
  return { located: { ...located, address: site.address, geo: point.geo, precision: point.precision }, site };
}

export async function previewSite(context: Context, companyId: string, address: string): Promise<LocatedAddress> {
  return (await locate(context, companyId, address)).located;
}

/** The id of the company's site at this address, created if need be. A pin moves the site, and all its postings. */
export async function saveSite(tx: Context, companyId: string, typed: string, pin?: Geo): Promise<string> {
  const { located, site } = await locate(tx, companyId, typed);
  const { key, address, place, centre, geo } = located;
  // Sending back the point that the address already has does not make it any more exact.
  const isMoved = pin && distanceKm(pin, geo) > 0.001;
  if (isMoved && distanceKm(pin, centre) > limits.pinDistanceKm) {
    throw invalid('geo', 'pin_too_far', { n: limits.pinDistanceKm });
  }
  if (site && !isMoved && site.precision === located.precision) return site.id;

  const point = isMoved ? { ...pin, precision: 'pinned' as const } : { ...geo, precision: located.precision };
  const saved = await tx.db
    .insert(sites)
    .values({ id: newId(), companyId, key, address, place, ...point })
    // A site that a parallel request has just created keeps its point, unless this request brings a pin.
    .onConflictDoUpdate({ target: [sites.companyId, sites.key], set: site || isMoved ? point : { place } })
    .returning({ id: sites.id });
  return found(saved).id;
}
