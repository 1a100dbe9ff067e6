import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { ImportAnswers, NameFinding, NameKind, NameTarget, Reason } from '@tarazu/domain/imports';
import type { State } from '@tarazu/domain/places';
import type { Additions, Catalogue, MandiAddress } from '#features/catalogue';
import type { nameChoices } from '#schema/imports';
import type { WrittenPrice } from '../table/writtenPrice';

import { SEVERAL_STATES } from '@tarazu/domain/imports';
import { isState, stateName, STATES } from '@tarazu/domain/places';
import { nameKey } from '@tarazu/domain/search';
import { standardUnit } from '@tarazu/domain/units';
import { addressKey, draftCommodity, draftMandi, recogniseDistrict, recogniseState } from '#features/catalogue';
import { fault, isReason } from '../reasons';
import { readAddress, soleItem } from './addresses';

type Choice = typeof nameChoices.$inferSelect;

export interface Resolved<Target> {
  target: Target;
  /** The variety that the name itself stands for, if staff said so. */
  variety: string;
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

/** Turns one file's names into catalogue entries. Only a sure match or a choice that staff made is ever applied. */
export class NameResolver {
  private readonly found = new Map<string, NameFinding>();
  private readonly newCommodities = new Map<string, Commodity>();
  private readonly newMandis = new Map<string, Mandi>();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly choices: Map<string, Choice>,
    private readonly answers: ImportAnswers,
  ) {}

  get findings(): NameFinding[] {
    return [...this.found.values()];
  }

  get additions(): Additions {
    return { commodities: [...this.newCommodities.values()], mandis: [...this.newMandis.values()] };
  }

  commodity(price: WrittenPrice, rows: number): Resolved<Commodity> | Reason {
    const { commodities, commodityNamed } = this.catalogue;
    const name = price.commodity;
    const key = nameKey(name);
    const match = name ? commodityNamed(name) : commodities.find(({ id }) => id === this.answers.commodityId);
    const create = (): Commodity => keepFirst(this.newCommodities, key, draftCommodity(name));
    const resolved = match
      ? known(match)
      : this.decide({ kind: 'commodity', key, address: nowhere(name), rows, candidates: commodities, create });

    if (isReason(resolved)) return resolved;
    if (!resolved.target.active) return { code: 'commodity_inactive' };
    return price.per && price.per !== standardUnit(resolved.target.unit) ? { code: 'unit_mismatch' } : resolved;
  }

  mandi(price: WrittenPrice, rows: number): Resolved<Mandi> | Reason {
    const state = this.state(price.state, rows);
    if (isReason(state)) return state;
    const resolved = this.mandiAt(readAddress(price.mandi, price.district, state), rows);
    return isReason(resolved) || resolved.target.active ? resolved : { code: 'mandi_inactive' };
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

  private mandiAt(address: MandiAddress, rows: number): Resolved<Mandi> | Reason {
    const { name, state, district } = address;
    const exact = this.catalogue.mandiAt(address);
    if (exact) return known(exact);

    const key = addressKey(address);
    const namesakes = district
      ? []
      : this.catalogue.mandisNamed(name).filter((mandi) => !state || mandi.state === state);
    const onlyInState = state && !this.choices.has(`mandi:${key}`) && soleItem(namesakes);
    if (onlyInState) return known(onlyInState);

    const unknown: UnknownName<Mandi> = { kind: 'mandi', key, address, rows, candidates: this.catalogue.mandis };
    if (isState(state) && namesakes.length === 0) {
      const placed = { name, state, district: district || (recogniseDistrict(state, name) ?? '') };
      unknown.create = () =>
        this.catalogue.mandiAt(placed) ?? keepFirst(this.newMandis, addressKey(placed), draftMandi(placed));
    }
    const resolved = this.decide(unknown);
    const isAmbiguous = isReason(resolved) && resolved.code === 'row_name_unknown' && namesakes.length > 0;
    return isAmbiguous ? fault('row_name_ambiguous', 'mandi') : resolved;
  }

  private decide<Target extends NameTarget>(unknown: UnknownName<Target>): Resolved<Target> | Reason {
    const { kind, address, candidates, create } = unknown;
    const { name: written, state, district } = address;
    const key = `${kind}:${unknown.key}`;
    const choice = this.choices.get(key);
    const chosen = choice && candidates.find(({ id }) => id === choice.target);
    const variety = choice?.variety ?? '';
    const note = (decision: NameFinding['decision']): void => {
      const target = chosen ? toNameTarget(chosen) : null;
      keepFirst(this.found, key, { key, kind, written, state, district, rows: 0, decision, target, variety }).rows +=
        unknown.rows;
    };

    if (choice) {
      note(chosen ? 'map' : 'skip');
      return chosen ? { target: chosen, variety } : fault('row_name_skipped', kind);
    }
    if (create && this.answers.createMissing) {
      note('create');
      return known(create());
    }
    note('none');
    return fault('row_name_unknown', kind);
  }
}

function keepFirst<Value>(values: Map<string, Value>, key: string, value: NoInfer<Value>): Value {
  const kept = values.get(key) ?? value;
  values.set(key, kept);
  return kept;
}
