import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDateWithYear } from '../../domain/dates';
import type { RecoveryPeriod } from '../../domain/records';
import { countPeriodDays } from '../../domain/recovery';
import { formatCount } from '../../domain/text';
import { SectionHeader } from '../../ui/section-header';
import { TitledText } from '../../ui/titled-text';
import { PagedCard } from './paged-card';

function renderPeriod(period: RecoveryPeriod): ReactElement {
  return (
    <View accessible>
      <TitledText
        title={formatCount(countPeriodDays(period), 'day')}
        subtitle={`${formatDateWithYear(period.startDate)} to ${formatDateWithYear(period.endDate)}`}
      />
    </View>
  );
}

/** `periods` is oldest first. */
export function EndedPeriodList({ periods }: { periods: RecoveryPeriod[] }): ReactElement {
  return (
    <>
      <SectionHeader title="Earlier counts" detail="Yours to keep" />
      <PagedCard items={periods} renderItem={renderPeriod} />
    </>
  );
}
