import { router, useLocalSearchParams } from 'expo-router';

import { ProGate } from '@/components/account/ProGate';
import { LogbookScreen } from '@/components/logbook/LogbookScreen';

export default function LogbookRoute() {
  const params = useLocalSearchParams<{ view?: string }>();
  return (
    <ProGate>
      <LogbookScreen view={params.view} onViewChange={(view) => router.setParams({ view })} />
    </ProGate>
  );
}
