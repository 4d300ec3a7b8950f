import { Sheet } from '../ui/Sheet';

export function ExportSheet({ visible, onClose }) {
  return <Sheet visible={visible} title="Export" onClose={onClose} />;
}
