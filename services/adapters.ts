import type {LocationFix} from '../models/geometry';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Origin and optional path prefix of the API, without a trailing slash. */
  apiBaseUrl: string;
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  scopes: string[];
  nonce: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthorizationAdapter {
  /** Runs the code flow with PKCE and `prompt=login`. Resolves to null when the user cancels. */
  requestGrant(
    request: AuthorizationRequest,
  ): Promise<AuthorizationGrant | null>;
}

export interface KeychainAdapter {
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  deleteRefreshToken(): Promise<void>;
}

export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateAdapter {
  /** Calls `listener` on every change. The app starts in the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LocaleAdapter {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  usesMetricSystem(): boolean;
}

/** An image in a directory that the operating system may clear. */
export interface TemporaryPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickerResult =
  | {status: 'picked'; photos: TemporaryPhoto[]}
  | {status: 'cancelled' | 'permission_denied' | 'unavailable'};

export interface PhotoPickerAdapter {
  takePhoto(): Promise<PhotoPickerResult>;
  pickPhotos(maxPhotoCount: number): Promise<PhotoPickerResult>;
}

export interface PhotoResizerAdapter {
  /** Always re-encodes, to an upright JPEG without metadata. Never upscales. */
  resizePhoto(
    photo: TemporaryPhoto,
    maxSidePx: number,
  ): Promise<TemporaryPhoto>;
}

/** Every `relativePath` is relative to the documents directory, which iOS moves on app updates. */
export interface FileAdapter {
  /** Moves a temporary file into the documents directory, creating parent directories. */
  importFile(temporaryUri: string, relativePath: string): Promise<void>;
  resolveUri(relativePath: string): Promise<string>;
  hasFile(relativePath: string): Promise<boolean>;
  /** Relative paths of the files in a directory; empty if it does not exist. */
  listFiles(relativePath: string): Promise<string[]>;
  /** Succeeds if the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
}

export interface ImageCacheAdapter {
  /** Removes downloaded photos from memory and disk. */
  clearImages(): Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Text parts, sent before the JPEG in the part named `file`. */
  fields: Record<string, string>;
  relativePath: string;
  onProgress(sentByteCount: number): void;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface UploadAdapter {
  /** Resolves for every HTTP status. Rejects on a transport error or an abort. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(): void;
}

export interface SocketConnection {
  send(text: string): void;
  close(): void;
}

export interface NetworkAdapter {
  fetch(request: Request): Promise<Response>;
  openSocket(url: string, listener: SocketListener): SocketConnection;
}

export type LocationErrorCode = 'permission_denied' | 'unavailable';

export interface LocationAdapter {
  /** Prompts if the user has not decided yet. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The first fix may be a cached one; callers check its `timestampMs`. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ): Unsubscribe;
}

/** Everything that the services need from the phone. */
export interface DeviceAdapters {
  appState: AppStateAdapter;
  authorization: AuthorizationAdapter;
  connectivity: ConnectivityAdapter;
  files: FileAdapter;
  imageCache: ImageCacheAdapter;
  keychain: KeychainAdapter;
  locale: LocaleAdapter;
  location: LocationAdapter;
  network: NetworkAdapter;
  photoPicker: PhotoPickerAdapter;
  photoResizer: PhotoResizerAdapter;
  storage: StorageAdapter;
  upload: UploadAdapter;
}
