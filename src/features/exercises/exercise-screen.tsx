import { useState, type ReactElement } from 'react';

import { getExercise } from '../../content/exercises';
import type { StackScreenProps } from '../shared/routes';
import { ExercisePlayer } from './exercise-player';

export function ExerciseScreen({ route }: StackScreenProps<'Exercise'>): ReactElement {
  const [listenIndex, setListenIndex] = useState(0);
  return (
    <ExercisePlayer
      key={listenIndex}
      exercise={getExercise(route.params.exerciseId)}
      onRestart={() => setListenIndex(listenIndex + 1)}
    />
  );
}
