import type { ComponentType } from 'react';
import type { DeviceTokenUpdate } from '../api/schema';
import type { DraftPhoto } from '../utils/photos';

type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type SharedFile = { name: string; mimeType: string };

export interface FileSharing {
  shareText(text: string): Promise<void>;
  shareBytes(file: SharedFile, bytes: Uint8Array): Promise<void>;
  /** Streams `url` to disk, so that a large file never sits in memory. */
  shareDownload(file: SharedFile, url: string, headers: Record<string, string>): Promise<void>;
  /** False where opening a file shows the same share sheet as sharing it. */
  canOpenInViewer: boolean;
  openBytes(file: SharedFile, bytes: Uint8Array): Promise<void>;
  openDownload(file: SharedFile, url: string, headers: Record<string, string>): Promise<void>;
  deleteLocalFiles(): void;
  /** Deletes the output of the pickers and the printer, which all servers share. */
  deleteTemporaryFiles(): void;
}

export interface Printer {
  /** Also resolves when the user cancels the print dialog. */
  printHtml(html: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
}

export type PickedFile = { uri: string; name: string; type: string; sizeBytes: number };

export interface FilePicker {
  pickDocuments(options?: { multiple: boolean }): Promise<PickedFile[]>;
  pickPhotos(): Promise<PickedFile[]>;
  buildFormData(file: Omit<PickedFile, 'sizeBytes'>): Promise<FormData>;
}

export type PhotoSource = 'library' | 'camera';

/** Keeps the photos of drafts and queued messages, across restarts and an expired session. */
export interface PhotoStore {
  requestCameraPermission(): Promise<boolean>;
  pickPhotos(source: PhotoSource, maxCount: number): Promise<DraftPhoto[]>;
  /** Returns, once, the result of a picker during which Android closed the app. */
  recoverPhotos(maxCount: number): Promise<DraftPhoto[]>;
  getPhotoUri(id: string): string;
  listPhotoIds(): string[];
  deletePhoto(id: string): void;
}

export interface PushRegistration {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  getDeviceToken(): Promise<DeviceTokenUpdate | null>;
  unregisterDevice(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(onTap: (data: unknown) => void): Unsubscribe;
}

export interface LayoutDirection {
  isRtl: boolean;
  /** Reloads the app in the given direction. */
  applyDirection(isRtl: boolean): Promise<void>;
}

export type SocketHandlers = {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
};
export type SocketConnection = { send(data: string): void; close(): void };

export type DateTimePickerProps = {
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
};

export type SavedServer = {
  apiUrl: string;
  /** Ends each storage key and directory name that holds this server's data. */
  storageSuffix: string;
};

export type ServerSettings = {
  /** The server that a new install starts with. */
  defaultApiUrl: string | null;
  /** The server compiled into version 0.1.0, whose stored data and links name none. */
  legacyApiUrl: string | null;
  allowsHttp: boolean;
};

/** The adapters that keep a server's data on the device. Each server has its own. */
export interface ServerAdapters {
  tokenStorage: TokenStorage;
  /** Holds the token of a sign-out that has not reached the server yet. */
  endedSessionStorage: TokenStorage;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  photoStore: PhotoStore;
  printer: Printer;
}

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface DeviceAdapters extends ServerSettings {
  createServerAdapters(server: SavedServer): ServerAdapters;
  push: PushRegistration;
  layoutDirection: LayoutDirection;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The first day of the device's week, from 0 for Sunday. */
  getFirstWeekday(): number;
  openSocket(url: string, handlers: SocketHandlers): SocketConnection;
  /** Also reports the link that launched the app. */
  subscribeToLinks(onLink: (url: string) => void): Unsubscribe;
}

/** What one server's store and screens receive. */
export type Adapters = DeviceAdapters & SavedServer & ServerAdapters;
