import { vi } from 'vitest';

// The device's own parts. Everything from the session and the requests upward is the app's real code.
vi.mock('@react-navigation/native', () => ({ createNavigationContainerRef: vi.fn() }));
vi.mock('#platform/crashes', () => ({ crashReports: { report: console.error } }));
vi.mock('#platform/files', () => ({}));
vi.mock('#platform/foreground', () => ({ onForegroundChange: vi.fn() }));
vi.mock('#platform/network', async () => ({
  $online: (await import('nanostores')).atom(true),
  noteAnswer: vi.fn(),
  recheckConnection: vi.fn(),
}));
vi.mock('#platform/settings', () => ({ serverUrl: '', deviceLocale: 'en-IN' }));
vi.mock('#platform/storage', () => ({
  storage: { get: () => null, set: vi.fn() },
  bulkStorage: {
    get: async () => null,
    set: async () => {},
    remove: async () => {},
    keys: async () => [],
    onChangeElsewhere: () => vi.fn(),
  },
}));
vi.mock('#platform/token', () => ({ tokenStore: { read: async () => null, save: vi.fn(), clear: vi.fn() } }));
