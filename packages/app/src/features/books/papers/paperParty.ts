import type { Party } from '@tarazu/domain/books';
import type { Paper } from '@tarazu/domain/papers';

import { joinFacts } from '#i18n';

/** A party as a paper addresses it. `label` is its part there, such as "Farmer". */
export function paperParty(label: string, party: Party | undefined): Paper['party'] {
  return (
    party && {
      label,
      name: party.name,
      details: joinFacts(party.address, party.village, party.phone, party.gstin && `GSTIN ${party.gstin}`),
    }
  );
}
