import type { Feature } from '#features';

declare module '#state/router' {
  interface ScreenParams {
    Books: { view?: string } | undefined;
    Party: { partyId: string };
    /** In the forms, `changeId` names a refused change to correct. */
    PartyForm: { partyId?: string; changeId?: string; name?: string } | undefined;
    PartyImport: undefined;
    Entry: { entryId: string };
    EntryForm:
      | { partyId?: string; type?: string; amount?: string; billId?: string; entryId?: string; changeId?: string }
      | undefined;
    DealEntry: { tradeId: string };
    Dues: { view?: string } | undefined;
    EntryGrid: undefined;
    BookRecord: { kind?: string; id?: string } | undefined;
    DayBook: { day?: string } | undefined;
    MoneyAccounts: undefined;
    MoneyAccount: { id?: string } | undefined;
    MoneyAccountForm: { id?: string; changeId?: string } | undefined;
    TransferForm: { id?: string; changeId?: string } | undefined;
    Advances: undefined;
    InterestForm: { partyId?: string; id?: string; changeId?: string } | undefined;
    Stock: { commodityId?: string } | undefined;
    StockChangeForm: { id?: string; changeId?: string } | undefined;
    TrialBalance: undefined;
    Lot: { lotId: string };
    LotForm: { lotId?: string; changeId?: string; to?: 'price' } | undefined;
    MandiFee: undefined;
    RemittanceForm: { charge?: string; id?: string; changeId?: string } | undefined;
    Sauda: { saudaId: string };
    SaudaForm: { saudaId?: string; changeId?: string } | undefined;
    SaudaTruck: { id?: string } | undefined;
    SaudaTruckForm: { saudaId?: string; id?: string; changeId?: string } | undefined;
    PendingSaudas: undefined;
    BrokerageBilling: { partyId?: string } | undefined;
    BrokerageBill: { id?: string } | undefined;
    BrokerageReceipt: { id?: string } | undefined;
    BrokerageReceiptForm: { partyId?: string; billId?: string; id?: string; changeId?: string } | undefined;
    Brokerage: { view?: string } | undefined;
    BrokerageStatement: { partyId: string };
    BooksAttention: undefined;
    BookTools: undefined;
    Letterhead: { changeId?: string } | undefined;
    Accountant: undefined;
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
    Dues: { path: 'books/overdue', title: 'dues.title', load: () => import('./dues/DuesScreen') },
    EntryGrid: { path: 'books/grid', title: 'grid.title', load: () => import('./grid/GridScreen') },
    BookRecord: { path: 'books/record', title: 'books.entries.title', load: () => import('./shared/RecordScreen') },
    DayBook: { path: 'books/day', title: 'cash.day.title', load: () => import('./cash/DayBookScreen') },
    MoneyAccounts: { path: 'books/money', title: 'cash.title', load: () => import('./cash/AccountsScreen') },
    MoneyAccount: { path: 'books/money/book', title: 'cash.title', load: () => import('./cash/AccountScreen') },
    MoneyAccountForm: {
      path: 'books/money/account',
      title: 'cash.account.add',
      load: () => import('./cash/AccountFormScreen'),
    },
    TransferForm: {
      path: 'books/money/transfer',
      title: 'cash.transfer.add',
      load: () => import('./cash/TransferFormScreen'),
    },
    Advances: { path: 'books/advances', title: 'interest.advances', load: () => import('./interest/AdvancesScreen') },
    InterestForm: {
      path: 'books/interest',
      title: 'interest.title',
      load: () => import('./interest/InterestFormScreen'),
    },
    Stock: { path: 'books/stock', title: 'stock.title', load: () => import('./stock/StockScreen') },
    StockChangeForm: {
      path: 'books/stock/change',
      title: 'stock.change.title',
      load: () => import('./stock/StockChangeFormScreen'),
    },
    TrialBalance: {
      path: 'books/trial-balance',
      title: 'trialBalance.title',
      load: () => import('./summary/TrialBalanceScreen'),
    },
    Lot: { path: 'books/lots/:lotId', title: 'lots.lot', load: () => import('./lots/LotScreen') },
    LotForm: { path: 'books/lot', title: 'lots.add', load: () => import('./lots/LotFormScreen') },
    MandiFee: { path: 'books/mandi-fee', title: 'lots.fees.title', load: () => import('./lots/FeeScreen') },
    RemittanceForm: {
      path: 'books/mandi-fee/payment',
      title: 'lots.remit.add',
      load: () => import('./lots/RemittanceFormScreen'),
    },
    Sauda: { path: 'books/saudas/:saudaId', title: 'books.saudas.title', load: () => import('./saudas/SaudaScreen') },
    SaudaForm: { path: 'books/sauda', title: 'books.saudas.add', load: () => import('./saudas/SaudaFormScreen') },
    SaudaTruck: {
      path: 'books/sauda/truck',
      title: 'deliveries.truck.one',
      load: () => import('./saudas/TruckScreen'),
    },
    SaudaTruckForm: {
      path: 'books/sauda/truck-form',
      title: 'deliveries.truck.one',
      load: () => import('./saudas/TruckFormScreen'),
    },
    PendingSaudas: {
      path: 'books/pending-saudas',
      title: 'brokerage.pending.title',
      load: () => import('./saudas/PendingScreen'),
    },
    BrokerageBilling: {
      path: 'books/brokerage-billing',
      title: 'brokerage.bill.makeAll',
      load: () => import('./brokerage/BillingScreen'),
    },
    BrokerageBill: {
      path: 'books/brokerage-bill',
      title: 'brokerage.bill.title',
      load: () => import('./brokerage/BillScreen'),
    },
    BrokerageReceipt: {
      path: 'books/brokerage-receipt',
      title: 'brokerage.receipt.title',
      load: () => import('./brokerage/ReceiptScreen'),
    },
    BrokerageReceiptForm: {
      path: 'books/brokerage-receipt-form',
      title: 'brokerage.receipt.add',
      load: () => import('./brokerage/ReceiptFormScreen'),
    },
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
    Letterhead: {
      path: 'books/letterhead',
      title: 'papers.letterhead.title',
      load: () => import('./papers/LetterheadScreen'),
    },
    Accountant: {
      path: 'books/accountant',
      title: 'accountant.title',
      load: () => import('./accountant/AccountantScreen'),
    },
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
