import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { Asset, requestPermissionsAsync, savedPhotos } from '../../../dev/jest/mediaLibrary';
import { sharedFiles } from '../../../dev/jest/sharing';
import { removeExportCopy } from '../../services/exportTargets';
import { saveImage } from '../../services/imageCache';
import { useOutbox } from '../../stores/outbox';
import { resultImage } from '../../utils/storedImages';
import { ExportSheet } from '../export/ExportSheet';

const PATIENTLY = { timeout: 60_000 };
const TASK = { id: 'task', createdAt: '2027-03-14T12:00:00Z' };
const RESULT = {
  id: 'result',
  taskId: 'task',
  attempt: 1,
  background: 'wood',
  width: 1600,
  height: 2000,
  edgeColor: '#a06e46',
};
const PREVIEW = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 0xff, 0xd9);

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const shown = (text) => screen.findByText(text, {}, PATIENTLY);
const records = () => useOutbox.getState().entries;

let systemVersion;
beforeEach(async () => {
  jest.clearAllMocks();
  systemVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
  savedPhotos.length = sharedFiles.length = 0;
  useOutbox.setState({ entries: [] });
  await saveImage(resultImage(RESULT, false), PREVIEW);
  render(<ExportSheet visible task={TASK} result={RESULT} />, { wrapper: NavigationContainer });
  await shown(/A watermarked JPEG/);
});

test('Save to Photos asks for add-only access, saves the file and records it', async () => {
  press(/^Save to Photos/);
  await shown('Saved to Photos');

  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(savedPhotos).toEqual([
    { name: expect.stringMatching(/^plinth-.*-wood-1600x2000-watermarked\.jpg$/), bytes: PREVIEW },
  ]);
  expect(records()).toMatchObject([
    { kind: 'export', resultId: 'result', format: 'original', watermarked: true },
  ]);
});

test('only Android 11 and later save without asking', async () => {
  systemVersion.mockReturnValue(30);
  press(/^Save to Photos/);
  await shown('Saved to Photos');
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

test('a denied save links to Settings and offers Share, whose file outlasts the share sheet', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  press(/^Save to Photos/);
  await shown(/isn’t allowed to add to your photos/);
  press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect([...savedPhotos, ...records()]).toEqual([]);

  press('Share instead');
  await waitFor(() => expect(records()).toHaveLength(1), PATIENTLY);
  expect(await sharedFiles[0].bytes()).toEqual(PREVIEW);
  removeExportCopy();
  expect(sharedFiles[0].exists).toBe(false);
});

test('a failed save offers Share, and is not recorded', async () => {
  Asset.create.mockRejectedValueOnce(new Error('The library is unavailable.'));
  press(/^Save to Photos/);
  await shown('The image couldn’t be added to your photos.');
  expect(screen.getByRole('button', { name: 'Share instead' })).toBeEnabled();
  expect(records()).toEqual([]);
});
