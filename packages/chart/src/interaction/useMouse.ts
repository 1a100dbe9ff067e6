import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Controls } from './moves';

export function useMouse(_surface: RefObject<View | null>, _controls: Controls): void {
  // A phone has no mouse; browsers use this file's web twin.
}
