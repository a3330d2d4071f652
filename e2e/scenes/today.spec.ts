import { defineScene } from '../support/define-scene';

const profile = { nickname: 'Sam', recoveryStartDate: '2026-11-28' };

defineScene('today-first-use', { expectedText: 'Good morning' });

defineScene('today-start-date', {
  profile: { recoveryStartDate: '2027-01-14' },
  expectedText: 'is where it starts',
});

defineScene('today-morning', { profile, expectedText: 'Good morning, Sam' });

defineScene('today-afternoon', {
  profile,
  now: '2027-01-14T13:00',
  expectedText: 'Good afternoon',
});

defineScene('today-evening', { profile, now: '2027-01-14T18:00', expectedText: 'Good evening' });

defineScene('today-night', { profile, now: '2027-01-14T23:00', expectedText: 'Hello, Sam' });

defineScene('today-longest-text', {
  profile: { nickname: 'A thirty character nickname ok', recoveryStartDate: '2016-01-04' },
  now: '2027-09-29T13:00',
  expectedText: '4,286',
});

defineScene('today-sample', { query: 'fixture=sample', expectedText: 'Making room for anxiety' });

defineScene('today-night-quote', { now: '2027-01-14T03:05', expectedText: 'Hello' });
