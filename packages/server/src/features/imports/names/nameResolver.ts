import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { ImportAnswers, NameFinding, NameKind, NameTarget, Reason } from '@tarazu/domain/imports';
import type { Paise } from '@tarazu/domain/money';
import type { State } from '@tarazu/domain/places';
import type { Additions, Catalogue, MandiAddress, OtherMeaning } from '#features/catalogue';
import type { nameChoices } from '#schema/imports';
import type { WrittenPrice } from '../table/writtenPrice';

import { partition } from 'es-toolkit';

import { SEVERAL_STATES } from '@tarazu/domain/imports';
import { toRupees } from '@tarazu/domain/money';
import { isState, stateName, STATES } from '@tarazu/domain/places';
import { nameKey } from '@tarazu/domain/search';
import { standardUnit } from '@tarazu/domain/units';
import {
  addressKey,
  draftCommodity,
  MandiFinder,
  otherMeaningOf,
  recogniseDistrict,
  recogniseState,
  wordsKey,
} from '#features/catalogue';
import { fault, isReason } from '../reasons';
import { readAddress, soleItem } from './addresses';

type Choice = typeof nameChoices.$inferSelect;

export interface Resolved<Target> {
  target: Target;
  /** The variety that the name itself stands for, if staff said so. */
  variety: string;
  /** The join through which the name reached its mandi. */
  origin?: string;
  otherMeaning?: OtherMeaning;
}

/** One address in the file. */
interface Reporter {
  address: MandiAddress;
  candidates: ReturnType<MandiFinder['candidatesFor']>;
  rows: number;
  days: () => ReadonlySet<unknown>;
}

interface UnknownName<Target> {
  kind: NameKind;
  key: string;
  address: MandiAddress;
  rows: number;
  candidates: Target[];
  create?: () => Target;
}

export const STATE_TARGETS = STATES.map((state) => ({ id: state, name: state, nameHi: stateName(state, 'hi') }));

export function toNameTarget({ id, name, nameHi, state, district }: NameTarget): NameTarget {
  return { id, name, nameHi, state, district };
}

const known = <Target>(target: Target): Resolved<Target> => ({ target, variety: '' });
const nowhere = (name: string): MandiAddress => ({ name, state: '', district: '' });

