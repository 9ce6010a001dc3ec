import filenamify from 'filenamify';

/** A name that every system accepts, in any script, and that cannot point outside its folder. */
export function fileNameOf(title: string, extension: string): string {
  const stem = title.toLowerCase().endsWith(`.${extension}`) ? title.slice(0, -extension.length - 1) : title;
  // 60 characters fit the usual 255 bytes in any script.
  return `${filenamify(stem, { replacement: '-', maxLength: 60 }).replace(/^[-. ]+/, '') || 'Untitled'}.${extension}`;
}

/** Numbers the repeats, also those that differ only in case, which would overwrite each other when unpacked. */
export function distinctPaths(): (path: string) => string {
  const repeats = new Map<string, number>();
  return function claim(path): string {
    const count = (repeats.get(path.toLowerCase()) ?? 0) + 1;
    repeats.set(path.toLowerCase(), count);
    return count === 1 ? path : claim(path.replace(/\.\w+$/, ` (${count})$&`));
  };
}
