import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError, pickPhoto } from './pickPhoto';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: () =>
        Promise.resolve({ saveAsync: () => Promise.resolve({ uri: 'file:///resized.jpg' }) }),
    }),
  },
}));

const launchLibrary = jest.mocked(ImagePicker.launchImageLibraryAsync);

beforeEach(() => mockResize.mockClear());

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])(
  'a photo of %i by %i pixels is reduced only along its longer side',
  async (width, height, expectedCalls) => {
    launchLibrary.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///original.heic', width, height }],
    });

    await pickPhoto('library');

    expect(mockResize.mock.calls).toEqual(expectedCalls);
  },
);

test('cancelling returns null', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto('library')).toBeNull();
});

test('denied camera access rejects with CameraPermissionError', async () => {
  await expect(pickPhoto('camera')).rejects.toBeInstanceOf(CameraPermissionError);
});
