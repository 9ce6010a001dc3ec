// Stand-ins for what only a phone has. SQL, HTTP, files and drawing behind them are real.
const mockRequire = process.getBuiltinModule('node:module').createRequire(__filename);
const mockNode = process.getBuiltinModule('node:vm').runInThisContext('globalThis');

global.self ??= global;
global.navigator = { product: 'ReactNative' };
global.Response = mockNode.Response;
global.phone = {
  isOnline: true,
  networkListeners: new Set(),
  appStateListeners: new Set(),
  keychain: new Map(),
  files: new Map(),
  channels: new Set(),
  scheduled: [],
  nodeFetch: mockNode.fetch,
  moveApp(state) {
    require('react-native').AppState.currentState = state;
    require('@testing-library/react-native').act(() => {
      for (const listener of [...global.phone.appStateListeners]) listener(state);
    });
  },
};
global.fetch = (...request) =>
  global.phone.isOnline
    ? mockNode.fetch(...request)
    : Promise.reject(new TypeError('Network request failed'));

const mockIsAndroid = () => require('react-native').Platform.OS === 'android';

/** Android pauses the app for a screen of the system's, and hands over the result just before it resumes it. */
async function mockSystemScreen(resultOf) {
  if (!mockIsAndroid()) return resultOf();
  await new Promise((opened) => setTimeout(opened));
  global.phone.moveApp('background');
  setTimeout(() => global.phone.moveApp('active'));
  return resultOf();
}

beforeAll(async () => {
  global.CanvasKit = await mockRequire('canvaskit-wasm/bin/full/canvaskit')({});
});

// The real library, loaded as on a phone: seeing Node's Buffer, it would take Expo's TextDecoder for Node's too.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  global.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    global.Buffer = mockNode.Buffer;
  }
});

jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => {
  const { subtle } = mockNode.crypto;
  const gcm = (iv, { additionalData }) => ({
    name: 'AES-GCM',
    iv,
    additionalData: Buffer.from(additionalData),
  });
  const keyOf = async (hex) => ({
    encoded: async () => hex,
    inner: await subtle.importKey('raw', Buffer.from(hex, 'hex'), 'AES-GCM', false, ['encrypt', 'decrypt']),
  });
  const getRandomBytes = (count) => mockRequire('node:crypto').randomBytes(count);
  return {
    randomUUID: () => mockNode.crypto.randomUUID(),
    getRandomBytes,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, Buffer.from(bytes)),
    AESEncryptionKey: { import: keyOf, generate: () => keyOf(getRandomBytes(32).toString('hex')) },
    AESSealedData: { fromCombined: (bytes) => Buffer.from(bytes) },
    async aesEncryptAsync(bytes, key, options) {
      const iv = getRandomBytes(12);
      const sealed = Buffer.from(await subtle.encrypt(gcm(iv, options), key.inner, Buffer.from(bytes)));
      return { combined: async () => Buffer.concat([iv, sealed]) };
    },
    aesDecryptAsync: async (sealed, key, options) =>
      new Uint8Array(
        await subtle.decrypt(gcm(sealed.subarray(0, 12), options), key.inner, sealed.subarray(12)),
      ),
  };
});

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: async (id) => void global.phone.channels.add(id),
  requestPermissionsAsync: () =>
    mockSystemScreen(() => ({
      granted: global.phone.allows && (!mockIsAndroid() || global.phone.channels.size > 0),
    })),
  cancelAllScheduledNotificationsAsync: async () => void global.phone.scheduled.splice(0),
  scheduleNotificationAsync: async ({ trigger }) => String(global.phone.scheduled.push(trigger.date)),
}));

jest.mock('expo-sharing', () => ({
  shareAsync: (uri) =>
    mockSystemScreen(() => {
      global.phone.shared = { name: uri.split('/').at(-1), bytes: Buffer.from(global.phone.files.get(uri)) };
    }),
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => mockSystemScreen(() => ({ granted: global.phone.allows })),
  launchCameraAsync: () =>
    mockSystemScreen(() => {
      global.phone.files.set('cache/photo', global.phone.takePhoto());
      return { canceled: false, assets: [{ uri: 'cache/photo', fileName: null }] };
    }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-network', () => {
  function addNetworkStateListener(listener) {
    global.phone.networkListeners.add(listener);
    return { remove: () => global.phone.networkListeners.delete(listener) };
  }
  const subscribe = (listener) => addNetworkStateListener(listener).remove;
  return {
    addNetworkStateListener,
    useNetworkState: () => ({
      isInternetReachable: require('react').useSyncExternalStore(subscribe, () => global.phone.isOnline),
    }),
  };
});

jest.mock('expo-secure-store', () => ({
  async getItemAsync(name) {
    if (global.phone.isKeychainLocked) throw new Error('User interaction is not allowed.');
    return global.phone.keychain.get(name) ?? null;
  },
  setItemAsync: async (name, value) => void global.phone.keychain.set(name, value),
  deleteItemAsync: async (name) => void global.phone.keychain.delete(name),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const uri = `documents/SQLite/${name}`;
    const file = global.phone.files.get(uri) ?? { db: new (mockRequire('better-sqlite3'))(':memory:') };
    global.phone.files.set(uri, file);
    const db = require('./sqlite').asExpoDatabase(file.db);
    return {
      ...db,
      // As under SQLCipher, a file opens only with the key that it was made with.
      async execAsync(sql) {
        if (!sql.startsWith('pragma key')) return db.execAsync(sql);
        file.key ??= sql;
        if (file.key !== sql) throw new Error('file is not a database');
      },
    };
  },
}));

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../../node_modules/@react-native-documents/picker/src/errors.ts'),
  pick: () =>
    mockSystemScreen(() => {
      if (!global.phone.picked) throw Object.assign(new Error('Permission denied'), { code: 'EACCES' });
      return [
        { uri: 'content://picked', name: global.phone.picked.name, size: global.phone.picked.bytes.length },
      ];
    }),
  async keepLocalCopy({ files: [{ uri }] }) {
    global.phone.files.set('cache/picked', global.phone.picked.bytes);
    return [{ status: 'success', sourceUri: uri, localUri: 'cache/picked' }];
  },
}));

jest.mock('expo-file-system', () => require('./file-system'));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: async () => 1,
  // A phone with a passcode and no biometrics.
  authenticateAsync: ({ disableDeviceFallback }) =>
    mockSystemScreen(() => {
      global.phone.timesAsked++;
      return global.phone.knowsPasscode && !disableDeviceFallback
        ? { success: true }
        : { success: false, error: 'user_cancel' };
    }),
}));

jest.mock('expo-screen-capture', () => {
  const hide = (isHidden) => async () => {
    global.phone.isHiddenInSwitcher = isHidden;
  };
  return {
    preventScreenCaptureAsync: hide(true),
    allowScreenCaptureAsync: hide(false),
    enableAppSwitcherProtectionAsync: hide(true),
    disableAppSwitcherProtectionAsync: hide(false),
  };
});

// Nothing is laid out here, so every view is as wide as a phone's card.
require('react-native').View.prototype.getBoundingClientRect = () => ({ width: 320 });

// The chart library still uses path methods that this Skia only deprecates.
const { warn } = console;
console.warn = (message, ...rest) =>
  /^\[react-native-skia\] SkPath\./.test(message) || warn(message, ...rest);