/** Turns one file's names into catalogue entries. What staff chose for a name comes before any likeness. */
export class NameResolver {
  private readonly found = new Map<string, NameFinding>();
  private readonly newCommodities = new Map<string, Commodity>();
  private readonly reporters = new Map<Mandi, Reporter[]>();
  private readonly finder: MandiFinder;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly choices: Map<string, Choice>,
    private readonly answers: ImportAnswers,
  ) {
    this.finder = new MandiFinder(catalogue);
  }

  get findings(): NameFinding[] {
    return [...this.found.values()];
  }

  get additions(): Additions {
    return {
      commodities: [...this.newCommodities.values()],
      mandis: this.finder.newMandis,
      joins: this.finder.newJoins,
    };
  }

  commodity(price: WrittenPrice, rows: number): Resolved<Commodity> | Reason {
    const { commodities, commodityNamed } = this.catalogue;
    const name = price.commodity;
    const key = nameKey(name);
    const match = name ? commodityNamed(name) : commodities.find(({ id }) => id === this.answers.commodityId);
    const create = (): Commodity => keepFirst(this.newCommodities, key, draftCommodity(name));
    const resolved = match
      ? { ...known(match), otherMeaning: otherMeaningOf(name) }
      : this.decide({ kind: 'commodity', key, address: nowhere(name), rows, candidates: commodities, create });

    if (isReason(resolved)) return resolved;
    if (!resolved.target.active) return { code: 'commodity_inactive' };
    return price.per && price.per !== standardUnit(resolved.target.unit) ? { code: 'unit_mismatch' } : resolved;
  }

  /** A word with two meanings, such as Guar, is settled row by row. */
  meaningOf({ target, otherMeaning }: Resolved<Commodity>, mandi: Mandi, modalPrice: Paise): Commodity {
    const name = otherMeaning?.(mandi, toRupees(modalPrice));
    const other = name ? this.catalogue.commodityNamed(name) : undefined;
    return other?.active ? other : target;
  }

  /** The sure addresses go first, so that a mere likeness cannot take a mandi that reports beside it. */
  mandis(
    entries: { first: WrittenPrice; rows: number }[],
    daysOf: (position: number) => ReadonlySet<unknown>,
  ): (Resolved<Mandi> | Reason)[] {
    const results: (Resolved<Mandi> | Reason)[] = [];
    const reporters = entries.flatMap(({ first, rows }, position) => {
      const state = this.state(first.state, rows);
      if (isReason(state)) {
        results[position] = state;
        return [];
      }
      const address = readAddress(this.finder, first.mandi, first.district, state);
      return { position, address, candidates: this.finder.candidatesFor(address), rows, days: () => daysOf(position) };
    });
    for (const reporter of partition(reporters, ({ candidates }) => candidates.isSure).flat()) {
      const resolved = this.mandiOf(reporter);
      results[reporter.position] = isReason(resolved) || resolved.target.active ? resolved : { code: 'mandi_inactive' };
    }
    return results;
  }

  private state(name: string, rows: number): State | undefined | Reason {
    if (!name) return this.answers.state === SEVERAL_STATES ? undefined : this.answers.state;
    const state = recogniseState(name);
    if (state) return state;
    const resolved = this.decide({
      kind: 'state',
      key: nameKey(name),
      address: nowhere(name),
      rows,
      candidates: STATE_TARGETS,
    });
    return isReason(resolved) ? resolved : resolved.target.id;
  }

  private mandiOf(reporter: Reporter): Resolved<Mandi> | Reason {
    const { address, candidates, rows } = reporter;
    const { name, state, district } = address;
    const exact = this.catalogue.mandiAt(address);
    if (exact) return this.take(reporter, exact, true);

    const key = [state, nameKey(district), wordsKey(name)].join('/');
    const unknown: UnknownName<Mandi> = { kind: 'mandi', key, address, rows, candidates: this.catalogue.mandis };
    if (this.choices.has(`mandi:${key}`)) return this.decide(unknown);

    // It may resemble a mandi that the file has added since.
    const { mandis, isSure } = candidates.isSure ? candidates : this.finder.candidatesFor(address);
    const sole = soleItem(mandis);
    const meant = sole && (isSure || !this.reportsBeside(reporter, sole)) ? sole : this.finder.knownAt(address);
    if (meant) {
      if (!this.catalogue.mandisById.has(meant.id)) this.note(unknown, 'create');
      return this.take(reporter, meant, isSure || meant !== sole);
    }

    const isAmbiguous = !district && mandis.length > 1;
    if (isState(state) && !isAmbiguous) {
      const placed = { name, state, district: district || (recogniseDistrict(state, name) ?? '') };
      unknown.create = () => this.take(reporter, this.finder.unknownAt(placed), true).target;
    }
    const resolved = this.decide(unknown);
    return isAmbiguous ? fault('row_name_ambiguous', 'mandi') : resolved;
  }

  /** True namesakes are told from one mandi under two addresses by their both reporting on one day. */
  private reportsBeside({ address, days }: Reporter, mandi: Mandi): boolean {
    return (this.reporters.get(mandi) ?? []).some(
      (other) => addressKey(other.address) !== addressKey(address) && [...days()].some((day) => other.days().has(day)),
    );
  }

  private take(reporter: Reporter, mandi: Mandi, isSure: boolean): Resolved<Mandi> {
    this.reporters.set(mandi, [...(this.reporters.get(mandi) ?? []), reporter]);
    return { ...known(mandi), origin: this.finder.take(reporter.address, mandi, isSure)?.id };
  }

  private note(
    { kind, address, rows, ...unknown }: UnknownName<NameTarget>,
    decision: NameFinding['decision'],
    { target, variety }: Pick<NameFinding, 'target' | 'variety'> = { target: null, variety: '' },
  ): void {
    const { name: written, state, district } = address;
    const key = `${kind}:${unknown.key}`;
    keepFirst(this.found, key, { key, kind, written, state, district, rows: 0, decision, target, variety }).rows +=
      rows;
  }

  private decide<Target extends NameTarget>(unknown: UnknownName<Target>): Resolved<Target> | Reason {
    const { kind, key, candidates, create } = unknown;
    const choice = this.choices.get(`${kind}:${key}`);
    if (choice) {
      const { variety } = choice;
      const target = candidates.find(({ id }) => id === choice.target);
      this.note(unknown, target ? 'map' : 'skip', { target: target ? toNameTarget(target) : null, variety });
      return target ? { target, variety } : fault('row_name_skipped', kind);
    }
    if (create && this.answers.createMissing) {
      this.note(unknown, 'create');
      return known(create());
    }
    this.note(unknown, 'none');
    return fault('row_name_unknown', kind);
  }
}

function keepFirst<Value>(values: Map<string, Value>, key: string, value: NoInfer<Value>): Value {
  const kept = values.get(key) ?? value;
  values.set(key, kept);
  return kept;
}
