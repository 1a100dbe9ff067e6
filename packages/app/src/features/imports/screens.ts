import type { Feature } from '#features';

import { isReporter, isStaff } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Imports: undefined;
    PasteRates: undefined;
    Import: { importId: string };
    ImportReading: { importId: string };
    ImportNames: { importId: string; group?: 'remembered' };
    HeldPrices: undefined;
    QuotedUnits: undefined;
    ClosingDays: undefined;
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
      allows: isReporter,
      load: () => import('./ImportScreen'),
    },
    ImportReading: {
      path: 'staff/imports/:importId/reading',
      title: 'imports.reading.title',
      allows: isReporter,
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
      allows: isReporter,
      load: () => import('./held/HeldPricesScreen'),
    },
    QuotedUnits: {
      path: 'staff/quoted-units',
      title: 'desk.units.title',
      allows: isReporter,
      load: () => import('./held/QuotedUnitsScreen'),
    },
    ClosingDays: {
      path: 'staff/closing-days',
      title: 'desk.closing.title',
      allows: isReporter,
      load: () => import('./closing/ClosingDaysScreen'),
    },
    MissingMandis: {
      path: 'staff/missing-mandis',
      title: 'imports.missing.title',
      allows: isReporter,
      load: () => import('./MissingMandisScreen'),
    },
  },
};
