import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** UTF-8, or the UTF-16 of Excel's "Unicode text", without the byte-order mark. */
export const decoded = (bytes: Uint8Array): string => legacyHookDecode(bytes, 'utf-8');
