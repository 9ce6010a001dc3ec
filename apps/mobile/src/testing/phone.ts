import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import { AppState, BackHandler, Dimensions, Linking, Platform } from 'react-native';
import { type Client, clientOf, PASSWORD } from '../../../../tests/support/client';
import { type LiveServer, startLiveServer } from '../../../../tests/support/live-server';

// A screen is compiled when it is first opened, which is slow with a cold cache.
configure({ asyncUtilTimeout: 120_000 });

// A phone with its text at 200% on the one, and a tablet at the usual size on the other.
Dimensions.set({
  window: {
    height: 844,
    scale: 2,
    ...Platform.select({ ios: { width: 390, fontScale: 2 }, android: { width: 820, fontScale: 1 } }),
  },
});

export const { phone } = globalThis;
export const { moveApp } = phone;
export let client: Client;
let server: LiveServer;
const [backListeners, linkListeners] = [new Set(), new Set()];

const addingTo = (listeners) => (_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

beforeAll(async () => {
  server = await startLiveServer();
  client = clientOf(server.url, phone.nodeFetch);
});
afterAll(() => server.stop());
beforeEach(() => {
  for (const store of [phone.keychain, phone.files, phone.channels]) store.clear();
  Object.assign(phone, {
    isOnline: true,
    allows: true,
    knowsPasscode: true,
    timesAsked: 0,
    picked: undefined,
    shared: undefined,
  });
  BackHandler.addEventListener = addingTo(backListeners);
  Linking.addEventListener = addingTo(linkListeners);
  AppState.currentState = 'active';
  AppState.addEventListener = addingTo(phone.appStateListeners);
});

/** Whatever the app has written beside its store, by the folder that it lies in. */
export const looseFiles = () =>
  [...phone.files]
    .map(([uri, content]) => ({ folder: uri.split('/')[1], content }))
    .filter(({ folder }) => folder !== 'SQLite');

/** A finger landing on an element, as its ancestors hear of it before any press. */
export function touch(element) {
  for (let node = element; node; node = node.parent) node.props.onStartShouldSetResponderCapture?.();
}

/** Starts the real app, with whatever the phone has stored, as a tap on its icon or on a link does. */
export function launch(link = 'assetorganizer://') {
  require('../data/session').session.set({ status: 'loading' });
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

export function restart(link?: string) {
  screen.unmount();
  launch(link);
}

/** While the app runs. */
export function openLink(url: string) {
  for (const listener of linkListeners) listener({ url });
}

/** What a browser and this renderer let pass, and a phone does not. */
function faultsIn({ type, props, children }) {
  const faults = (children ?? []).flatMap((child) =>
    typeof child !== 'string' ? faultsIn(child) : type === 'Text' ? [] : `“${child}” is outside a Text`,
  );
  if (type === 'RNGestureHandlerRootView' && props.pointerEvents)
    faults.push('This root view takes every touch, whatever its pointerEvents say');
  return faults;
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  expect(faultsIn({ children: [screen.toJSON()].flat() })).toEqual([]);
  fireEvent.press(control);
}

/** With the system's own button, where there is one. */
export async function goBack() {
  if (Platform.OS !== 'android') return press('Back');
  act(() => void [...backListeners].reverse().some((listener) => listener()));
}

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

export async function signIn({ email }) {
  await press(/^Server/);
  await type('Server address', server.url);
  await press('Use this server');
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await press('Sign in');
}

/** Gives back the new owner, as another of their devices would reach the server. */
export async function launchSignedIn({ hasHandover = false } = {}) {
  const owner = await client.signUp(`${randomUUID()}@example.com`);
  if (hasHandover) {
    await owner.addContact({ name: 'Nora', email: `nora.${owner.email}` });
    await owner.call('PUT', '/plan', { status: 'active' });
  }
  launch();
  await signIn(owner);
  await see('Net worth');
  return owner;
}
