import { exercises } from '../../content/exercises';
import { questionnaires } from '../../content/questionnaires';
import { sessions } from '../../content/sessions';
import { skills } from '../../content/skills';
import type { ReportContent } from '../../domain/progress-report-model';
import { RATING_LABELS } from '../mood/rating-labels';

export const REPORT_CONTENT: ReportContent = {
  questionnaires,
  sessions,
  practices: { skill: skills, exercise: exercises },
  ratingLabels: RATING_LABELS,
};
