declare module 'pandoc-wasm' {
  /** `options` are those of a pandoc defaults file. */
  export function convert(
    options: Record<string, unknown>,
    stdin: string | null,
    files: Record<string, Blob>,
  ): Promise<{ stdout: string; stderr: string }>;
}
