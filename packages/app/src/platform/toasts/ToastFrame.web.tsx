// Not the phone's library, which would bring all of Animated into the first load.
import type { ReactElement } from 'react';
import type { ToastFrameProps } from './types';

import { StyleSheet } from 'react-native';

import { RisingView } from '../motion';

export function ToastFrame({ card, top }: ToastFrameProps): ReactElement {
  return <RisingView style={[styles.frame, { top }]}>{card}</RisingView>;
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
});
