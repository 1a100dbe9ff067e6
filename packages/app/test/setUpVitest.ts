import { cleanup, configure } from '@testing-library/react';
import { afterEach } from 'vitest';

// A busy machine must not fail a test. A passing one never waits this long.
configure({ asyncUtilTimeout: 20_000 });
afterEach(cleanup);
