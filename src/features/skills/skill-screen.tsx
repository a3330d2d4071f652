import { useState, type ReactElement } from 'react';

import { getSkill } from '../../content/skills';
import { useServices } from '../../services/services-context';
import { logPractice } from '../../store/actions/practice';
import { useStore } from '../../store/store-context';
import { ColorSchemeContext } from '../../ui/theme';
import type { StackScreenProps } from '../shared/routes';
import { useSaveHandler } from '../shared/use-save-handler';
import { SkillEnding } from './skill-ending';
import { SkillRun } from './skill-run';

export function SkillScreen({ route }: StackScreenProps<'Skill'>): ReactElement {
  const store = useStore();
  const { generateId, haptics } = useServices();
  const skill = getSkill(route.params.skillId);
  const [finishedRunId, setFinishedRunId] = useState<string>();
  const [loggedRunId, setLoggedRunId] = useState<string>();

  const logRun = useSaveHandler((runId: string) => {
    logPractice(store, { id: runId, kind: 'skill', refId: skill.id });
    setLoggedRunId(runId);
  }, 'That still counts, but it didn’t save to your history.');

  function finishRun(): void {
    const runId = generateId();
    setFinishedRunId(runId);
    haptics.playSuccess();
    void logRun(runId);
  }

  return (
    <ColorSchemeContext value="dark">
      {finishedRunId === undefined ? (
        <SkillRun skill={skill} onFinish={finishRun} />
      ) : (
        <SkillEnding
          skill={skill}
          isLogged={loggedRunId === finishedRunId}
          onRestart={() => setFinishedRunId(undefined)}
        />
      )}
    </ColorSchemeContext>
  );
}
