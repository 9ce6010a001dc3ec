import type { use } from 'echarts/core';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { ViewProps } from 'react-native';

// Each of these has a phone form in x.ts and a browser form in x.web.ts.

export interface ChartRenderer {
  name: string;
  renderer: Exclude<Parameters<typeof use>[0], unknown[]>;
  Surface: ComponentType<{ ref: Ref<HTMLElement> }>;
}

export interface Connection {
  serverUrl: string;
  /** Browsers leave the refresh token in a cookie that scripts cannot read. */
  usesCookie: boolean;
  /** A web page belongs to the server that it came from. */
  canChangeServer: boolean;
}

/** Small values that outlive the app: the keychain on phones. */
export interface DeviceStorage {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface DatabaseAccess {
  /** The SQLCipher key, where the database can be encrypted. */
  key(): Promise<string | null>;
  /** True if no database has been opened since the app was installed. */
  isNewInstall(): boolean;
  /** Resolves once no other copy of the app has the database open. */
  exclusively(): Promise<void>;
  /** Asks the other copy to let go, where there can be one. */
  takeOver?(): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
  /** Moves the file into the app's own storage, where it waits for its upload. */
  keepAs(documentId: string): Promise<void>;
  send: SendFile;
}

export interface Sending {
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress(fraction: number): void;
}

/** Streams a file as the body of a PUT. */
export type SendFile = (url: string, sending: Sending) => Promise<Response>;

/** Each gives nothing if the owner changes their mind, and throws if the app is not allowed. */
export interface FilePickers {
  /** Of any type, unless `mimeTypes` are given. */
  files(options: { mimeTypes?: string[]; multiple: boolean }): Promise<PickedFile[]>;
  camera?(): Promise<PickedFile[]>;
  photos?(): Promise<PickedFile[]>;
  /** Gives back the way to stop listening. */
  onDrop?(listener: (files: PickedFile[]) => void): () => void;
  /** Where the owner can give back a permission, if the device has such a place. */
  openSettings?(): Promise<void>;
}

export interface DeviceFiles {
  /** A file that waits for its upload. Null if it is no longer there. */
  waiting(documentId: string): Promise<SendFile | null>;
  discard(documentId: string): Promise<void>;
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Removes every written file whose name starts so. */
  removeAll(prefix: string): Promise<void>;
}

/** Calls back on each real key press. Gives back the way to stop. */
export type OnKeyPress = (listener: () => void) => () => void;

export interface Toasts {
  /** Shows toasts over its children. */
  Toaster: ComponentType<{
    children: ReactNode;
    box: { backgroundColor: string; borderColor: string };
    text: { color: string; fontSize: number; fontFamily?: string };
  }>;
  show(message: string): void;
}

export interface DatePickerProps {
  label: string;
  value: string;
  onChange(date: string): void;
  /** What to press, where the picker brings no button of its own. */
  children: ReactNode;
}

export interface DeviceLock {
  ask(): Promise<'passed' | 'failed' | 'no-passcode'>;
  hideInSwitcher(isHidden: boolean): Promise<void>;
}

export type OnUncaughtError = (listener: (error: unknown) => void) => () => void;

export interface Notifications {
  /** Asks for the permission, and says whether it is given. */
  allow(): Promise<boolean>;
  replaceAll(dates: number[], content: { title: string; body: string }): Promise<void>;
  clear(): Promise<void>;
}

/** How a file leaves the app: through the share sheet on phones, and as a download in a browser. */
export interface Downloads {
  save(url: string, name: string, onProgress: (fraction: number) => void): Promise<void>;
  share(bytes: Uint8Array, name: string, mimeType: string): Promise<void>;
  /** Removes the temporary copies. */
  clear(): void;
}

/** Both take and give WebAuthn's JSON, and give null if the owner changes their mind. */
export interface Passkeys {
  /** A passkey belongs to one host name, and never to a bare IP address. */
  workAt(publicUrl: string): boolean;
  create(options: object): Promise<{ id: string } | null>;
  prove(options: object): Promise<{ id: string } | null>;
}

export type Scheme = 'light' | 'dark';
/** Sets the look of what the system draws, such as pickers. Without a scheme, the device decides. */
export type ApplyScheme = (scheme?: Scheme) => void;

/** Each as a path within the app, such as `/handover`. */
export interface Links {
  /** The one that started the app. */
  first(): string;
  onNext(listener: (path: string) => void): () => void;
}

/** Gives what a screen's outermost view needs, so that the keyboard finds its place again when the screen is uncovered. */
export type UseFocusReturn = (isInFront: boolean) => Pick<ViewProps, 'onFocus'>;

/** Holds the ways out of a screen that the router does not see, and asks first. Gives back the way to stop. */
export type GuardExits = (ask: (leave: () => void) => void) => () => void;
