import { useState, type ReactElement } from 'react';

import { formatMonth } from '../../domain/dates';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet/sheet';

function getYear(month: string): string {
  return month.slice(0, 4);
}

interface MonthSheetProps {
  /** The months to offer, oldest first. */
  months: readonly string[];
  selectedMonth: string;
  onSelect: (month: string) => void;
  onClose: () => void;
}

export function MonthSheet({
  months,
  selectedMonth,
  onSelect,
  onClose,
}: MonthSheetProps): ReactElement {
  const [selectedYear, setSelectedYear] = useState(getYear(selectedMonth));
  return (
    <Sheet title="Go to" onClose={onClose}>
      <Field label="Year">
        <Row role="radiogroup" aria-label="Year" wrap gap="sm">
          {[...new Set(months.map(getYear))].map((year) => (
            <Chip
              key={year}
              role="radio"
              label={year}
              isSelected={year === selectedYear}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </Row>
      </Field>
      <Field label="Month">
        <Row role="radiogroup" aria-label="Month" wrap gap="sm">
          {months
            .filter((month) => getYear(month) === selectedYear)
            .map((month) => (
              <Chip
                key={month}
                role="radio"
                label={formatMonth(month, `${selectedYear}-01-01`)}
                isSelected={month === selectedMonth}
                onPress={() => onSelect(month)}
              />
            ))}
        </Row>
      </Field>
    </Sheet>
  );
}
