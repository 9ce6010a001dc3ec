import { limits } from '../limits';
import { folded } from '../text/folded';
import { lineSchema } from '../text/schemas';

/** It is said aloud and typed years later, so case, accents, spaces and punctuation do not count. */
export const asSpoken = (passphrase: string): string => folded(passphrase).replace(/[^\p{L}\p{N}]/gu, '');

export const passphraseSchema = lineSchema(limits.lineLength).refine(
  (text) => asSpoken(text).length >= 8,
  'Use at least 8 letters or digits. Two or three words work well.',
);
