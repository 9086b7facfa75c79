import { useConditionsBlock, type ConditionsTarget } from './useConditionsBlock';

/** The weather at a water or a point. A null `target` disables the query. */
export function useWeather(target: ConditionsTarget | null) {
  return useConditionsBlock('weather', target);
}
