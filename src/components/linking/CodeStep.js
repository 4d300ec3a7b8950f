import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { font, space } from '../../constants/tokens';
import { forgetCode, sendCode } from '../../stores/linking';
import { CODE_LENGTH } from '../../utils/emailInput';
import { Announced } from '../ui/Announced';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

export function CodeStep({ title, sent: { email, purpose }, onCode }) {
  const [code, setCode] = useState('');
  const [wasResent, setWasResent] = useState(false);
  const confirm = useAction(() => onCode(code));
  const resend = useAction(async () => {
    confirm.clearError();
    await sendCode(purpose);
    setCode('');
    setWasResent(true);
  });

  function type(text) {
    setCode(text);
    confirm.clearError();
    resend.clearError();
  }

  const whereSent = `We sent ${wasResent ? 'a new code' : 'a code'} to ${email}. If it doesn’t arrive, look in your spam folder.`;
  return (
    <Screen title={title} footer={<Button label="Confirm" busy={confirm.isBusy} onPress={confirm.run} />}>
      <Field
        autoFocus
        label={`${CODE_LENGTH}-digit code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={(confirm.error ?? resend.error)?.message}
        onChangeText={type}
        onSubmitEditing={confirm.run}
        style={styles.code}
      />
      <Announced message={whereSent}>
        <Text ink="textMuted">{whereSent}</Text>
      </Announced>
      <View style={styles.otherWays}>
        <Button
          variant="outline"
          label="Send a new code"
          busy={resend.isBusy}
          onPress={resend.run}
          style={styles.otherWay}
        />
        <Button variant="outline" label="Change address" onPress={forgetCode} style={styles.otherWay} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: font.semibold, fontSize: 22, letterSpacing: 6 },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  otherWay: { flexGrow: 1 },
});
