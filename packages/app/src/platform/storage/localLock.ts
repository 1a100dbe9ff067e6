import { memoize, Mutex } from 'es-toolkit';

const mutexNamed = memoize((_name: string) => new Mutex());

/** A lock among the tasks of this one JavaScript runtime. */
export async function withLocalLock<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
  const mutex = mutexNamed(name);
  await mutex.acquire();
  try {
    return await task();
  } finally {
    mutex.release();
  }
}
