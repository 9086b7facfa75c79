import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import type { Water } from '@/services/api/schema';
import { addRecentWater } from '@/store/recentWaters';

/** Returns a function that opens a water's conditions. The screen draws at once, from the recent waters. */
export function useOpenWater(): (water: Water) => void {
  const router = useRouter();
  return (water) => {
    Keyboard.dismiss();
    addRecentWater(water);
    router.push({ pathname: '/waters/[id]', params: { id: water.id } });
  };
}
