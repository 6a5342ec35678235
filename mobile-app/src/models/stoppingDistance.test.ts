import { calculateStop, getBrakingDurationMs, getSpeedAt } from './stoppingDistance';

describe('agreement with the chapter stopping-distance', () => {
  test.each([
    ['dry', 10],
    ['wet', 15],
    ['snow', 35],
    ['ice', 100],
  ] as const)('braking from 50 km/h on %s takes %i m', (surface, distance) => {
    expect(calculateStop(50, surface, 1000).brakingDistance).toBe(distance);
  });

  test('braking from 90 km/h takes 9 × 9 × 0.4 m', () => {
    expect(calculateStop(90, 'dry', 1000).brakingDistance).toBeCloseTo(32.4);
  });

  test('one second of reaction takes the speed divided by 3.6', () => {
    expect(calculateStop(90, 'dry', 1000).reactionDistance).toBe(25);
  });

  test('from 80 km/h, almost 40 km/h remain where a car from 70 km/h has stopped', () => {
    const { stoppingDistance } = calculateStop(70, 'dry', 0);

    expect(getSpeedAt(calculateStop(80, 'dry', 0), stoppingDistance)).toBeCloseTo(38.7, 1);
  });

  test('from 50 km/h, braking has not started where a car from 30 km/h has stopped', () => {
    const { stoppingDistance } = calculateStop(30, 'dry', 1000);

    expect(getSpeedAt(calculateStop(50, 'dry', 1000), stoppingDistance)).toBe(50);
  });
});

test('the speed is 0 beyond the stopping distance', () => {
  expect(getSpeedAt(calculateStop(50, 'dry', 1000), 30)).toBe(0);
});

test.each([
  [0, 1440],
  [25, 720],
])('braking from 50 to %i km/h on dry asphalt takes %i ms', (finalSpeedKmh, durationMs) => {
  expect(getBrakingDurationMs(calculateStop(50, 'dry', 1000), finalSpeedKmh)).toBe(durationMs);
});
