import { findTappedArea } from './pictures';

const TRUCK = { id: 'A', kind: 'truck', label: 'A', x: 0.36, y: 0.55, radius: 0.11 };
const MOPED = { id: 'moped', kind: 'moped', label: null, x: 0.33, y: 0.63, radius: 0.07 };

test.each([TRUCK, MOPED])('a tap on the $kind selects it although the areas overlap', (area) => {
  expect(findTappedArea([TRUCK, MOPED], area)).toBe(area);
});

test('a tap outside every area selects none', () => {
  expect(findTappedArea([TRUCK, MOPED], { x: 0.9, y: 0.1 })).toBeUndefined();
});
