import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '../media-services';
import { mediaPicker } from './media-picker';

const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { renderAsync: async () => mockImage, resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const imagePicker = jest.mocked(ImagePicker);
const HEIC_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///original.heic', fileName: 'IMG_0042.HEIC', width: 4032, height: 3024 }],
};
const REENCODED_PHOTO = { uri: 'file:///reencoded.jpg', fileName: 'IMG_0042.jpg' };

function answerPermissionPrompts(granted: boolean) {
  const response = { granted } as ImagePicker.PermissionResponse;
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);
}

function chooseDocument(name: string) {
  const assets = [{ uri: 'file:///original', name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  jest.clearAllMocks();
  answerPermissionPrompts(true);
  Object.assign(mockImage, { width: 3024, height: 4032 });
  mockImage.saveAsync.mockResolvedValue({ uri: REENCODED_PHOTO.uri });
  imagePicker.launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT);
});

test('case 19: a portrait HEIC photo is replaced by a JPEG, shrunk along its decoded long edge', async () => {
  expect(await mediaPicker.pickPhoto()).toEqual(REENCODED_PHOTO);
  expect(mockContext.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('case 19: a photo that is chosen as a file is re-encoded too', async () => {
  chooseDocument('IMG_0042.HEIC');
  expect(await mediaPicker.pickFile()).toEqual(REENCODED_PHOTO);
});

test('a small photo is re-encoded but not enlarged', async () => {
  Object.assign(mockImage, { width: 800, height: 600 });
  expect(await mediaPicker.pickPhoto()).toEqual(REENCODED_PHOTO);
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('a document is returned unchanged', async () => {
  chooseDocument('Quote.pdf');
  expect(await mediaPicker.pickFile()).toEqual({ uri: 'file:///original', fileName: 'Quote.pdf' });
});

test('a cancelled picker returns null', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await mediaPicker.takePhoto()).toBeNull();
});

test.each([
  ['takePhoto', 'camera'],
  ['pickPhoto', 'photos'],
] as const)('%s fails with the denied permission %s', async (method, permission) => {
  answerPermissionPrompts(false);
  await expect(mediaPicker[method]()).rejects.toEqual(new PermissionDeniedError(permission));
});

test('a photo that arrived while Android had ended the app is recovered', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(HEIC_RESULT);
  expect(await mediaPicker.recoverPhoto()).toEqual(REENCODED_PHOTO);
});
