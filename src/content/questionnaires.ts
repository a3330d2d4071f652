import { getById } from '../domain/collections';
import guidanceData from './data/questionnaire-guidance.json';
import gad7 from './data/questionnaires/gad7.json';
import k6 from './data/questionnaires/k6.json';
import phq9 from './data/questionnaires/phq9.json';

/** The inclusive range of totals that has this `label`. */
interface Band {
  min: number;
  max: number;
  label: string;
}

interface BandGuidance {
  meaning: string;
  nextStep: string;
}

/** A published questionnaire, whose wording must not be edited. */
interface Instrument {
  id: string;
  title: string;
  stem: string;
  items: string[];
  options: { label: string; value: number }[];
  bands: Band[];
  recallDays: number;
  /** The smallest difference between two totals that counts as a change, where one is published. */
  reliableChange: number | null;
  selfHarmItemIndex: number | null;
  attribution: string;
  citation: string;
}

interface Guidance {
  topic: string;
  description: string;
  /** By band label. */
  bands: Record<string, BandGuidance>;
}

export interface Questionnaire extends Instrument {
  topic: string;
  description: string;
  bands: (Band & BandGuidance)[];
}

function mergeGuidance(instrument: Instrument, guidance: Guidance): Questionnaire {
  const bands = instrument.bands.map((band) => {
    const bandGuidance = guidance.bands[band.label];
    if (!bandGuidance) throw new Error(`No guidance for band "${band.label}" of ${instrument.id}`);
    return { ...band, ...bandGuidance };
  });
  return { ...instrument, topic: guidance.topic, description: guidance.description, bands };
}

export const questionnaires: readonly Questionnaire[] = [
  mergeGuidance(phq9, guidanceData.phq9),
  mergeGuidance(gad7, guidanceData.gad7),
  mergeGuidance(k6, guidanceData.k6),
];

export function getQuestionnaire(id: string): Questionnaire {
  return getById(questionnaires, id, 'questionnaire');
}
