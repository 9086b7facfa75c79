import { renderHook } from '@testing-library/react-native';

import { createWater, createWeather, getTimeFromNow } from '@/test/fixtures/conditionsFixtures';

import { useActivityScore } from './useActivityScore';

function getScore(weatherAgeHours: number) {
  const weather = createWeather({ fetchedAt: getTimeFromNow(-weatherAgeHours) });
  return renderHook(() => useActivityScore(weather, createWater())).result.current;
}

test('weather from 2 hours ago gives a score', () => {
  expect(getScore(2)).not.toBeNull();
});

test('weather from 4 hours ago gives none', () => {
  expect(getScore(4)).toBeNull();
});
