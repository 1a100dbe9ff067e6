import type { Author, Balances, Kind, Step, Stored } from '..';

import { groupBy, mapValues, pickBy } from 'es-toolkit';
import { v4 as newId } from 'uuid';

import { sumPaise, ZERO_PAISE } from '#money';
import { adding, applyChanges, BookDraft, postingsOf } from '..';

export const OWNER: Author = { id: newId(), role: 'owner' };
export const MUNIM: Author = { id: newId(), role: 'munim' };

const none = async () => [];

/** An empty book in memory, for testing rules. */
export class TestBook extends BookDraft {
  constructor() {
    super({
      ...{ all: none, named: none, linked: none, ofParty: none, dated: none },
      get: async () => undefined,
      balance: async () => ZERO_PAISE,
      lastNumber: async () => 0,
    });
  }

  async refusalOf(steps: Step | Step[], author = OWNER, id = newId()) {
    return (await applyChanges(this, [{ id, steps: [steps].flat() }], author)).get(id)?.code;
  }

  /** Returns the change's id, which is the version of what it wrote. */
  async change(steps: Step | Step[], author = OWNER) {
    const id = newId();
    const code = await this.refusalOf(steps, author, id);
    if (code) throw new Error(code);
    return id;
  }

  async add<Content extends object>(kind: Kind<object, Content>, fields: object, author = OWNER) {
    const id = newId();
    await this.change(adding(kind, id, fields), author);
    return (await this.get(kind, id)) as Stored<Content>;
  }

  /** Those that are not zero. */
  balances(): Balances {
    const byAccount = groupBy(this.written.flatMap(postingsOf), ({ account }) => account);
    return pickBy(
      mapValues(byAccount, (postings) => sumPaise(postings.map(({ amount }) => amount))),
      Boolean,
    );
  }
}
