import { useNavigation } from '@react-navigation/native';
import { Group } from '../ui/Group';
import { Row } from '../ui/Row';

export function RemoveWatermarkRow({ onLeave }) {
  const navigation = useNavigation();

  function openStore() {
    onLeave();
    navigation.navigate('Store');
  }

  return (
    <Group>
      <Row
        icon="sparkle"
        title="Remove watermark"
        aria-label="Remove watermark"
        detail="With any plan or pack"
        onPress={openStore}
      />
    </Group>
  );
}
