import { findViolations } from './find-violations';

const validMeasurements = {
  loudnessLufs: -18,
  truePeakDb: -3,
  captionOffsetSec: 0.1,
  mixErrorRate: 0.15,
  dryErrorRate: 0.14,
};

test('accepts measurements within every limit', () => {
  expect(findViolations(validMeasurements)).toEqual([]);
});

test('accepts a recording without a dryErrorRate', () => {
  expect(findViolations({ ...validMeasurements, dryErrorRate: undefined })).toEqual([]);
});

test.each([
  [{ loudnessLufs: -20 }, 'loudness deviation from -18 LUFS must be at most 1, got 2.000'],
  [{ loudnessLufs: -16 }, 'loudness deviation from -18 LUFS must be at most 1, got 2.000'],
  [{ truePeakDb: 0 }, 'truePeakDb must be at most -1, got 0.000'],
  [{ captionOffsetSec: 0.5 }, 'captionOffsetSec must be at most 0.3, got 0.500'],
  [{ mixErrorRate: 0.3, dryErrorRate: 0.3 }, 'mixErrorRate must be at most 0.25, got 0.300'],
  [{ dryErrorRate: 0.05 }, 'mixErrorRate minus dryErrorRate must be at most 0.05, got 0.100'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(findViolations({ ...validMeasurements, ...overrides })).toEqual([expectedMessage]);
});
