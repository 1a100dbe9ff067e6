// Two-phase commit is off in a stock PostgreSQL. Instead each transaction is told beforehand to wait for the next one and
// to end as that does. One COMMIT then decides them all, whatever becomes of this process.
import type { RunTransaction, Transaction } from './transaction';

import { noop, once } from 'es-toolkit';

import { onlyRow } from './results';

/** Returns once the server holds the instruction, with the promise of its outcome. */
async function follow(follower: Transaction, leader: Transaction): Promise<{ committed: Promise<unknown> }> {
  // The commit that comes last takes the earlier ones to the disk with it.
  const { rows } = await leader.client.query<{ id: string; pid: number }>(`
    select pg_current_xact_id() as id, pg_backend_pid() as pid, set_config('synchronous_commit', 'off', true),
      pg_advisory_xact_lock(hashtext('tarazu chain'), pg_backend_pid())`);
  const { id, pid } = onlyRow(rows);
  const committed = follower.client.query(`
    set local client_connection_check_interval = 0;
    do $$ begin
      perform pg_advisory_xact_lock(hashtext('tarazu chain'), ${pid});
      if pg_xact_status('${id}') <> 'committed' then raise 'A chained transaction was rolled back'; end if;
    end $$;
    commit and chain`);
  committed.catch(noop);

  const waiting = `select from pg_locks where locktype = 'advisory' and objid = ${pid} and objsubid = 2 and not granted`;
  while (!(await Promise.race([committed, leader.client.query(waiting)])).rowCount);
  return { committed };
}

/**
 * Runs work that is spread over several connections, and commits all of it or none. The first transaction commits last, so
 * a mark written there proves the whole even after a crash of PostgreSQL. The work is never run again.
 */
export function inChainedTransactions(
  transaction: RunTransaction,
  count: number,
  work: (transactions: [Transaction, ...Transaction[]]) => Promise<void>,
): Promise<void> {
  const commits = new Map<Transaction, Promise<unknown>>();

  async function extend(chain: [Transaction, ...Transaction[]]): Promise<void> {
    if (chain.length < count) return open((tx) => extend([...chain, tx]));
    await work(chain);
    let [follower] = chain;
    for (const leader of chain.slice(1)) {
      commits.set(follower, (await follow(follower, leader)).committed);
      follower = leader;
    }
  }

  function open(inside: (tx: Transaction) => Promise<void>): Promise<void> {
    return transaction(
      once(async (tx: Transaction) => {
        await inside(tx);
        await commits.get(tx);
      }),
    );
  }

  return open((tx) => extend([tx]));
}
