import fc from 'fast-check';

import {
  countPlayedSeconds,
  createListen,
  isListenComplete,
  recordPlayingChange,
  recordProgress,
  recordSeek,
  type Listen,
} from './listening';

const TICK_SEC = 0.25;

function startListen() {
  return recordPlayingChange(createListen(300), true, 0);
}

/** Reports `positionSec` after `elapsedSec` of clock time with no event. */
function reportAfter(listen: Listen, elapsedSec: number, positionSec: number) {
  return recordProgress(listen, positionSec, listen.playingSinceMs + elapsedSec * 1000);
}

function playFor(listen: Listen, durationSec: number) {
  let current = listen;
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += TICK_SEC) {
    current = reportAfter(current, TICK_SEC, current.positionSec + TICK_SEC);
  }
  return current;
}

function skipBy(listen: Listen, offsetSec: number) {
  return recordSeek(listen, listen.positionSec + offsetSec, listen.playingSinceMs);
}

test.each([
  [150, false],
  [239, false],
  [239.75, false],
  [240, true],
])('treats %d of 300 seconds as complete: %s', (playedSec, expected) => {
  expect(isListenComplete(playFor(startListen(), playedSec))).toBe(expected);
});

test('counts a part that was played twice once', () => {
  const rewound = skipBy(playFor(startListen(), 30), -15);
  expect(countPlayedSeconds(playFor(rewound, 20))).toBe(35);
});

test('counts nothing for 16 skips', () => {
  let listen = startListen();
  for (let skipCount = 0; skipCount < 16; skipCount++) {
    listen = skipBy(listen, 15);
    listen = reportAfter(listen, 1, listen.positionSec);
  }
  expect(countPlayedSeconds(listen)).toBe(0);
});

test('counts a skipped part once it is played', () => {
  const withGap = playFor(skipBy(playFor(startListen(), 10), 15), 5);
  expect(countPlayedSeconds(playFor(skipBy(withGap, -25), 25))).toBe(30);
});

test.each([
  [-15, 0],
  [315, 300],
])('clamps a seek to %d at %d', (positionSec, expected) => {
  expect(recordSeek(startListen(), positionSec, 0).positionSec).toBe(expected);
});

test('counts ticks that are delivered in one batch', () => {
  const listen = [0.25, 0.5, 0.75, 1].reduce(
    (current, positionSec) => recordProgress(current, positionSec, 1000),
    startListen(),
  );
  expect(countPlayedSeconds(listen)).toBe(1);
});

describe('a gap in progress events from 30 s', () => {
  test.each([
    { elapsedSec: 270, positionSec: 300, expected: 300 },
    { elapsedSec: 100, positionSec: 300, expected: 130 },
    { elapsedSec: 0.25, positionSec: 40, expected: 30.25 },
    { elapsedSec: 3600, positionSec: 60, expected: 60 },
    { elapsedSec: 60, positionSec: 10, expected: 30 },
    { elapsedSec: -3600, positionSec: 300, expected: 30 },
  ])(
    'gives $expected s for position $positionSec after $elapsedSec s',
    ({ elapsedSec, positionSec, expected }) => {
      const listen = reportAfter(playFor(startListen(), 30), elapsedSec, positionSec);
      expect(countPlayedSeconds(listen)).toBe(expected);
    },
  );

  test('excludes the time spent paused', () => {
    const paused = recordPlayingChange(playFor(startListen(), 30), false, 30_000);
    const resumed = recordPlayingChange(paused, true, 600_000);
    expect(countPlayedSeconds(recordProgress(resumed, 300, 610_000))).toBe(40);
  });

  test('includes the time played before a pause', () => {
    const paused = recordPlayingChange(playFor(startListen(), 30), false, 100_000);
    expect(countPlayedSeconds(recordProgress(paused, 100, 600_000))).toBe(100);
  });
});

test('equals the number of distinct seconds played, for any sequence of seeks', () => {
  const segment = fc.record({ startSec: fc.nat(260), lengthSec: fc.nat(40) });
  const property = fc.property(fc.array(segment), (segments) => {
    const expectedSeconds = new Set();
    let listen = startListen();
    for (const { startSec, lengthSec } of segments) {
      listen = playFor(skipBy(listen, startSec - listen.positionSec), lengthSec);
      for (let offset = 0; offset < lengthSec; offset++) expectedSeconds.add(startSec + offset);
    }
    expect(countPlayedSeconds(listen)).toBe(expectedSeconds.size);
  });
  fc.assert(property, { seed: 80 });
});

test('counts background playback that follows a late event with an old position', () => {
  const playingListen = recordPlayingChange(createListen(300), true, 0);
  const lateListen = recordProgress(playingListen, 0.5, 300_000);
  expect(countPlayedSeconds(recordProgress(lateListen, 300, 300_000))).toBe(300);
});
