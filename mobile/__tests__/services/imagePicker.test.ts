import { nativeImagePicker } from '../../src/services/native/imagePicker';

const mockLaunchImageLibrary = jest.fn();
const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: () => mockLaunchImageLibrary() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///result.${format}` }),
      }),
    }),
  },
}));

function pickPhotoOfSize(width: number, height: number) {
  mockResize.mockClear();
  mockLaunchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///source.heic', width, height }],
  });
  return nativeImagePicker.pickPhoto({ maxEdge: 1600 });
}

test('returns the photo as a local JPEG file', async () => {
  expect(await pickPhotoOfSize(800, 600)).toEqual({
    uri: 'file:///result.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});

test.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])('scales the longer edge of a %dx%d photo down', async (width, height, expectedSize) => {
  await pickPhotoOfSize(width, height);

  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  await pickPhotoOfSize(800, 600);

  expect(mockResize).not.toHaveBeenCalled();
});

test('returns null when the user cancels', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImagePicker.pickPhoto({ maxEdge: 1600 })).toBeNull();
});
