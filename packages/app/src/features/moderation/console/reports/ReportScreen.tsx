import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useReport } from '#queries/moderation';
import { QueryView, Screen } from '#ui';
import { DecisionButtons } from './DecisionButtons';
import { ReportFacts } from './ReportFacts';

export default function ReportScreen({ params: { reportId: id } }: ScreenProps<'Report'>): ReactElement {
  const query = useReport(id);
  return (
    <Screen footer={query.data?.status === 'open' && <DecisionButtons report={query.data} />} onRefresh={query.refetch}>
      <QueryView query={query}>{(report) => <ReportFacts report={report} />}</QueryView>
    </Screen>
  );
}
