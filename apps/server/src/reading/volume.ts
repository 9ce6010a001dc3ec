import { searchable } from '@organizer/core/text/search';

/** The index of a few dozen documents. They share most of their words, so it is far smaller than a list for each. */
export interface Volume {
  /** The mark is the one character that stands for the document. */
  documents: { id: string; title: string; mark: string }[];
  /** A line for each word: the word, a space, and the marks of the documents that hold it. */
  lines: string;
}

const MARKS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789'];
/** A volume is written whole at each change. */
const FULL_LENGTH = 250_000;

export const emptyVolume: Volume = { documents: [], lines: '' };

/** The lines stay out of the JSON, whose parsing would take a third of a search's time. */
export const bytesOf = ({ documents, lines }: Volume): Buffer =>
  Buffer.from(`${JSON.stringify(documents)}\n${lines}`);

export function volumeIn(bytes: Buffer): Volume {
  const end = bytes.indexOf('\n');
  return { documents: JSON.parse(bytes.toString('utf8', 0, end)), lines: bytes.toString('utf8', end + 1) };
}

export const isFull = ({ documents, lines }: Volume): boolean =>
  documents.length === MARKS.length || lines.length > FULL_LENGTH;

export function withDocument({ documents, lines }: Volume, id: string, title: string, text: string): Volume {
  const mark = MARKS.find((free) => documents.every(({ mark }) => mark !== free));
  if (!mark) throw new Error('The volume is full');
  const words = new Set(searchable(text).match(/\S+/g));
  const known = lines.replace(/(\S+) \S+/g, (line, word) => (words.delete(word) ? line + mark : line));
  return {
    documents: [...documents, { id, title: searchable(title), mark }],
    lines: known + [...words].map((word) => `${word} ${mark}\n`).join(''),
  };
}

/** Leaves no word that only they held. */
export function withoutDocuments({ documents, lines }: Volume, ids: string[]): Volume {
  const gone = documents.filter(({ id }) => ids.includes(id));
  const goneMarks = new RegExp(`[${gone.map(({ mark }) => mark).join('')}]`, 'g');
  return {
    documents: documents.filter((document) => !gone.includes(document)),
    lines: lines.replace(/(\S+) (\S+)\n/g, (_, word, marks) => {
      const left = marks.replace(goneMarks, '');
      return left && `${word} ${left}\n`;
    }),
  };
}

/** Of the documents whose text holds the word, or a longer one that contains it. */
export function marksFor({ lines }: Volume, word: string): string {
  let marks = '';
  for (let found = lines.indexOf(word); found >= 0; ) {
    const [space, end] = [lines.indexOf(' ', found), lines.indexOf('\n', found)];
    // With no space before the line's end, it was the marks that spelled the word.
    if (space > found && space < end) marks += lines.slice(space + 1, end);
    found = lines.indexOf(word, end);
  }
  return marks;
}
