import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraPreviewHandle } from './camera';
import { deviceCamera } from './deviceCamera';

const ORIGINAL_URI = 'file:///cache/Camera/1.jpg';
const RESIZED_URI = 'file:///cache/ImageManipulator/2.jpg';

const mockTakePicture = jest.fn();
const mockResize = jest.fn();
const mockSave = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: ({ ref }: { ref: unknown }) => {
    require('react').useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize, release: jest.fn() }) },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { delete: () => mockDeleteFile(uri) };
  },
}));

function capturePhoto(width = 4000, height = 3000) {
  mockTakePicture.mockResolvedValue({ uri: ORIGINAL_URI, width, height });
  const ref = createRef<CameraPreviewHandle>();
  render(<deviceCamera.Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current?.capturePhoto();
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSave.mockResolvedValue({ uri: RESIZED_URI, base64: '/9j/resized' });
  mockResize.mockReturnValue({
    renderAsync: async () => ({ saveAsync: mockSave, release: jest.fn() }),
  });
});

test.each([
  [4000, 3000, { width: 1024 }],
  [3000, 4000, { height: 1024 }],
  [640, 480, { width: 640 }],
])('resizes a photo of %i × %i to %j', async (width, height, expected) => {
  await capturePhoto(width, height);

  expect(mockResize).toHaveBeenCalledWith(expected);
});

test('returns the re-encoded photo and deletes both files', async () => {
  expect(await capturePhoto()).toBe('/9j/resized');
  expect(mockDeleteFile.mock.calls.flat().sort()).toEqual([ORIGINAL_URI, RESIZED_URI]);
});

test('deletes the original if resizing fails', async () => {
  mockSave.mockRejectedValue(new Error('out of memory'));

  await expect(capturePhoto()).rejects.toThrow('out of memory');

  expect(mockDeleteFile).toHaveBeenCalledWith(ORIGINAL_URI);
});
