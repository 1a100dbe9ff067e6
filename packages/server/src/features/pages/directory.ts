import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Catalogue } from '#features/catalogue';
import type { Database } from '#platform/db';

import { eq, getTableColumns } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { merges } from '#schema/desk';
import { formerNames } from '#schema/pages';
import { slugOf } from './addresses';
import { arePagesOpen } from './opening';

/** Of an id, to tell apart two names that differ only in their punctuation. */
const ID_DIGITS = 8;

interface Slugs<Subject> {
  of(subject: { id: string }): string;
  /** Also by a slug that it, or something merged into it, once had. */
  find(slug: string): Subject | undefined;
}

/** The readable name of each commodity and mandi in an address. A mandi's starts with its state. */
export interface Directory {
  isOpen: boolean;
  commodities: Slugs<Commodity>;
  mandis: Slugs<Mandi>;
}

/** With its district, so that a namesake which is added later never changes it. */
function mandiSlug({ name, state, district }: Pick<Mandi, 'name' | 'state' | 'district'>): string {
  const namesDistrict = `-${slugOf(name)}-`.includes(`-${slugOf(district)}-`);
  return `${slugOf(state)}/${slugOf(namesDistrict ? name : `${name} ${district}`)}`;
}

function withIdDigits(slug: string, id: string): string {
  return `${slug}-${id.slice(0, ID_DIGITS)}`;
}

function indexSlugs<Named, Subject extends Named & { id: string }>(
  slugFor: (named: Named) => string,
  subjects: Map<string, Subject>,
  former: (Named & { id: string; subjectId: string })[],
): Slugs<Subject> {
  const slugs = new Map<string, string>();
  const ids = new Map<string, string>();
  const formerIds = new Map<string, string>();
  for (const named of former.filter(({ id }) => subjects.has(id))) {
    const plain = slugFor(named);
    formerIds.set(plain, named.id).set(withIdDigits(plain, named.subjectId), named.id);
  }
  for (const subject of sortBy([...subjects.values()], ['id'])) {
    const plain = slugFor(subject);
    const slug = ids.has(plain) ? withIdDigits(plain, subject.id) : plain;
    slugs.set(subject.id, slug);
    ids.set(slug, subject.id);
    // It may have had a namesake that is now gone.
    formerIds.set(withIdDigits(plain, subject.id), subject.id);
  }
  return {
    of: ({ id }) => slugs.get(id) ?? id,
    find: (slug) => subjects.get(ids.get(slug) ?? formerIds.get(slug) ?? ''),
  };
}

async function loadDirectory(db: Database, catalogue: Catalogue): Promise<Directory> {
  const rows = await db
    .select({ ...getTableColumns(formerNames), keptId: merges.intoId })
    .from(formerNames)
    .leftJoin(merges, eq(merges.fromId, formerNames.subjectId));
  const former = rows.map((row) => ({ ...row, id: row.keptId ?? row.subjectId }));
  return {
    isOpen: await arePagesOpen(db),
    commodities: indexSlugs(({ name }: { name: string }) => slugOf(name), catalogue.commoditiesById, former),
    mandis: indexSlugs(mandiSlug, catalogue.mandisById, former),
  };
}

const directories = new WeakMap<Catalogue, Promise<Directory>>();

export function directoryOf(db: Database, catalogue: Catalogue): Promise<Directory> {
  let directory = directories.get(catalogue);
  if (!directory) {
    directories.set(catalogue, (directory = loadDirectory(db, catalogue)));
    directory.catch(() => directories.delete(catalogue));
  }
  return directory;
}
