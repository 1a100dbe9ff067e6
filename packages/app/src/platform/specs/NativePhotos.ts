import type { TurboModule } from 'react-native';

import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces a picture in the cache with a smaller one. A PNG stays a PNG, and any other becomes a JPEG. */
  shrink(uri: string, maxSide: number, quality: number): Promise<{ uri: string; size: number; format: string }>;
}

/** Only Android has it. */
export default TurboModuleRegistry.get<Spec>('TarazuPhotos');
