import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import * as picker from '../../../dev/jest/imagePicker';
import { startSkia } from '../../../dev/jest/skia';
import { loadAsync } from '../../../dev/jest/systemImages';
import { drawPhoto } from '../../../supabase/tests/support/photos';
import { clearDraft, useDraft } from '../../stores/draft';
import { PhotoPanel } from '../photo/PhotoPanel';

const PATIENTLY = { timeout: 60_000 };

const open = () => render(<PhotoPanel />, { wrapper: NavigationContainer });
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const photoIsShown = () => screen.findByText('Mark the product', {}, PATIENTLY);
const looseFiles = () => Paths.cache.list().filter((entry) => entry instanceof File);

beforeAll(startSkia);
beforeEach(async () => {
  jest.clearAllMocks();
  await clearDraft();
});

test('a camera photo becomes the draft, and no copy of the original stays', async () => {
  picker.launchCameraAsync.mockResolvedValueOnce(picker.picked(await drawPhoto()));
  open();
  await press('Camera');
  await photoIsShown();

  expect(useDraft.getState().photo).toMatchObject({ width: 800, height: 600 });
  expect(looseFiles()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test.each([
  ['the camera', () => picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false })],
  [
    'storage on Android 9',
    () => picker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  ],
])('denying %s explains why and links to Settings', async (_, deny) => {
  deny();
  open();
  await press('Camera');
  expect(screen.getByText(/needs the camera to photograph your product/)).toBeVisible();

  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the buttons work after a canceled picker and one that never answers', async () => {
  open();
  await press('Gallery');
  picker.launchImageLibraryAsync.mockReturnValueOnce(new Promise(() => {}));
  await press('Gallery');
  expect(screen.queryByText(/Preparing|went wrong/)).toBeNull();

  picker.launchImageLibraryAsync.mockResolvedValueOnce(picker.picked(await drawPhoto()));
  await press('Gallery');
  await photoIsShown();
});

test('a photo taken while Android had killed the app is recovered', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce(picker.picked(await drawPhoto()));
  open();
  await photoIsShown();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo that the system cannot decode is explained, and the earlier one stays', async () => {
  const earlier = { name: 'earlier.jpg', width: 2048, height: 1536 };
  useDraft.setState({ photo: earlier });
  picker.launchImageLibraryAsync.mockResolvedValueOnce(picker.picked(await drawPhoto()));
  loadAsync.mockRejectedValueOnce(new Error('Failed to load an image'));
  open();
  await press('Gallery');

  await screen.findByText(/This device couldn’t open the photo/, {}, PATIENTLY);
  expect(useDraft.getState().photo).toBe(earlier);
  expect(looseFiles()).toEqual([]);
});
