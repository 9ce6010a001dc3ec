import { observable } from '../../data/observable';

/** The code that the next screen asks for. Kept out of the address bar, and so out of the browser's history. */
export const awaitedCode = observable<{ email: string; codeId?: string } | null>(null);
