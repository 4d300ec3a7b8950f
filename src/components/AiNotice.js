import { Text } from './ui/Text';

export function AiNotice() {
  return (
    <Text variant="caption" ink="textMuted" centered>
      AI results may contain errors. Inspect before publishing.
    </Text>
  );
}
