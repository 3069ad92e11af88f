import distanceCases from '../../../test-cases/distance-cases.json';
import { calculateDistanceM } from './distance';

test.each(distanceCases)('calculates the distance: $name', ({ input, expected }) => {
  expect(calculateDistanceM(input.origin, input.destination)).toBe(expected.distanceM);
});
