import { join } from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import { type Client, clientOf, PASSWORD } from '../../../../tests/support/client';
import { type LiveServer, startLiveServer } from '../../../../tests/support/live-server';

// A screen is compiled when it is first opened, which is slow with a cold cache.
configure({ asyncUtilTimeout: 120_000 });

export const { phone } = globalThis;
export let client: Client;
export let serverAddress: string;
let server: LiveServer;
const appStateListeners = new Set();
const backListeners = new Set();

beforeAll(async () => {
  server = await startLiveServer();
  serverAddress = server.url;
  client = clientOf(server.url, phone.nodeFetch);
});
afterAll(() => server.stop());
beforeEach(() => {
  for (const store of [phone.keychain, phone.databases, phone.files]) store.clear();
  Object.assign(phone, { isOnline: true, allows: false, picked: undefined, shared: undefined });
  BackHandler.addEventListener = (_event, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  };
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

export function moveApp(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => {
    for (const listener of [...appStateListeners]) listener(state);
  });
}

/** A finger landing on an element, as its ancestors hear of it before any press. */
export function touch(element) {
  for (let node = element; node; node = node.parent) node.props.onStartShouldSetResponderCapture?.();
}

/** Starts the real app, with whatever the phone has stored, as a tap on its icon or on a link does. */
export function launch(link = 'assetorganizer://') {
  // The router asks the one on iOS and the other on Android.
  require('expo-linking').getLinkingURL = () => link;
  Linking.getInitialURL = async () => link;
  // Not renderRouter(), which stops the clock while the server's is real.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(
    createElement(require('expo-router').ExpoRoot, {
      context: getMockContext(join(__dirname, '../app')),
    }),
  );
  // Answers from the server arrive when they will, as on a phone, so React must not wait for act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** A phone crashes on text outside a Text, which a browser shows without complaint. */
const strayTextIn = (node) =>
  (node.children ?? []).flatMap((child) =>
    typeof child !== 'string' ? strayTextIn(child) : node.type === 'Text' ? [] : [child],
  );

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  expect(strayTextIn({ children: [screen.toJSON()].flat() })).toEqual([]);
  fireEvent.press(control);
}

/** With the system's own button, where there is one. */
export const goBack = () =>
  Platform.OS === 'android'
    ? act(() => void [...backListeners].reverse().some((listener) => listener()))
    : press('Back');
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (text: string | RegExp) => screen.findAllByText(text);

/** iOS has its picker in the form, and Android opens one. */
export async function pickDate(label: string, date: Date) {
  const picker = await screen.findByLabelText(label);
  if (Platform.OS === 'android') fireEvent.press(picker);
  const { open } = require('@react-native-community/datetimepicker').DateTimePickerAndroid;
  act(() => void (Platform.OS === 'android' ? open.mock.lastCall[0] : picker.props).onValueChange({}, date));
}

export function setOnline(isOnline: boolean) {
  phone.isOnline = isOnline;
  act(() => {
    for (const listener of phone.networkListeners) listener({ isConnected: isOnline });
  });
}

export async function signIn(email: string) {
  await press(/^Server/);
  await type('Server address', serverAddress);
  await press('Use this server');
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await see('Net worth');
}
