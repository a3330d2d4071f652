import safetyFactData from './data/safety-facts.json';

interface SafetyNotice {
  title: string;
  text: string;
}

export interface EmergencyGuide {
  title: string;
  signs: string[];
  stepsTitle: string;
  /** In the order in which to take them. */
  steps: string[];
  note: string;
}

interface SafetyFacts {
  withdrawalWarning: SafetyNotice;
  tolerance: SafetyNotice;
  suicidalThoughts: SafetyNotice;
  overdose: EmergencyGuide;
  withdrawal: EmergencyGuide;
}

export const safetyFacts: SafetyFacts = safetyFactData;
