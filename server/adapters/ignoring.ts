/** For `catch`: passes over an error with this code, and throws any other on. */
export const ignoring = (code: string | number) => (error: unknown) => {
  if ((error as { code?: unknown }).code !== code) throw error;
  return undefined;
};
