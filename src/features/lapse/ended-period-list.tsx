import { Fragment, useState, type ReactElement } from 'react';

import { formatDateWithYear } from '../../domain/dates';
import type { RecoveryPeriod } from '../../domain/records';
import { countPeriodDays } from '../../domain/recovery';
import { formatCount } from '../../domain/text';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';

const PAGE_SIZE = 5;

/** Shows `periods`, which are oldest first, from the newest and a page at a time. */
export function EndedPeriodList({ periods }: { periods: RecoveryPeriod[] }): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visiblePeriods = periods.slice(-visibleCount).reverse();
  return (
    <>
      <SectionHeader title="Earlier counts" detail="Yours to keep" />
      <Card>
        {visiblePeriods.map((period, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Column accessible gap="xxs">
              <Text variant="heading">{formatCount(countPeriodDays(period), 'day')}</Text>
              <Text variant="secondary" color="textMuted">
                {formatDateWithYear(period.startDate)} to {formatDateWithYear(period.endDate)}
              </Text>
            </Column>
          </Fragment>
        ))}
        {periods.length > visibleCount && (
          <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
        )}
      </Card>
    </>
  );
}
