import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Books: { view?: string } | undefined;
    Party: { partyId: string };
    /** In the three forms, `changeId` names a refused change to correct. */
    PartyForm: { partyId?: string; changeId?: string; name?: string } | undefined;
    PartyImport: undefined;
    Entry: { entryId: string };
    EntryForm: { partyId?: string; type?: string; entryId?: string; changeId?: string } | undefined;
    DealEntry: { tradeId: string };
    Overdue: undefined;
    Sauda: { saudaId: string };
    SaudaForm: { saudaId?: string; changeId?: string } | undefined;
    Brokerage: undefined;
    BrokerageStatement: { partyId: string };
    BooksAttention: undefined;
    BookTools: undefined;
    BookList: undefined;
    BookMembers: undefined;
  }
}

export const books: Feature = {
  screens: {
    Books: { path: 'books', title: 'tabs.Books', load: () => import('./BooksScreen') },
    Party: {
      path: 'books/parties/:partyId',
      title: 'books.parties.title',
      load: () => import('./parties/PartyScreen'),
    },
    PartyForm: { path: 'books/party', title: 'books.parties.add', load: () => import('./parties/PartyFormScreen') },
    PartyImport: {
      path: 'books/import',
      title: 'books.import.title',
      load: () => import('./parties/PartyImportScreen'),
    },
    Entry: {
      path: 'books/entries/:entryId',
      title: 'books.entries.title',
      load: () => import('./entries/EntryScreen'),
    },
    EntryForm: { path: 'books/entry', title: 'books.entries.add', load: () => import('./entries/EntryFormScreen') },
    DealEntry: { path: 'books/deals/:tradeId', title: 'books.deal.add', load: () => import('./deals/DealEntryScreen') },
    Overdue: { path: 'books/overdue', title: 'books.overdue.title', load: () => import('./entries/OverdueScreen') },
    Sauda: { path: 'books/saudas/:saudaId', title: 'books.saudas.title', load: () => import('./saudas/SaudaScreen') },
    SaudaForm: { path: 'books/sauda', title: 'books.saudas.add', load: () => import('./saudas/SaudaFormScreen') },
    Brokerage: {
      path: 'books/brokerage',
      title: 'books.brokerage.title',
      load: () => import('./brokerage/BrokerageScreen'),
    },
    BrokerageStatement: {
      path: 'books/brokerage/:partyId',
      title: 'books.brokerage.statement',
      load: () => import('./brokerage/StatementScreen'),
    },
    BookTools: { path: 'books/tools', title: 'tools.title', load: () => import('./tools/ToolsScreen') },
    BookList: { path: 'books/all', title: 'members.books.title', load: () => import('./members/BookListScreen') },
    BookMembers: { path: 'books/members', title: 'members.title', load: () => import('./members/MembersScreen') },
    BooksAttention: {
      path: 'books/attention',
      title: 'attention.title',
      load: () => import('./attention/AttentionScreen'),
    },
  },
  whileSignedIn: () => import('./BooksSync'),
};
