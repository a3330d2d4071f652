import type { ReactElement } from 'react';

import { safetyFacts } from '../../content/safety-facts';
import { Notice } from '../../ui/notice';

export function ToleranceNotice(): ReactElement {
  const { title, text } = safetyFacts.tolerance;
  return <Notice title={title} message={text} />;
}
