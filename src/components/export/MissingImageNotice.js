import { useLink } from '../../stores/connection';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The picture to export could not be had. A paying seller may still hold its watermarked preview. */
export function MissingImageNotice({ file }) {
  const isOffline = useLink() === 'offline';
  const wanted = file.uri ? 'the clean image' : 'it';
  return (
    <Notice
      tone="warning"
      title={file.uri ? 'Only the watermarked preview is on this device' : 'This image isn’t on this device'}
      message={isOffline ? `Go online to get ${wanted}.` : `Plinth couldn’t download ${wanted}.`}
    >
      {!isOffline && <Button variant="outline" label="Try again" onPress={file.retry} />}
    </Notice>
  );
}
