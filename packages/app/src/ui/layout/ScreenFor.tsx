import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isRefused } from '#api';
import { QueryView } from '../feedback/QueryView';
import { Screen } from './Screen';

interface ScreenForProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** For a screen whose title bar and footer depend on its data: until that is here, a plain one says why. */
export function ScreenFor<Data>({ query, children }: ScreenForProps<Data>): ReactElement {
  if (query.data !== undefined && !isRefused(query.error)) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
