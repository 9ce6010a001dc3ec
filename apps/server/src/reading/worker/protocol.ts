// What the server and its reader process say to each other.

export interface Source {
  bytes: Uint8Array;
  mimeType: string;
  password?: string;
}

export interface Drawing {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

/** Each task is about the source that was last opened. */
export interface Tasks {
  open(source: Source): Promise<{ pages: number }>;
  draw(page: number, side: number): Promise<Drawing>;
  textLayer(page: number): Promise<string>;
  /** `languages` are the paths of trained data, by code. */
  recognize(page: number, languages: Record<string, string>): Promise<string>;
}

export type Question = { [Name in keyof Tasks]: { task: Name; input: Parameters<Tasks[Name]> } }[keyof Tasks];

export type Problem = 'password' | 'unreadable';
export type Answer = { output: unknown } | { problem: Problem };
