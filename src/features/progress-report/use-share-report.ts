import { useRef, useState } from 'react';

import type { ProgressReport } from '../../domain/progress-report-model';
import { useStore } from '../../store/store-context';
import { useToast } from '../../ui/toast/toast-provider';
import { useLockExemption } from '../app-lock/app-lock-context';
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
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  // A second tap can arrive before `status` has disabled the button.
  const isPending = useRef(false);

  async function shareReport(): Promise<void> {
    if (isPending.current) return;
    isPending.current = true;
    setStatus('sharing');
    // Other people can see the file name, so it mentions neither recovery nor the user.
    const fileName = `wellbeing-report-${state.currentDate}.pdf`;
    try {
      const html = renderReportHtml(report);
      const result = await runWithoutLock(() => services.files.sharePdf(fileName, html));
      setStatus('idle');
      if (result === 'cancelled') return;
      services.haptics.playSuccess();
      // Android does not report whether the receiving app sent the file.
      showToast({ message: 'Your report is with the app you chose.' });
    } catch {
      setStatus('failed');
    } finally {
      isPending.current = false;
    }
  }

  return { isSharing: status === 'sharing', hasFailed: status === 'failed', shareReport };
}
