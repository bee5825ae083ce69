import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { useVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { cameraService } from '../../src/device/native/camera';
import { fileService, getSharedFileDirectory } from '../../src/device/native/files';
import { videoService } from '../../src/device/native/video';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() } }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
jest.mock('expo-file-system', () => {
  class MockFile {
    static existingUris = new Set();
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return MockFile.existingUris.has(this.uri);
    }
    delete() {
      MockFile.existingUris.delete(this.uri);
    }
    async move(destination) {
      MockFile.existingUris.add(destination.uri);
    }
  }
  const Paths = { document: 'file:///container-a/Documents', cache: { uri: 'file:///container-a/Caches' } };
  return { File: MockFile, Directory: MockFile, Paths };
});

const createResult = (asset) => ({ canceled: false, assets: [asset] });

describe('camera', () => {
  function arrangeImage(width, height) {
    const image = {
      width,
      height,
      release: () => {},
      saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })),
    };
    const context = { resize: jest.fn(), renderAsync: async () => image, release: () => {} };
    ImageManipulator.manipulate.mockReturnValue(context);
    ImagePicker.launchCameraAsync.mockResolvedValue(createResult({ uri: 'file:///original.heic' }));
    return { image, context };
  }

  test.each([
    [4032, 3024, [[{ width: 2000 }]]],
    [3024, 4032, [[{ height: 2000 }]]],
    [2000, 1500, []],
  ])('resizes a photo of %i by %i with %j', async (width, height, expectedCalls) => {
    const { context } = arrangeImage(width, height);

    await cameraService.takePhoto();

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('re-encodes a small photo as JPEG', async () => {
    const { image } = arrangeImage(800, 600);

    expect(await cameraService.takePhoto()).toBe('file:///encoded.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  test.each([
    ['file:///container-a/Caches/ImagePicker/original.jpg', false],
    ['file:///storage/DCIM/original.jpg', true],
  ])('after encoding, the original at %s exists: %s', async (uri, expectedExists) => {
    arrangeImage(800, 600);
    File.existingUris.add(uri);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult({ uri }));

    await cameraService.pickPhoto();

    expect(File.existingUris.has(uri)).toBe(expectedExists);
  });

  test('deletes an original that cannot be decoded', async () => {
    const uri = 'file:///container-a/Caches/ImagePicker/original.jpg';
    arrangeImage(800, 600).context.renderAsync = () => Promise.reject(new Error('Could not decode'));
    File.existingUris.add(uri);
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult({ uri }));

    await expect(cameraService.pickPhoto()).rejects.toThrow('Could not decode');

    expect(File.existingUris.has(uri)).toBe(false);
  });

  test('a refused permission that cannot be asked again is blocked', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await cameraService.requestPermission()).toBe('blocked');
  });

  test('returns null when the member cancels', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await cameraService.takePhoto()).toBeNull();
  });

  test.each([
    [createResult({ uri: 'file:///original.jpg' }), 'file:///encoded.jpg'],
    [{ code: 'ERR_FAILED', message: 'Failed' }, null],
    [null, null],
  ])('maps the pending result %j to %s', async (pendingResult, expectedUri) => {
    arrangeImage(800, 600);
    ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await cameraService.getPendingPhoto()).toBe(expectedUri);
  });
});

