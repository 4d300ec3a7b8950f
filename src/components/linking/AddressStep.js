import { sendCode, typeEmail, useLinking } from '../../stores/linking';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

const EXPLANATIONS = {
  link: 'We’ll send a code to confirm it. The address then opens your credits and History on any device. If you linked it before, this brings that account back.',
  signIn: 'Enter the address that is linked to your account, and we’ll send it a code.',
};

export function AddressStep({ title, purpose }) {
  const { typedEmail } = useLinking();
  const send = useAction(() => sendCode(purpose));

  // The field comes first, so that it and its error stay above a small phone's keyboard.
  return (
    <Screen title={title} footer={<Button label="Send code" busy={send.isBusy} onPress={send.run} />}>
      <Field
        autoFocus
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={typedEmail}
        error={send.error?.message}
        onChange={send.clearError}
        onChangeText={typeEmail}
        onSubmitEditing={send.run}
      />
      <Text ink="textMuted">{EXPLANATIONS[purpose]}</Text>
    </Screen>
  );
}
