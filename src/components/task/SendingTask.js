import { useNavigation } from '@react-navigation/native';
import { useLink } from '../../stores/connection';
import { useSubmission, withdrawSubmission } from '../../stores/submission';
import { Button } from '../ui/Button';
import { Loader } from '../ui/Loader';
import { Message } from '../ui/Message';

export function SendingTask({ submission: { isUploaded } }) {
  const navigation = useNavigation();
  const isConnected = useLink() === 'ready';
  const isRetrying = useSubmission((state) => state.isRetrying);
  const activity = isUploaded ? 'Starting your task' : 'Uploading your photo';
  const charge = isUploaded
    ? 'You are charged once, even if you close the app.'
    : 'No credit is charged until it arrives.';

  function cancel() {
    navigation.goBack();
    withdrawSubmission();
  }

  return (
    <Message
      picture={<Loader size={56} label={activity} />}
      title={isConnected ? activity : 'Waiting for a connection'}
      detail={isRetrying ? `That didn’t go through, so Plinth is trying again. ${charge}` : charge}
    >
      {!isUploaded && <Button variant="ghost" label="Cancel" onPress={cancel} />}
    </Message>
  );
}
