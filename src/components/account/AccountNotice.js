import { useNavigation } from '@react-navigation/native';
import { useLink } from '../../stores/connection';
import { keepAccount, useDeletion } from '../../stores/deletion';
import { ConnectionBanner } from '../ConnectionBanner';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const WideButton = (props) => <Button style={{ flexGrow: 1 }} {...props} />;

/** What stands between the device and its account, with the ways on. */
export function AccountNotice({ isDeleting, onDelete, onStartOver }) {
  const navigation = useNavigation();
  const isSignedOut = useLink() === 'signedOut';
  const { isBegun } = useDeletion();

  if (isBegun && !isDeleting) {
    return (
      <Notice
        tone="warning"
        title="Deleting was interrupted"
        message={
          isSignedOut
            ? 'The account is gone, but this device still holds its images.'
            : 'Some of your tasks may already be gone.'
        }
      >
        <WideButton label="Finish deleting" onPress={onDelete} />
        {!isSignedOut && <WideButton variant="outline" label="Keep account" onPress={keepAccount} />}
      </Notice>
    );
  }
  if (!isSignedOut) return <ConnectionBanner />;
  return (
    <Notice
      tone="warning"
      icon="person"
      title="Signed out"
      message="This device’s sign-in has ended, or its account was deleted on another device."
    >
      <WideButton
        label="Sign in by e-mail"
        onPress={() => navigation.navigate('LinkEmail', { purpose: 'signIn' })}
      />
      <WideButton variant="outline" label="Start a new account" onPress={onStartOver} />
    </Notice>
  );
}
