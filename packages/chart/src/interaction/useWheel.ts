import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Controls } from './moves';

export function useWheel(_surface: RefObject<View | null>, _controls: Controls): void {
  // A phone has no wheel; browsers use this file's web twin.
}
