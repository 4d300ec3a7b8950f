import { useLink } from '../../stores/connection';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Says why the result is shown with nothing to compare it with. */
export function PhotoNotice({ onRetry }) {
  return useLink() === 'offline' ? (
    <Notice
      tone="warning"
      icon="offline"
      message="Your photo isn’t saved on this device. Go online to compare the result with it."
    />
  ) : (
    <Notice tone="warning" message="Your photo didn’t load, so only the result is shown.">
      <Button variant="outline" icon="retry" label="Try again" onPress={onRetry} />
    </Notice>
  );
}
