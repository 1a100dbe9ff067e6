import type { Mandi } from '@tarazu/domain/catalogue';
import type { Catalogue, Join } from '../lists';
import type { MandiAddress } from '../placeNames';
import type { KnownMandi } from './knownMandis';

import { randomUUID } from 'node:crypto';

import { once, uniq } from 'es-toolkit';

import { allNames, knownMandiId } from '@tarazu/domain/catalogue';
import { draftMandi } from '../drafts';
import { indexByName } from '../nameIndex';
import { addressKey } from '../placeNames';
import { knownAs, knownMandiAt, knownMandis, knownMandisNamed } from './knownMandis';
import { likenessKey, mayBeOne, withoutOwnDistrict } from './likeness';
import { mandiKey, tidyMandiName } from './mandiNames';
import { storedAs } from './unusedMandis';

/** Nothing, one mandi, or the namesakes that an address does not tell apart. */
export interface Candidates {
  mandis: Mandi[];
  /** Else it is only likely, and an admin should look at it. */
  isSure: boolean;
}

const knownByLikeness = once(() => indexByName(knownMandis(), likenessKey));

/** Tells which mandi each address of one file means, and gathers the mandis and joins that the file brings into use. */
export class MandiFinder {
  readonly newMandis: Mandi[] = [];
  readonly newJoins: Join[] = [];
  private readonly drafts = new Map<string, Mandi>();
  private readonly joins: Map<string, Join>;
  /** The stored mandis, and those that the file has added so far. */
  private readonly inUseByLikeness = once(() => indexByName(this.catalogue.mandis, likenessKey));

  constructor(private readonly catalogue: Catalogue) {
    this.joins = new Map(catalogue.joins.map((join) => [addressKey(join), join]));
  }

  /** Changes nothing, until one of them is taken. */
  candidatesFor(address: MandiAddress): Candidates {
    const stored = this.catalogue.mandiAt(address);
    if (stored) return { mandis: [stored], isSure: true };
    const join = this.joins.get(addressKey(address));
    const joined = join && this.catalogue.mandisById.get(join.mandiId);
    if (joined) return { mandis: [joined], isSure: join.isConfirmed };

    const known = knownMandiAt(address);
    if (known) return this.standingFor(known);
    const namesakes = address.district ? [] : this.named(address.name, address.state);
    if (namesakes.length > 0) return { mandis: namesakes, isSure: true };

    const bare = withoutOwnDistrict(address);
    const key = likenessKey(bare.name);
    const isAlike = (other: MandiAddress): boolean => mayBeOne(bare, other);
    const shipped = (knownByLikeness().get(key) ?? []).filter(isAlike).flatMap((one) => this.standingFor(one).mandis);
    return { mandis: uniq([...(this.inUseByLikeness().get(key) ?? []).filter(isAlike), ...shipped]), isSure: false };
  }

  /** In use or not, in one state or in all. */
  named(name: string, state = ''): Mandi[] {
    const shipped = knownMandisNamed(name).flatMap((known) => this.standingFor(known).mandis);
    return uniq([...this.catalogue.mandisNamed(name), ...shipped]).filter((mandi) => !state || mandi.state === state);
  }

  /** The known mandi at this address as a mandi of its own, whatever it resembles. */
  knownAt(address: MandiAddress): Mandi | undefined {
    const known = knownMandiAt(address);
    return known && this.draft(known);
  }

  unknownAt(address: MandiAddress): Mandi {
    return this.catalogue.mandiAt(address) ?? this.draft({ ...address, name: tidyMandiName(address.name) });
  }

  /** Settles that the address means this mandi. Returns the join, if the mandi is listed otherwise. */
  take(address: MandiAddress, mandi: Mandi, isSure: boolean): Join | undefined {
    if (this.catalogue.mandiAt(address) === mandi) return undefined;
    if (!this.catalogue.mandisById.has(mandi.id)) this.add(mandi);
    const isNamedSo = allNames(mandi).some((name) => mandiKey(name) === mandiKey(address.name));
    if (isNamedSo && ['', mandi.district].includes(address.district)) return undefined;

    const written = { ...address, name: tidyMandiName(address.name), state: mandi.state };
    let join = this.joins.get(addressKey(written));
    if (join?.mandiId !== mandi.id) {
      join = { ...written, id: randomUUID(), mandiId: mandi.id, isConfirmed: isSure };
      this.joins.set(addressKey(written), join);
      this.newJoins.push(join);
    }
    return join;
  }

  private add(mandi: Mandi): void {
    const key = likenessKey(mandi.name);
    const alike = this.inUseByLikeness().get(key) ?? [];
    if (alike.includes(mandi)) return;
    this.inUseByLikeness().set(key, [...alike, mandi]);
    this.newMandis.push(mandi);
  }

  /** Staff may have picked a known mandi by this id. */
  private lastingId(address: MandiAddress | KnownMandi): string | undefined {
    const id = 'town' in address ? knownMandiId(address) : undefined;
    return id && this.catalogue.mandisById.has(id) ? undefined : id;
  }

  private draft(address: MandiAddress): Mandi {
    const key = addressKey(address);
    const mandi = this.drafts.get(key) ?? draftMandi(address, this.lastingId(address));
    this.drafts.set(key, mandi);
    return mandi;
  }

  /** Its row may have come from an older file, under a district that the shipped list does not give it. */
  private standingFor(known: KnownMandi): Candidates {
    const stored = storedAs(this.catalogue, known);
    if (stored) return { mandis: [stored], isSure: true };
    const alike = uniq(allNames(known).flatMap((name) => this.inUseByLikeness().get(likenessKey(name)) ?? [])).filter(
      (mandi) => mayBeOne(known, mandi) && !knownAs(mandi),
    );
    return alike.length === 1 ? { mandis: alike, isSure: false } : { mandis: [this.draft(known)], isSure: true };
  }
}
