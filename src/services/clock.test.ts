import { clock } from './clock';

test('the minute listener is called on each whole minute until it is removed', () => {
  jest.setSystemTime(new Date('2027-03-08T23:59:40Z'));
  const callTimes = [];
  const removeListener = clock.addMinuteListener(() => callTimes.push(new Date().toISOString()));
  jest.advanceTimersByTime(90_000);
  removeListener();
  jest.advanceTimersByTime(90_000);

  expect(callTimes).toEqual(['2027-03-09T00:00:00.000Z', '2027-03-09T00:01:00.000Z']);
});
