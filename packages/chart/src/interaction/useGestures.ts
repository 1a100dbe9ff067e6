import type { ComposedGesture } from 'react-native-gesture-handler';
import type { Controls } from './moves';

import {
  PointerType,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue } from 'react-native-reanimated';

import { glide, gripsCrosshair, pan, pointedDay, rest, setCrosshair, zoom } from './moves';

/** A drag is the chart's once it has gone this far sideways, and the page's once it has gone further up or down. */
const SIDEWAYS_SLOP = 6;
const UPRIGHT_SLOP = 12;
const HOLD_MS = 300;

/** Drag to pan and pinch to zoom. Tap or hold for the crosshair, which a finger can then drag. */
export function useGestures(controls: Controls): ComposedGesture {
  const dragsCrosshair = useSharedValue(false);

  const drag = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-SIDEWAYS_SLOP, SIDEWAYS_SLOP],
    failOffsetY: [-UPRIGHT_SLOP, UPRIGHT_SLOP],
    activeCursor: 'grabbing',
    onBegin: ({ x, pointerType }) => {
      'worklet';
      cancelAnimation(controls.end);
      // A mouse always has the crosshair under it.
      dragsCrosshair.set(pointerType !== PointerType.MOUSE && gripsCrosshair(controls, x));
    },
    onUpdate: ({ x, changeX }) => {
      'worklet';
      if (dragsCrosshair.get()) setCrosshair(controls, pointedDay(controls, x));
      else pan(controls, changeX);
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      if (!canceled) glide(controls, dragsCrosshair.get() ? 0 : velocityX);
    },
    onFinalize: ({ canceled }) => {
      'worklet';
      if (canceled) rest(controls);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      zoom(controls, scaleChange, focalX);
    },
    onDeactivate: () => {
      'worklet';
      rest(controls);
    },
  });

  const hold = useLongPressGesture({
    minDuration: HOLD_MS,
    maxDistance: SIDEWAYS_SLOP,
    onActivate: ({ x, pointerType }) => {
      'worklet';
      dragsCrosshair.set(pointerType !== PointerType.MOUSE);
      setCrosshair(controls, pointedDay(controls, x));
    },
  });

  const tap = useTapGesture({
    testID: 'chart-tap',
    maxDuration: HOLD_MS,
    maxDistance: SIDEWAYS_SLOP,
    onActivate: ({ x, pointerType }) => {
      'worklet';
      const day = pointedDay(controls, x);
      const putsAway = pointerType !== PointerType.MOUSE && day === controls.crosshair.get();
      setCrosshair(controls, putsAway ? null : day);
    },
  });

  return useSimultaneousGestures(drag, pinch, hold, tap);
}
