import { Screen } from '../components/ui/Screen';

export function StoreScreen() {
  return <Screen title="Store" />;
}
