import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App as ReleaseApp } from '../../App';
import { FakeStoreSheet } from './fakeStore/FakeStoreSheet';

export function App() {
  return (
    <SafeAreaProvider>
      <ReleaseApp />
      <FakeStoreSheet />
    </SafeAreaProvider>
  );
}
