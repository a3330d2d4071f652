import { type Loudness, TARGET_LOUDNESS_LUFS } from './measure-audio';

export interface Measurements extends Loudness {
  captionOffsetSec: number;
  mixErrorRate: number;
  /** Undefined for a human recording, which has no unprocessed voice to compare with. */
  dryErrorRate: number | undefined;
}

/** Returns one message for each measurement that exceeds its limit. */
export function findViolations(measurements: Measurements): string[] {
  const { loudnessLufs, truePeakDb, captionOffsetSec, mixErrorRate, dryErrorRate } = measurements;
  const checks = [
    {
      name: `loudness deviation from ${TARGET_LOUDNESS_LUFS} LUFS`,
      value: Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS),
      limit: 1,
    },
    { name: 'truePeakDb', value: truePeakDb, limit: -1 },
    { name: 'captionOffsetSec', value: captionOffsetSec, limit: 0.3 },
    { name: 'mixErrorRate', value: mixErrorRate, limit: 0.25 },
    {
      name: 'mixErrorRate minus dryErrorRate',
      value: mixErrorRate - (dryErrorRate ?? mixErrorRate),
      limit: 0.05,
    },
  ];
  return checks
    .filter(({ value, limit }) => value > limit)
    .map(({ name, value, limit }) => `${name} must be at most ${limit}, got ${value.toFixed(3)}`);
}
