import autumnStream from '../../assets/illustrations/autumn_stream.webp';
import blossomBench from '../../assets/illustrations/blossom_bench.webp';
import campfire from '../../assets/illustrations/campfire.webp';
import forestClearing from '../../assets/illustrations/forest_clearing.webp';
import harbour from '../../assets/illustrations/harbour.webp';
import lighthouse from '../../assets/illustrations/lighthouse.webp';
import meadow from '../../assets/illustrations/meadow.webp';
import northStar from '../../assets/illustrations/north_star.webp';
import rainbowLake from '../../assets/illustrations/rainbow_lake.webp';
import summit from '../../assets/illustrations/summit.webp';
import sunrisePath from '../../assets/illustrations/sunrise_path.webp';
import todayAfternoon from '../../assets/illustrations/today_afternoon.webp';
import todayEvening from '../../assets/illustrations/today_evening.webp';
import todayMorning from '../../assets/illustrations/today_morning.webp';
import todayNight from '../../assets/illustrations/today_night.webp';
import wave from '../../assets/illustrations/wave.webp';
import type { ColorScheme } from './tokens';

/** `scheme` is the colour scheme that is legible on the top of the picture. */
export const illustrations = {
  autumn_stream: { source: autumnStream, scheme: 'light' },
  blossom_bench: { source: blossomBench, scheme: 'light' },
  campfire: { source: campfire, scheme: 'dark' },
  forest_clearing: { source: forestClearing, scheme: 'light' },
  harbour: { source: harbour, scheme: 'light' },
  lighthouse: { source: lighthouse, scheme: 'dark' },
  meadow: { source: meadow, scheme: 'light' },
  north_star: { source: northStar, scheme: 'dark' },
  rainbow_lake: { source: rainbowLake, scheme: 'light' },
  summit: { source: summit, scheme: 'light' },
  sunrise_path: { source: sunrisePath, scheme: 'light' },
  today_afternoon: { source: todayAfternoon, scheme: 'light' },
  today_evening: { source: todayEvening, scheme: 'dark' },
  today_morning: { source: todayMorning, scheme: 'light' },
  today_night: { source: todayNight, scheme: 'dark' },
  wave: { source: wave, scheme: 'light' },
} satisfies Record<string, { source: number; scheme: ColorScheme }>;
