import type { ComposedGesture } from 'react-native-gesture-handler';
import type { Controls } from './moves';

import {
  PointerType,
  useCompetingGestures,
  useHoverGesture,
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

/** Drag to pan and pinch to zoom. Tap, hold or hover for the crosshair, which a finger can then drag. */
export function useGestures(controls: Controls): ComposedGesture {
  const dragging = useSharedValue<'view' | 'crosshair' | null>(null);

  const point = ({ x }: { x: number }): void => {
    'worklet';
    if (dragging.get() !== 'view') setCrosshair(controls, pointedDay(controls, x));
  };

  const stopGliding = (): void => {
    'worklet';
    cancelAnimation(controls.end);
    rest(controls);
  };

  const drag = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-SIDEWAYS_SLOP, SIDEWAYS_SLOP],
    failOffsetY: [-UPRIGHT_SLOP, UPRIGHT_SLOP],
    activeCursor: 'grabbing',
    onBegin: ({ x, pointerType }) => {
      'worklet';
      // A mouse always has the crosshair under it.
      dragging.set(pointerType !== PointerType.MOUSE && gripsCrosshair(controls, x) ? 'crosshair' : null);
    },
    onActivate: () => {
      'worklet';
      dragging.set(dragging.get() ?? 'view');
    },
    onUpdate: (event) => {
      'worklet';
      if (dragging.get() === 'view') pan(controls, event.changeX);
      else point(event);
    },
    onDeactivate: ({ velocityX, canceled }) => {
      'worklet';
      if (dragging.get() === 'view') glide(controls, canceled ? 0 : velocityX);
      dragging.set(null);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      zoom(controls, scaleChange, focalX);
    },
    onDeactivate: stopGliding,
  });

  const hold = usePanGesture({
    maxPointers: 1,
    activateAfterLongPress: HOLD_MS,
    onActivate: point,
    onUpdate: (event) => {
      'worklet';
      if (event.pointerType === PointerType.MOUSE) pan(controls, event.changeX);
      else point(event);
    },
    onDeactivate: stopGliding,
  });

  const tap = useTapGesture({
    maxDistance: UPRIGHT_SLOP,
    onActivate: ({ x, pointerType }) => {
      'worklet';
      stopGliding();
      const day = pointedDay(controls, x);
      const putsAway = pointerType !== PointerType.MOUSE && day === controls.crosshair.get();
      setCrosshair(controls, putsAway ? null : day);
    },
  });

  const hover = useHoverGesture({
    onUpdate: (event) => {
      'worklet';
      if (event.pointerType === PointerType.MOUSE) point(event);
    },
    onDeactivate: ({ pointerType }) => {
      'worklet';
      if (pointerType === PointerType.MOUSE) setCrosshair(controls, null);
    },
  });

  return useSimultaneousGestures(useCompetingGestures(drag, hold, tap), pinch, hover);
}
