import { hex as getContrastRatio } from 'wcag-contrast';

import { colorsByScheme, moodColors, tints } from './tokens';

const SURFACES = ['background', 'surface', 'surfaceMuted'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) =>
    ['text', 'textMuted', 'primary', 'danger'].map((foreground) => [foreground, surface]),
  ),
  ...Object.values(tints).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['text', 'surfaceRaised'],
  ['textMuted', 'primaryMuted'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
];

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])(
    'a field border on %s has a contrast of at least 3',
    (name) => {
      expect(getContrastRatio(colors.borderStrong, colors[name])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each([1, 2, 3, 4, 5])(
  'the face on mood colour %i has a contrast of at least 4.5',
  (rating) => {
    expect(getContrastRatio(moodColors.face, moodColors[rating])).toBeGreaterThanOrEqual(4.5);
  },
);
