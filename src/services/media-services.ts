export type DevicePermission = 'camera' | 'photos' | 'microphone';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`The ${permission} permission was denied`);
    this.name = 'PermissionDeniedError';
  }
}

/** `status` is undefined when no response arrived. */
export class TransferError extends Error {
  constructor(readonly status?: number) {
    super(`File transfer failed (status: ${status ?? 'no response'})`);
    this.name = 'TransferError';
  }
}

/** `uri` is temporary: the system may delete the file at any time. */
export type PickedFile = { uri: string; fileName: string };

/** Each method returns null when the user cancels. Photos are upright JPEGs without metadata. */
export type MediaPicker = {
  pickFile: () => Promise<PickedFile | null>;
  pickPhoto: () => Promise<PickedFile | null>;
  takePhoto: () => Promise<PickedFile | null>;
  /** Returns the photo that was chosen after Android had ended the app behind the picker. */
  recoverPhoto: () => Promise<PickedFile | null>;
};

export type TransferOptions = { onProgress?: (fraction: number) => void; signal?: AbortSignal };

export type FileRequest = TransferOptions & { url: string; headers?: Record<string, string> };

/** Names a file in the download cache. */
export type DownloadKey = { id: string; fileName: string };

/**
 * Files that wait for upload are stored durably under a `storageKey` of the form `<userId>/<name>`,
 * because iOS changes the app's absolute paths on an update. Downloads are only cached.
 */
export type FileStore = {
  /** Takes over the temporary file at `uri`, and returns its size in bytes. */
  storeFile: (uri: string, storageKey: string) => Promise<number>;
  findStoredUri: (storageKey: string) => Promise<string | null>;
  deleteStoredFile: (storageKey: string) => Promise<void>;
  deleteFilesOfOtherUsers: (userId: string) => Promise<void>;
  /** Posts `fields` and the part `file`. Any response resolves; none is a `TransferError`. */
  uploadFile: (
    storageKey: string,
    request: FileRequest & { fields: Record<string, string> },
  ) => Promise<{ status: number; body: string }>;
  /** Returns the file's URI. Any failure is a `TransferError`, and leaves no partial file. */
  downloadFile: (key: DownloadKey, request: FileRequest) => Promise<string>;
  copyToDownloads: (storageKey: string, key: DownloadKey) => Promise<void>;
  findDownloadUri: (key: DownloadKey) => Promise<string | null>;
  clearDownloads: () => Promise<void>;
  /** Hands the file to the system, to view, save or share. */
  openFile: (file: { uri: string; fileName: string; mime?: string }) => Promise<void>;
};

export type VoiceRecorder = {
  startRecording: () => Promise<void>;
  /** Returns the temporary URI of an AAC file. */
  stopRecording: () => Promise<string>;
};

export type PlaybackStatus = {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
};

export type Playback = { play: () => Promise<void>; pause: () => void; release: () => void };

export type MediaServices = {
  picker: MediaPicker;
  files: FileStore;
  useVoiceRecorder: () => VoiceRecorder;
  createPlayback: (uri: string, onStatus: (status: PlaybackStatus) => void) => Playback;
  openPermissionSettings: () => Promise<void>;
};
