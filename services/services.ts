import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;
export type SqlValue = string | number | null;

export type SqliteConnection = {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  execute(sql: string, parameters: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters: readonly SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};

export type SqliteService = {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
};

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Files below one root directory. Every `path` is relative to it; parent directories are created as needed. */
export type FileStore = {
  /** Moves the file at `sourceUri`, such as a picker's result, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to a URI for display or sharing, or to null when `path` does not exist. */
  findFileUri(path: string): Promise<string | null>;
  /** Resolves to a value for `FormData.append`, or to null when `path` does not exist. */
  findFormPart(path: string): Promise<Blob | null>;
  listFileNames(directoryPath: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A `path` that does not exist is ignored. */
  deletePath(path: string): Promise<void>;
};

export type SocketListeners = {
  onOpen(): void;
  onMessage(): void;
  onClose(code: number): void;
};

export type Socket = { send(message: string): void; close(): void };

export type NetworkService = {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, listeners: SocketListeners): Socket;
  /** Calls `listener` with the current state, then on each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type AppStateService = {
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
};

/** `blocked` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type Position = { lat: number; lng: number; accuracyMetres: number | null; timestamp: number };

export type LocationService = {
  /** Prompts only when the system still allows a prompt. */
  requestPermission(): Promise<PermissionStatus>;
  /** Has no timeout, and rejects when positioning is unavailable. */
  getCurrentPosition(): Promise<Position>;
  watchPosition(listener: (position: Position) => void): Promise<Unsubscribe>;
};

export type BarcodeCameraProps = {
  readonly isTorchOn: boolean;
  /** Called for every frame that holds a code, so the same code repeats. */
  readonly onCodeRead: (code: string) => void;
  readonly style?: StyleProp<ViewStyle>;
};

export type ScannerService = {
  requestPermission(): Promise<PermissionStatus>;
  /** The camera runs while this component is mounted. */
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
};

export type PhotoCameraHandle = { capturePhoto(): Promise<string> };

export type PhotoCameraProps = {
  readonly ref: Ref<PhotoCameraHandle>;
  readonly isTorchOn: boolean;
  /** `capturePhoto` rejects before this call. */
  readonly onReady: () => void;
  readonly onError: () => void;
  readonly style?: StyleProp<ViewStyle>;
};

/** `uris` is empty when the user cancels. `isTruncated` is true when they chose more than `maxCount`. */
export type PhotoPickResult = { uris: string[]; isTruncated: boolean };

/** Each photo is the URI of a temporary, upright JPEG file of at most 1600 px on the long edge. */
export type PhotoPickerService = {
  /** Needs the permission of `ScannerService`. The camera runs while this component is mounted. */
  PhotoCamera: ComponentType<PhotoCameraProps>;
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
};

/** Days are `YYYY-MM-DD` strings. */
export type DatePickerProps = {
  readonly day: string;
  readonly minimumDay?: string;
  readonly locale: string;
  readonly onSelect: (day: string) => void;
  readonly onCancel: () => void;
};

export type DatePickerService = {
  /** A `dialog` picker opens its own window when mounted; an `inline` picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  DatePicker: ComponentType<DatePickerProps>;
};

export type PickedDocument = { name: string; byteCount: number; formPart: Blob };

export type DocumentService = {
  /** Resolves to null when the user cancels. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedDocument | null>;
  shareFile(file: { uri: string; name: string; mimeType: string }): Promise<void>;
};

export type HapticPattern = 'selection' | 'success' | 'warning' | 'error';

/** The services that run without a user interface. The sync engine needs no others. */
export type CoreServices = {
  sqlite: SqliteService;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  documentFiles: FileStore;
  /** The system may evict these files at any time. */
  cacheFiles: FileStore;
  network: NetworkService;
  appState: AppStateService;
  /** The device clock, in milliseconds since the epoch. */
  getCurrentTime(): number;
  createUuid(): string;
};

/** Everything that the app takes from the device. An entry point creates it and hands it to `registerApp`. */
export type Services = CoreServices & {
  /** Prefills Sign-in. Null makes the user enter an address. */
  defaultServerUrl: string | null;
  /** BCP 47 tags in the user's order of preference. */
  getDeviceLocales(): string[];
  location: LocationService;
  scanner: ScannerService;
  photoPicker: PhotoPickerService;
  datePicker: DatePickerService;
  documents: DocumentService;
  /** Opens the system's share sheet. */
  shareText(message: string): Promise<void>;
  playHaptic(pattern: HapticPattern): void;
};
