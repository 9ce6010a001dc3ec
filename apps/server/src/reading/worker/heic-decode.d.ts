// The published types lack the sizes and dispose(), which the library has.
declare module 'heic-decode' {
  interface Size {
    width: number;
    height: number;
  }
  type Image = Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> };
  const decoder: { all(input: { buffer: Uint8Array }): Promise<Image[] & { dispose(): void }> };
  export default decoder;
}
