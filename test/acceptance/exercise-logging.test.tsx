import { screen } from '@testing-library/react-native';

import {
  EXERCISE,
  loadAudio,
  playRange,
  playToEnd,
  readLogs,
  startExercise,
} from '../exercise-actions';
import { flushUpdates } from '../render-app';
import { pressButton, pressButtonTwice } from '../user-actions';

describe('the 80% rule', () => {
  test('acceptance check 10: logs an exercise that was played to 80%', async () => {
    const services = await startExercise();
    await playRange(services, 0, 240);
    expect(readLogs(services)).toMatchObject([{ kind: 'exercise', refId: EXERCISE.id }]);
  });

  test('acceptance check 10: logs nothing after stopping at 50%', async () => {
    const services = await startExercise();
    await playRange(services, 0, 150);
    await pressButton('Close');
    expect(readLogs(services)).toEqual([]);
  });

  test('logs nothing at 239 of 300 seconds', async () => {
    const services = await startExercise();
    await playRange(services, 0, 239);
    expect(readLogs(services)).toEqual([]);
  });

  test('says that the listen was saved', async () => {
    const services = await startExercise();
    await playRange(services, 0, 240);
    expect(screen.getByText('Saved to your practice')).toBeOnTheScreen();
  });

  test('adds no log after rewinding within one listen', async () => {
    const services = await startExercise();
    await playRange(services, 0, 240);
    await pressButton('Back 15 seconds');
    await playRange(services, 225, 300);
    expect(readLogs(services)).toHaveLength(1);
  });

  test('logs a new listen again', async () => {
    const services = await startExercise();
    await playToEnd(services);
    await pressButton('Listen again');
    await loadAudio(services);
    await playRange(services, 0, 240);
    expect(readLogs(services)).toHaveLength(2);
  });

  test('logs nothing for 16 skips', async () => {
    const services = await startExercise();
    for (let skipCount = 1; skipCount <= 16; skipCount++) {
      await pressButton('Forward 15 seconds');
      await flushUpdates(() => services.audio.props.onProgress(skipCount * 15));
    }
    expect(screen.getByText('4:00')).toBeOnTheScreen();
    expect(readLogs(services)).toEqual([]);
  });

  test.each([
    { gapSec: 270, expectedLogCount: 1 },
    { gapSec: 60, expectedLogCount: 0 },
  ])(
    'writes $expectedLogCount log when events stop at 30 s and the end comes $gapSec s later',
    async ({ gapSec, expectedLogCount }) => {
      const services = await startExercise();
      await playRange(services, 0, 30);
      await flushUpdates(() => services.lifecycle.emit('background'));
      services.clock.advance({ seconds: gapSec });
      await flushUpdates(() => services.audio.props.onEnd());
      expect(readLogs(services)).toHaveLength(expectedLogCount);
    },
  );

  test('does not claim a save that failed', async () => {
    const services = await startExercise();
    services.storage.failWrites();
    await playToEnd(services);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test.each(['Retry', 'Save it now'])(
    'saves one log from "%s" after a failed write',
    async (name) => {
      const services = await startExercise();
      services.storage.failWrites();
      await playToEnd(services);
      services.storage.restoreWrites();
      await pressButtonTwice(name);
      expect(readLogs(services)).toHaveLength(1);
    },
  );
});
