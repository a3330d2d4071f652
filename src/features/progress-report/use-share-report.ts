import { useState } from 'react';

import type { ProgressReport } from '../../domain/progress-report-model';
import { useStore } from '../../store/store-context';
import { useToast } from '../../ui/toast/toast-provider';
import { useLockExemption } from '../app-lock/app-lock-context';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { renderReportHtml } from './report-html';

interface ReportSharing {
  isSharing: boolean;
  hasFailed: boolean;
  shareReport: () => Promise<void>;
}

export function useShareReport(report: ProgressReport): ReportSharing {
  const { state, services } = useStore();
  const { showToast } = useToast();
  const runWithoutLock = useLockExemption();
  const [hasFailed, setHasFailed] = useState(false);

  const [shareReport, isSharing] = useExclusiveTask(async () => {
    setHasFailed(false);
    // Other people can see the file name, so it mentions neither recovery nor the user.
    const fileName = `wellbeing-report-${state.currentDate}.pdf`;
    const html = renderReportHtml(report);
    try {
      const result = await runWithoutLock(() => services.files.sharePdf(fileName, html));
      if (result !== 'shared') return;
      services.haptics.playSuccess();
      // Android does not report whether the receiving app sent the file.
      showToast({ message: 'Your report is with the app you chose.' });
    } catch {
      setHasFailed(true);
    }
  });

  return { isSharing, hasFailed, shareReport };
}
