import { pickPhoto } from '../../services/photoPicker';
import { setPhoto, useDraft } from '../../stores/draft';
import { StoredImage } from '../StoredImage';
import { Button } from '../ui/Button';

export function PhotoPanel() {
  const photo = useDraft((draft) => draft.photo);
  return (
    <>
      {photo && <StoredImage image={photo} label="Your photo" fit="contain" style={{ height: 200 }} />}
      <Button icon="picture" label="Gallery" onPress={async () => setPhoto(await pickPhoto())} />
    </>
  );
}
