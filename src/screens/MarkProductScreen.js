import { StyleSheet, View } from 'react-native';
import { BoxEditor, MARGIN } from '../components/mark/BoxEditor';
import { FittedPhoto } from '../components/photo/FittedPhoto';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { color, space } from '../constants/tokens';
import { setProductBox, useDraft } from '../stores/draft';
import { STARTING_BOX } from '../utils/productBox';
import { softnessWarning } from '../utils/softnessWarning';

function adviceFor(photo, productBox) {
  if (!productBox) {
    return {
      icon: 'mark',
      message: 'Drag a box around your product, to leave out whatever else is in view.',
    };
  }
  const warning = softnessWarning(photo, productBox);
  return warning
    ? { tone: 'warning', message: warning }
    : { icon: 'mark', message: 'Nothing outside the box is kept, so give the product a little room.' };
}

export function MarkProductScreen({ navigation }) {
  const { photo, productBox } = useDraft();

  const footer = (
    <>
      <Notice {...adviceFor(photo, productBox)} style={styles.advice} />
      <View style={styles.buttons}>
        <Button
          large
          variant="outline"
          label={productBox ? 'Clear the box' : 'Add a box'}
          onPress={() => setProductBox(productBox ? null : STARTING_BOX)}
          style={styles.button}
        />
        <Button large label="Done" onPress={() => navigation.goBack()} style={styles.button} />
      </View>
    </>
  );

  return (
    <Screen title="Mark the product" scrolls={false} footer={footer}>
      <View style={styles.stage}>
        {photo && (
          <FittedPhoto photo={photo} label="Your photo">
            {(size) => <BoxEditor box={productBox} size={size} onChange={setProductBox} />}
          </FittedPhoto>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, padding: MARGIN, backgroundColor: color.surfaceStrong },
  advice: { marginBottom: space.xs },
  buttons: { flexDirection: 'row', gap: space.md },
  button: { flex: 1 },
});
