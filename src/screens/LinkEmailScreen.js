import { Screen } from '../components/ui/Screen';

export function LinkEmailScreen() {
  return <Screen title="LinkEmail" />;
}
