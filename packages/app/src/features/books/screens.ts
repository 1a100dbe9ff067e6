import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Books: { view?: string } | undefined;
    Party: { partyId: string };
    /** In the three forms, `changeId` names a refused change to correct. */
    PartyForm: { partyId?: string; changeId?: string; name?: string } | undefined;
    PartyImport: undefined;
    Entry: { entryId: string; partyId?: string };
    EntryForm: { partyId?: string; type?: string; entryId?: string; changeId?: string } | undefined;
    DealEntry: { tradeId: string };
    Overdue: undefined;
    Sauda: { saudaId: string };
    SaudaForm: { saudaId?: string; changeId?: string } | undefined;
    Brokerage: undefined;
    BrokerageStatement: { partyId: string };
    BooksAttention: undefined;
  }
}

export const books: Feature = {
  screens: {
    Books: { path: 'books', title: 'tabs.Books', load: async () => (await import('./BooksScreen')).BooksScreen },
    Party: {
      path: 'books/parties/:partyId',
      title: 'books.parties.title',
      load: async () => (await import('./parties/PartyScreen')).PartyScreen,
    },
    PartyForm: {
      path: 'books/party',
      title: 'books.parties.add',
      load: async () => (await import('./parties/PartyFormScreen')).PartyFormScreen,
    },
    PartyImport: {
      path: 'books/import',
      title: 'books.import.title',
      load: async () => (await import('./parties/PartyImportScreen')).PartyImportScreen,
    },
    Entry: {
      path: 'books/entries/:entryId',
      title: 'books.entries.title',
      load: async () => (await import('./entries/EntryScreen')).EntryScreen,
    },
    EntryForm: {
      path: 'books/entry',
      title: 'books.entries.add',
      load: async () => (await import('./entries/EntryFormScreen')).EntryFormScreen,
    },
    DealEntry: {
      path: 'books/deals/:tradeId',
      title: 'books.deal.add',
      load: async () => (await import('./deals/DealEntryScreen')).DealEntryScreen,
    },
    Overdue: {
      path: 'books/overdue',
      title: 'books.overdue.title',
      load: async () => (await import('./entries/OverdueScreen')).OverdueScreen,
    },
    Sauda: {
      path: 'books/saudas/:saudaId',
      title: 'books.saudas.title',
      load: async () => (await import('./saudas/SaudaScreen')).SaudaScreen,
    },
    SaudaForm: {
      path: 'books/sauda',
      title: 'books.saudas.add',
      load: async () => (await import('./saudas/SaudaFormScreen')).SaudaFormScreen,
    },
    Brokerage: {
      path: 'books/brokerage',
      title: 'books.brokerage.title',
      load: async () => (await import('./brokerage/BrokerageScreen')).BrokerageScreen,
    },
    BrokerageStatement: {
      path: 'books/brokerage/:partyId',
      title: 'books.brokerage.statement',
      load: async () => (await import('./brokerage/StatementScreen')).StatementScreen,
    },
    BooksAttention: {
      path: 'books/attention',
      title: 'books.attention.title',
      load: async () => (await import('./attention/AttentionScreen')).AttentionScreen,
    },
  },
  whileSignedIn: async () => (await import('./BooksSync')).BooksSync,
};
