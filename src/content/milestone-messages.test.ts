import { getMilestoneMessage } from './milestone-messages';

test.each([
  'clean_days-1',
  'clean_days-7',
  'clean_days-30',
  'clean_days-90',
  'clean_days-180',
  'clean_days-365',
  'sessions-1',
  'sessions-4',
  'sessions-12',
  'mood_streak-7',
  'challenges-5',
])('has a title and a message for %s', (id) => {
  expect(getMilestoneMessage(id)).toEqual({
    id,
    title: expect.any(String),
    message: expect.any(String),
  });
});

test('names an unknown ID in its error', () => {
  expect(() => getMilestoneMessage('sessions-2')).toThrow('Unknown milestone id "sessions-2"');
});
