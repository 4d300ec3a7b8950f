import { Screen } from '../components/ui/Screen';

export function MarkProductScreen() {
  return <Screen title="MarkProduct" />;
}
