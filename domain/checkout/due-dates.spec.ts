import { getDayInTimeZone, getDueAt, getDueState } from '@/domain/checkout/due-dates';

const TIME_ZONE = 'Africa/Johannesburg';

describe('getDueAt', () => {
  it.each([
    ['2027-03-10', TIME_ZONE, 0, '2027-03-10T21:59:59.999Z'],
    ['2027-12-28', 'UTC', 7, '2028-01-04T23:59:59.999Z'],
    ['2027-03-28', 'Europe/Paris', 0, '2027-03-28T21:59:59.999Z'],
    ['2027-09-04', 'America/Santiago', 0, '2027-09-05T03:59:59.999Z'],
  ])('ends %s in %s plus %i days at %s', (day, timeZone, dayOffset, expected) => {
    expect(getDueAt(day, timeZone, dayOffset)).toBe(expected);
  });
});

it('takes the day from the time zone, not from UTC', () => {
  expect(getDayInTimeZone('2027-03-10T22:30:00.000Z', TIME_ZONE)).toBe('2027-03-11');
});

describe('getDueState of an asset due on 10 March at UTC+2', () => {
  it.each([
    ['2027-03-06T23:59:00+02:00', 'later'],
    ['2027-03-07T00:01:00+02:00', 'dueSoon'],
    ['2027-03-10T23:59:00+02:00', 'dueSoon'],
    ['2027-03-11T00:01:00+02:00', 'overdue'],
  ])('at %s is %s', (time, expected) => {
    expect(getDueState(getDueAt('2027-03-10', TIME_ZONE), Date.parse(time), TIME_ZONE)).toBe(expected);
  });
});
