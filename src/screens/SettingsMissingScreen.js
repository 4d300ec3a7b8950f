import { Message } from '../components/ui/Message';
import { Text } from '../components/ui/Text';

export function SettingsMissingScreen({ problems }) {
  return (
    <Message
      icon="plinth"
      title="Plinth needs its settings"
      detail="Set these in the environment or in .env.local, then start the app again."
    >
      {problems.map(({ name, problem }) => (
        <Text key={name} variant="caption" ink="textMuted" centered selectable>
          <Text variant="tag">{name}</Text> {problem}.
        </Text>
      ))}
    </Message>
  );
}
