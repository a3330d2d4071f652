import { useState, type ReactElement } from 'react';

import { DEFAULT_REPORT_OPTIONS } from '../../domain/progress-report';
import { OptionsStep } from './options-step';
import { PreviewStep } from './preview-step';

export function ProgressReportScreen(): ReactElement {
  // Never stored, so that the personal parts are off each time the screen opens.
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const [isPreviewVisible, setIsPreviewVisible] = useState(false);
  return isPreviewVisible ? (
    <PreviewStep options={options} onBack={() => setIsPreviewVisible(false)} />
  ) : (
    <OptionsStep options={options} onChange={setOptions} onNext={() => setIsPreviewVisible(true)} />
  );
}
