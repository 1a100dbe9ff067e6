import type { ReactElement } from 'react';
import type { Controls } from './moves';

import {
  GestureDetector,
  GestureHandlerRootView,
  PointerType,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { drag, hold, HOLD_MS, letGo, SIDEWAYS_SLOP, tap, touchDown, UPRIGHT_SLOP } from './gestures';
import { rest, zoom } from './moves';

/** Recognises gestures on a phone's UI thread. Browsers use this file's web twin. */
export function GestureArea({ controls, children }: { controls: Controls; children: ReactElement }): ReactElement {
  const dragging = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-SIDEWAYS_SLOP, SIDEWAYS_SLOP],
    failOffsetY: [-UPRIGHT_SLOP, UPRIGHT_SLOP],
    onBegin: ({ x, pointerType }) => {
      'worklet';
      touchDown(controls, x, pointerType === PointerType.MOUSE);
    },
    onUpdate: ({ x, changeX }) => {
      'worklet';
      drag(controls, x, changeX);
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      if (!canceled) letGo(controls, velocityX);
    },
    onFinalize: ({ canceled }) => {
      'worklet';
      if (canceled) rest(controls);
    },
  });

  const pinching = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      zoom(controls, scaleChange, focalX);
    },
    onDeactivate: () => {
      'worklet';
      rest(controls);
    },
  });

  const holding = useLongPressGesture({
    minDuration: HOLD_MS,
    maxDistance: SIDEWAYS_SLOP,
    onActivate: ({ x, pointerType }) => {
      'worklet';
      hold(controls, x, pointerType === PointerType.MOUSE);
    },
  });

  const tapping = useTapGesture({
    testID: 'chart-tap',
    maxDuration: HOLD_MS,
    maxDistance: SIDEWAYS_SLOP,
    onActivate: ({ x, pointerType }) => {
      'worklet';
      tap(controls, x, pointerType === PointerType.MOUSE);
    },
  });

  const gestures = useSimultaneousGestures(dragging, pinching, holding, tapping);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>{children}</GestureDetector>
    </GestureHandlerRootView>
  );
}
