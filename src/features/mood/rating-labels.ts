import type { Rating } from '../../domain/records';

export const RATINGS: readonly Rating[] = [1, 2, 3, 4, 5];

export const RATING_LABELS: Record<Rating, string> = {
  1: 'Awful',
  2: 'Low',
  3: 'Okay',
  4: 'Good',
  5: 'Great',
};
