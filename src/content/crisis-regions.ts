import { z } from 'zod';

import crisisContactData from './data/crisis-contacts.json';

const FALLBACK_REGION_CODE = 'other';

const crisisContactSchema = z.strictObject({
  kind: z.enum(['emergency', 'urgent_advice', 'listening', 'substance_advice']),
  label: z.string(),
  method: z.enum(['call', 'text']),
  number: z.string(),
  hours: z.string(),
  /** The part of the region that the contact serves. Absent when it serves all of it. */
  area: z.string().optional(),
  /** The message body that starts a conversation with a text line. */
  keyword: z.string().optional(),
});

const crisisRegionSchema = z.strictObject({
  /** An ISO 3166-1 alpha-2 code, or `other`. */
  code: z.string(),
  name: z.string(),
  contacts: z.array(crisisContactSchema),
  note: z.string().optional(),
});

export type CrisisContact = z.infer<typeof crisisContactSchema>;
export type CrisisRegion = z.infer<typeof crisisRegionSchema>;

export const crisisRegions: readonly CrisisRegion[] = z
  .array(crisisRegionSchema)
  .parse(crisisContactData.regions);

/** An unlisted or undefined `code` returns the `other` region, never another country's numbers. */
export function getCrisisRegion(code: string | undefined): CrisisRegion {
  const region =
    crisisRegions.find((candidate) => candidate.code === code) ??
    crisisRegions.find((candidate) => candidate.code === FALLBACK_REGION_CODE);
  if (!region) throw new Error(`crisis-contacts.json has no "${FALLBACK_REGION_CODE}" region`);
  return region;
}