describe('files', () => {
  beforeEach(() => File.existingUris.clear());

  test('imports into the documents directory', async () => {
    await fileService.importFile('file:///container-a/Caches/temporary.jpg', 'photo.jpg');

    expect([...File.existingUris]).toEqual([`${Paths.document}/photo.jpg`]);
  });

  test('resolves a file name in the current container', () => {
    Paths.document = 'file:///container-b/Documents';
    File.existingUris.add('file:///container-b/Documents/photo.jpg');

    expect(fileService.getFileUri('photo.jpg')).toBe('file:///container-b/Documents/photo.jpg');
  });

  test('uploads with PUT and reports a fraction', async () => {
    const onProgress = jest.fn();
    File.prototype.upload = jest.fn(async (_url, options) => options.onProgress({ bytesSent: 1, totalBytes: 4 }));

    await fileService.uploadFile({ fileUri: 'file:///photo.jpg', url: 'https://example.com/', onProgress });

    expect(File.prototype.upload.mock.calls[0][1].httpMethod).toBe('PUT');
    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('clearCache clears the disk cache of images', async () => {
    await fileService.clearCache();

    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  test('clearCache deletes the shared files', async () => {
    File.existingUris.add(getSharedFileDirectory().uri);

    await fileService.clearCache();

    expect(getSharedFileDirectory().exists).toBe(false);
  });

  test("deleteTemporaryFiles deletes only the picker's and the manipulator's directories", () => {
    for (const name of ['ImagePicker', 'ImageManipulator', 'fonts'])
      File.existingUris.add(`${Paths.cache.uri}/${name}`);

    fileService.deleteTemporaryFiles();

    expect([...File.existingUris]).toEqual([`${Paths.cache.uri}/fonts`]);
  });

  test('leaves no document after a failed download', async () => {
    File.downloadFileAsync = async (_url, destination) => {
      File.existingUris.add(destination.uri);
      throw new Error('Connection lost');
    };

    await expect(fileService.downloadFile('https://example.com/', 'photo.jpg')).rejects.toThrow('Connection lost');

    expect(fileService.getFileUri('photo.jpg')).toBeNull();
  });
});

describe('video', () => {
  function renderPlayer(props) {
    const listeners = {};
    const addListener = (name, listener) => {
      listeners[name] = listener;
      return { remove: () => {} };
    };
    const player = { playing: true, pause: jest.fn(), addListener };
    useVideoPlayer.mockImplementation((_url, setUpPlayer) => {
      setUpPlayer(player);
      return player;
    });
    const createElement = (changes) => (
      <videoService.Player url="https://example.com/video.mp4" startSeconds={0} isVisible {...props} {...changes} />
    );
    const view = { exitFullscreen: jest.fn() };
    render(createElement({}), { createNodeMock: () => view });
    return {
      player,
      view,
      hidePlayer: () => screen.rerender(createElement({ isVisible: false })),
      emitEvent: (name, payload) => act(() => void listeners[name](payload)),
    };
  }

  test('starts at startSeconds', () => {
    expect(renderPlayer({ startSeconds: 42 }).player.currentTime).toBe(42);
  });

  test('pauses while it is not visible', () => {
    expect(renderPlayer({ isVisible: false }).player.pause).toHaveBeenCalled();
  });

  test('keeps playing in fullscreen on Android only, where fullscreen hides the app', () => {
    const { player, hidePlayer } = renderPlayer({});
    fireEvent(screen.root, 'fullscreenEnter');

    hidePlayer();

    expect(player.pause).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  });

  test('leaves fullscreen on iOS only, where it would cover the app lock', () => {
    const { view, hidePlayer } = renderPlayer({});
    fireEvent(screen.root, 'fullscreenEnter');

    hidePlayer();

    expect(view.exitFullscreen).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  test('reports the playback position', () => {
    const onPositionChange = jest.fn();

    renderPlayer({ onPositionChange }).emitEvent('timeUpdate', { currentTime: 7.5 });

    expect(onPositionChange).toHaveBeenCalledWith(7.5);
  });

  test('reports a playback error', () => {
    const onError = jest.fn();

    renderPlayer({ onError }).emitEvent('statusChange', { status: 'error' });

    expect(onError).toHaveBeenCalled();
  });

  test('derives a missing MIME type from the extension', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(createResult({ uri: 'file:///clip.MOV' }));

    expect(await videoService.pickVideo()).toEqual({ uri: 'file:///clip.MOV', mimeType: 'video/quicktime' });
  });
});
