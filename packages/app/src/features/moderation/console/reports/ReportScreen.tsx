import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useQuery } from '@tanstack/react-query';

import { api, json } from '#api';
import { QueryView, Screen } from '#ui';
import { STAFF_KEY } from '../queries';
import { DecisionButtons } from './DecisionButtons';
import { ReportFacts } from './ReportFacts';

export function ReportScreen({ params: { reportId: id } }: ScreenProps<'Report'>): ReactElement {
  const query = useQuery({
    queryKey: [...STAFF_KEY, 'report', id],
    queryFn: ({ signal }) => json(api.reports[':id'].$get({ param: { id } }, { init: { signal } })),
  });
  return (
    <Screen footer={query.data?.status === 'open' && <DecisionButtons report={query.data} />} onRefresh={query.refetch}>
      <QueryView query={query}>{(report) => <ReportFacts report={report} />}</QueryView>
    </Screen>
  );
}
