import { buildTestProfile } from '../../test/rules/record-builders';
import { isGroupWeekQuestionDue } from './profile';

test.each([
  ['six days after the week was set', { programmeWeekSetOn: '2027-01-08' }, false],
  ['seven days after the week was set', { programmeWeekSetOn: '2027-01-07' }, true],
  ['after travel to the day before', { programmeWeekSetOn: '2027-01-15' }, false],
  ['after a wrong clock is corrected', { programmeWeekSetOn: '2028-01-14' }, true],
  ['for a restored profile without the date', {}, true],
  ['in the last week', { programmeWeek: 12 }, false],
  ['in self-help mode', { mode: 'self_help' }, false],
] as const)('decides on the group-week question %s', (_, fields, expected) => {
  const profile = buildTestProfile({ mode: 'group', programmeWeek: 4, ...fields });
  expect(isGroupWeekQuestionDue(profile, '2027-01-14')).toBe(expected);
});
