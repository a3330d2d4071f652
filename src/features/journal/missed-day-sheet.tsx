import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Fragment, useState, type ReactElement } from 'react';

import { addDays, formatRelativeDate } from '../../domain/dates';
import { getMoodSeries } from '../../domain/moods';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Divider, ListRow } from '../../ui/list';
import { Sheet } from '../../ui/sheet/sheet';
import { DateTimeField } from '../shared/date-time-field';

const SUGGESTED_DATE_COUNT = 4;

interface MissedDaySheetProps {
  onSelect: (date: string) => void;
  onClose: () => void;
}

/** Offers the latest days without an entry, and a picker for any other day. */
export function MissedDaySheet({ onSelect, onClose }: MissedDaySheetProps): ReactElement {
  const { currentDate, moodEntries } = useStoreState();
  const [pickedDate, setPickedDate] = useState<string>();
  const missedPoints = getMoodSeries(moodEntries, currentDate)
    .points.filter(({ rating }) => rating === undefined)
    .slice(-SUGGESTED_DATE_COUNT)
    .reverse();

  return (
    <Sheet
      title="Which day?"
      onClose={onClose}
      footer={pickedDate && <Button label="Continue" onPress={() => onSelect(pickedDate)} />}
    >
      {missedPoints.length > 0 && (
        <Column gap="none">
          {missedPoints.map(({ date }) => (
            <Fragment key={date}>
              <ListRow
                icon={CalendarPlus}
                label={formatRelativeDate(date, currentDate)}
                onPress={() => onSelect(date)}
              />
              <Divider />
            </Fragment>
          ))}
        </Column>
      )}
      <DateTimeField
        label="Another day"
        mode="date"
        value={pickedDate}
        initialValue={addDays(currentDate, -1)}
        maximumDate={currentDate}
        onChange={setPickedDate}
      />
    </Sheet>
  );
}
