import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/tokens';
import { removePhoto, useDraft } from '../../stores/draft';
import { LIMITS_IN_WORDS } from '../../utils/photoRules';
import { softnessWarning } from '../../utils/softnessWarning';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ChosenPhoto } from './ChosenPhoto';
import { PreparingCover } from './PreparingCover';
import { SourceTile } from './SourceTile';
import { usePhotoIntake } from './usePhotoIntake';

function WithoutPhoto({ intake: { isPreparing, openCamera, openGallery } }) {
  return (
    <>
      <View style={styles.tiles}>
        <SourceTile
          isMain
          icon="camera"
          label="Camera"
          detail="Take a photo"
          disabled={isPreparing}
          onPress={openCamera}
        />
        <SourceTile
          icon="picture"
          label="Gallery"
          detail="Choose a photo"
          disabled={isPreparing}
          onPress={openGallery}
        />
        {isPreparing && <PreparingCover />}
      </View>
      <Text variant="caption" ink="textMuted" centered>
        {LIMITS_IN_WORDS}
      </Text>
    </>
  );
}

function WithPhoto({ photo, intake: { isPreparing, openCamera, openGallery, error, clearError } }) {
  const navigation = useNavigation();
  const productBox = useDraft((draft) => draft.productBox);
  const warning = softnessWarning(photo, productBox);

  function remove() {
    clearError();
    removePhoto();
  }

  return (
    <>
      <View>
        <ChosenPhoto photo={photo} productBox={productBox} onRemove={remove} />
        {isPreparing && <PreparingCover />}
      </View>
      <View style={styles.tools}>
        <Button
          variant="outline"
          icon="mark"
          label={productBox ? 'Change the box' : 'Mark the product'}
          disabled={isPreparing}
          onPress={() => navigation.navigate('MarkProduct')}
          style={styles.mark}
        />
        <Button variant="icon" icon="camera" label="Camera" disabled={isPreparing} onPress={openCamera} />
        <Button variant="icon" icon="picture" label="Gallery" disabled={isPreparing} onPress={openGallery} />
      </View>
      {warning && !error && <Notice tone="warning" message={warning} />}
    </>
  );
}

export function PhotoPanel() {
  const photo = useDraft((draft) => draft.photo);
  const intake = usePhotoIntake();
  const { error } = intake;
  return (
    <>
      {photo ? <WithPhoto photo={photo} intake={intake} /> : <WithoutPhoto intake={intake} />}
      {error && (
        <Notice tone="danger" title={photo && 'Your photo wasn’t replaced'} message={error.message}>
          {error.code === 'permission_denied' && <OpenSettingsButton />}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.md },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  mark: { flex: 1, paddingHorizontal: space.sm },
});
