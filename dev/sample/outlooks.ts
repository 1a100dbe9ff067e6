import type { SampleStep } from './context';

import { refreshOutlooksJob } from '@tarazu/server/features/outlooks';

export const sampleOutlooks: SampleStep = async ({ server }) => {
  await refreshOutlooksJob.run(server.platform, {});
};
