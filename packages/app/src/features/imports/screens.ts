import type { Feature } from '#features';

import { isStaff } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Imports: undefined;
    PasteRates: undefined;
    Import: { importId: string };
    ImportReading: { importId: string };
    ImportNames: { importId: string; group?: 'remembered' };
    HeldPrices: undefined;
    MissingMandis: undefined;
  }
}

export const imports: Feature = {
  screens: {
    Imports: { path: 'staff/imports', title: 'imports.title', allows: isStaff, load: () => import('./ImportsScreen') },
    PasteRates: {
      path: 'staff/paste-rates',
      title: 'imports.paste.title',
      allows: isStaff,
      load: () => import('./PasteRatesScreen'),
    },
    Import: {
      path: 'staff/imports/:importId',
      title: 'imports.one',
      allows: isStaff,
      load: () => import('./ImportScreen'),
    },
    ImportReading: {
      path: 'staff/imports/:importId/reading',
      title: 'imports.reading.title',
      allows: isStaff,
      load: async () => ({ default: (await import('./ImportScreen')).ImportReadingScreen }),
    },
    ImportNames: {
      path: 'staff/imports/:importId/names',
      title: 'imports.names.title',
      allows: isStaff,
      load: () => import('./names/ImportNamesScreen'),
    },
    HeldPrices: {
      path: 'staff/held-prices',
      title: 'imports.held.title',
      allows: isStaff,
      load: () => import('./HeldPricesScreen'),
    },
    MissingMandis: {
      path: 'staff/missing-mandis',
      title: 'imports.missing.title',
      allows: isStaff,
      load: () => import('./MissingMandisScreen'),
    },
  },
};
