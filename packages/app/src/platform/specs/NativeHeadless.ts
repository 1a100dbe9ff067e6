import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Runs the headless task of that name with `{ taskId }`. */
  start(name: string, taskId: string): void;
}

/** Only Android has it. */
export default TurboModuleRegistry.get<Spec>('TarazuHeadless');
