import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function PricesError({ error, onRetry }) {
  if (error.code === 'billing_unavailable') return <Notice message={error.message} />;
  return (
    <Notice tone="warning" title="Prices didn’t load" message="The store can’t be reached right now.">
      <Button variant="outline" label="Try again" onPress={onRetry} />
    </Notice>
  );
}
