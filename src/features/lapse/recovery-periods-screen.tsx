import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { formatDateWithYear } from '../../domain/dates';
import { countPeriodDays, countTotalRecoveryDays, getEndedPeriods } from '../../domain/recovery';
import { formatCount, formatNumber, pluralizeNoun } from '../../domain/text';
import { updateProfile } from '../../store/actions/profile';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Divider, ListGroup, ListRow, SwitchRow } from '../../ui/list';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { Text } from '../../ui/text';
import type { StackScreenProps } from '../shared/routes';
import { useProfile } from '../shared/use-profile';
import { useSaveHandler } from '../shared/use-save-handler';
import { EndedPeriodList } from './ended-period-list';
import { LapseLink } from './lapse-link';
import { LapseList } from './lapse-list';

function CurrentCount({ dayCount }: { dayCount: number }): ReactElement {
  const isFirstDay = dayCount === 0;
  return (
    <Row accessible wrap gap="sm" align="baseline" style={{ rowGap: 0 }}>
      <Text variant="counter">{isFirstDay ? 'Today' : formatNumber(dayCount)}</Text>
      <Text variant="title">
        {isFirstDay ? 'is where it starts' : `${pluralizeNoun(dayCount, 'day')} in recovery`}
      </Text>
    </Row>
  );
}

export function RecoveryPeriodsScreen({
  navigation,
}: StackScreenProps<'RecoveryPeriods'>): ReactElement {
  const store = useStore();
  const { currentDate } = useStoreState();
  const profile = useProfile();
  const { recoveryStartDate: startDate, lapses = [] } = profile;
  const endedPeriods = getEndedPeriods(profile);
  const hasEndedPeriods = endedPeriods.length > 0;
  const setCounterVisible = useSaveHandler((isVisible: boolean) =>
    updateProfile(store, { isCounterHidden: !isVisible }),
  );
  const openStartDateForm = (): void => navigation.navigate('StartDateForm');

  return (
    <PictureScreen
      title="Your days"
      illustration="sunrise_path"
      pictureFraction={hasEndedPeriods ? 0.28 : 0.42}
    >
      {startDate ? (
        <CurrentCount dayCount={countPeriodDays({ startDate, endDate: currentDate })} />
      ) : (
        <Column gap="lg">
          <Column gap="xs">
            <Text role="heading" variant="display">
              Counting is up to you
            </Text>
            <Text color="textMuted">
              Some people like to watch the days add up. Others do better without. Both are fine.
            </Text>
          </Column>
          <Button label="Set a start date" icon={CalendarHeart} onPress={openStartDateForm} />
        </Column>
      )}
      {hasEndedPeriods && (
        <Card tint="accent" gap="xxs">
          <Text variant="title">
            {formatCount(countTotalRecoveryDays(profile, currentDate), 'day')} in total
          </Text>
          <Text variant="secondary" color="onAccentMuted">
            All your counts, added up. A lapse takes none of them away.
          </Text>
        </Card>
      )}
      {startDate !== undefined && (
        <ListGroup>
          <ListRow
            icon={CalendarHeart}
            label="Start date"
            value={formatDateWithYear(startDate)}
            onPress={openStartDateForm}
          />
          <Divider />
          <SwitchRow
            icon={Eye}
            label="Show on Today"
            description="Your days add up either way"
            value={!profile.isCounterHidden}
            onChange={setCounterVisible}
          />
        </ListGroup>
      )}
      <LapseLink />
      {hasEndedPeriods && <EndedPeriodList periods={endedPeriods} />}
      {lapses.length > 0 && <LapseList lapses={lapses} />}
    </PictureScreen>
  );
}
