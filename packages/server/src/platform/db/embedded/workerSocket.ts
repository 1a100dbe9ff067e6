import type { Worker } from 'node:worker_threads';
import type { FromWorker, ToWorker } from './messages';

import { Duplex } from 'node:stream';

import { joinChunks } from './messages';

const TERMINATE = 'X'.charCodeAt(0);
const EXITED = -1;

let connectionsMade = 0;

/** What `pg` takes for a TCP socket. `pg` writes whole protocol messages, so there is nothing to reassemble. */
export class WorkerSocket extends Duplex {
  private readonly connection = ++connectionsMade;

  constructor(private readonly worker: Worker) {
    super();
    worker.on('message', this.receive).on('exit', this.fail);
  }

  private readonly fail = (): void => void this.destroy(new Error('The embedded database has stopped'));

  private readonly receive = (message: FromWorker): void => {
    if (message !== 'ready' && message.connection === this.connection) this.push(message.bytes);
  };

  connect(): void {
    process.nextTick(() => (this.worker.threadId === EXITED ? this.fail() : this.emit('connect')));
  }

  setNoDelay(): void {}
  ref(): void {}
  unref(): void {}
  override _read(): void {}

  override _writev(writes: { chunk: Uint8Array }[], done: () => void): void {
    const bytes = joinChunks(writes.map(({ chunk }) => chunk));
    // The one backend has to outlive each connection.
    if (bytes[0] !== TERMINATE) {
      this.worker.postMessage({ connection: this.connection, bytes } satisfies ToWorker, [bytes.buffer]);
    }
    done();
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.worker.off('message', this.receive).off('exit', this.fail);
    done(error);
  }
}
