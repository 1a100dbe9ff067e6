/** For `catch`: a file or folder that is not there gives the fallback, and any other fault stays one. */
export function ifMissing<Fallback>(fallback: Fallback): (error: NodeJS.ErrnoException) => Fallback {
  return (error) => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
  };
}
