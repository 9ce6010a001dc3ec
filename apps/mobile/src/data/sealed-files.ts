import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';
import { deviceFiles } from '../platform/device-files';
import { deviceStorage } from '../platform/device-storage';

const KEY_NAME = 'files-key';
let key: Promise<AESEncryptionKey> | undefined;

async function loadKey(): Promise<AESEncryptionKey> {
  const known = await deviceStorage.get(KEY_NAME);
  if (known) return AESEncryptionKey.import(known, 'hex');
  const made = await AESEncryptionKey.generate();
  await deviceStorage.set(KEY_NAME, await made.encoded('hex'));
  return made;
}

function deviceKey(): Promise<AESEncryptionKey> {
  key ??= loadKey();
  return key;
}

const boundTo = (name: string) => ({ additionalData: new TextEncoder().encode(name) });

export async function writeSealed(name: string, bytes: Uint8Array): Promise<void> {
  const sealed = await aesEncryptAsync(bytes, await deviceKey(), boundTo(name));
  await deviceFiles.write(name, await sealed.combined());
}

export async function readSealed(name: string): Promise<Uint8Array | null> {
  const sealed = await deviceFiles.read(name);
  return sealed && aesDecryptAsync(AESSealedData.fromCombined(sealed), await deviceKey(), boundTo(name));
}
