import type { CrisisContact, CrisisRegion } from '../../content/crisis-regions';

const UK_NATIONS = ['England', 'Scotland', 'Wales', 'Northern Ireland'];

interface ContactGroups {
  emergency: CrisisContact[];
  regionWide: CrisisContact[];
  byNation: { nation: string; contacts: CrisisContact[] }[];
}

/** A line counts as region-wide unless it serves exactly one UK nation. */
export function groupContacts({ contacts }: CrisisRegion): ContactGroups {
  const helplines = contacts.filter(({ kind }) => kind !== 'emergency');
  return {
    emergency: contacts.filter(({ kind }) => kind === 'emergency'),
    regionWide: helplines.filter(({ area = '' }) => !UK_NATIONS.includes(area)),
    byNation: UK_NATIONS.map((nation) => ({
      nation,
      contacts: helplines.filter(({ area }) => area === nation),
    })).filter((group) => group.contacts.length > 0),
  };
}
