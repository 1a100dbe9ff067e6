import { createTurn } from '#platform/turns';

/** Whoever has the turn knows that any import still marked "saving" belongs to a process that died. */
export const { take: inImportTurn, isFree: isImportTurnFree } = createTurn('imports');
