import { useIsFocused } from '@react-navigation/native';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';

import { buildProgressReport } from '../../domain/progress-report';
import type { ReportOptions } from '../../domain/progress-report-model';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { Notice } from '../../ui/notice';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { PreviewList } from './preview-list';
import { REPORT_CONTENT } from './report-content';
import { useShareReport } from './use-share-report';

const FAILURE_MESSAGE = 'Sorry, nothing was sent. Please try again.';

interface PreviewStepProps {
  options: ReportOptions;
  onBack: () => void;
}

export function PreviewStep({ options, onBack }: PreviewStepProps): ReactElement {
  const state = useStoreState();
  const report = useMemo(
    () => buildProgressReport(state, REPORT_CONTENT, options, state.currentDate),
    [state, options],
  );
  const { hasFailed, isSharing, shareReport } = useShareReport(report);
  useBackButton(onBack, useIsFocused());
  useAnnouncement('Preview of your report');

  return (
    <ScreenFrame
      footer={
        <>
          <FieldError message={hasFailed ? FAILURE_MESSAGE : undefined} />
          <Button label="Share as PDF" icon={Share} isBusy={isSharing} onPress={shareReport} />
        </>
      }
    >
      <ScreenHeader title="Preview" onExit={onBack} />
      <PreviewList
        report={report}
        notice={
          <Notice
            icon={LockOpen}
            title="Check it first"
            message="The file is not encrypted. Anyone who gets it can read everything below."
          />
        }
      />
    </ScreenFrame>
  );
}
