const KIBIBYTE = 1024;

/** "840 KB", "1.2 MB", "25 MB". Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(bytes: number): string {
  if (bytes < KIBIBYTE ** 2) return `${Math.ceil(bytes / KIBIBYTE)} KB`;
  const [size, unit] = bytes < KIBIBYTE ** 3 ? [bytes / KIBIBYTE ** 2, 'MB'] : [bytes / KIBIBYTE ** 3, 'GB'];
  return `${Math.ceil(size * 10) / 10} ${unit}`;
}
