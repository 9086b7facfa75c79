import { useLocalSearchParams, useRouter } from 'expo-router';

import { TournamentHub, type HubParams } from '@/components/tournaments/hub/TournamentHub';

export default function TournamentsRoute() {
  const router = useRouter();
  return <TournamentHub params={useLocalSearchParams<HubParams>()} onChangeParams={router.setParams} />;
}
