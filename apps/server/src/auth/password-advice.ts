import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import type { Profile } from '../account/owners';

/** On zxcvbn's scale of 0 to 4: over a hundred million guesses. */
const STRONG_ENOUGH = 3;

const estimator = new ZxcvbnFactory({
  graphs: adjacencyGraphs,
  dictionary,
  maxLength: 64,
  l33tMaxSubstitutions: 10,
});

const advice: Record<string, string> = {
  userInputs: 'Leave out your name, your address and the name of this app.',
  spatial: 'Avoid rows of keys.',
  repeat: 'Avoid repeats.',
  sequence: 'Avoid runs such as abc or 123.',
  date: 'Avoid dates.',
};

/** Null if the password will do. */
export function adviceOn(password: string, { name = '', email = '' }: Partial<Profile>): string | null {
  const known = [email, ...`${name} ${email} personal asset organizer`.split(/[\s@.]+/)].filter(Boolean);
  const { score, sequence } = estimator.check(password, known);
  if (score >= STRONG_ENOUGH) return null;
  const [longest] = [...sequence].sort((a, b) => b.token.length - a.token.length);
  return (
    advice[longest?.pattern === 'dictionary' ? longest.dictionaryName : (longest?.pattern ?? '')] ??
    'It is close to one that many people use.'
  );
}
