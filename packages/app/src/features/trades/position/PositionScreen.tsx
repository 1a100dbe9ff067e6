import type { ReactElement } from 'react';

import { refreshPosition } from '#queries/position';
import { Screen } from '#ui';
import { AddPhoneDeal } from './PhoneDealSheet';
import { PositionView } from './PositionView';

export default function PositionScreen(): ReactElement {
  return (
    <Screen width="wide" floating={<AddPhoneDeal />} onRefresh={refreshPosition}>
      <PositionView scope="mine" />
    </Screen>
  );
}
