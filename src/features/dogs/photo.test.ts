import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { appendPhoto } from './append-photo';
import { pickPhoto } from './pick-photo';

const mockContext = { resize: jest.fn(), renderAsync: jest.fn() };
const saveAsync = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function setPermission(granted: boolean) {
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

function setPickedImage(width: number, height: number) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///IMG_1.heic', width, height }] });
}

beforeEach(() => {
  jest.resetAllMocks();
  setPermission(true);
  setPickedImage(600, 400);
  saveAsync.mockImplementation(async ({ format }) => ({ uri: `file:///cache/photo.${format}` }));
  mockContext.renderAsync.mockResolvedValue({ saveAsync });
});

it('returns a JPEG copy of the picked photo', async () => {
  expect(await pickPhoto()).toEqual({ status: 'picked', uri: 'file:///cache/photo.jpeg' });
});

it.each([
  [4032, 3024, [[{ width: 1200 }]]],
  [3024, 4032, [[{ height: 1200 }]]],
  [600, 400, []],
])('limits the longer edge of a %d × %d photo', async (width, height, expectedCalls) => {
  setPickedImage(width, height);
  await pickPhoto();

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

it('reports a denied permission', async () => {
  setPermission(false);

  expect(await pickPhoto()).toEqual({ status: 'denied' });
});

it('reports a cancelled picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toEqual({ status: 'cancelled' });
});

it('reports a photo that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  expect(await pickPhoto()).toEqual({ status: 'unreadable' });
});

it('appends a file URI as a React Native file part', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();
  await appendPhoto(formData, 'file:///cache/photo.jpeg');

  expect(append).toHaveBeenCalledWith('photo', {
    uri: 'file:///cache/photo.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
