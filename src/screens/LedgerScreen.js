import { Screen } from '../components/ui/Screen';

export function LedgerScreen() {
  return <Screen title="Ledger" />;
}
