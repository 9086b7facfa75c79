import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute() {
  return <Screen header={<TabHeader title="Waters" />}>{null}</Screen>;
}
