import feelingTagData from './data/feeling-tags.json';

/** Mood entries store these labels, so a renamed tag no longer matches saved entries. */
export const feelingTags: readonly string[] = feelingTagData;

export const CRAVING_TAG = 'Craving';
