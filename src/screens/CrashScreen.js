import { Button } from '../components/ui/Button';
import { Message } from '../components/ui/Message';

export function CrashScreen({ resetErrorBoundary }) {
  return (
    <Message icon="warning" title="Something went wrong" detail="Your credits, photos and results are safe.">
      <Button label="Reopen Plinth" onPress={() => resetErrorBoundary()} />
    </Message>
  );
}
