import { getById } from '../domain/collections';
import milestoneData from './data/milestones.json';

interface MilestoneMessage {
  id: string;
  title: string;
  message: string;
}

/** `id` is `<kind>-<threshold>`, such as `clean_days-30`. */
export function getMilestoneMessage(id: string): MilestoneMessage {
  return getById(milestoneData, id, 'milestone');
}
