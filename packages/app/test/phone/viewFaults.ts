import type { ViewStyle } from 'react-native';
import type { ReactTestRendererJSON, ReactTestRendererNode } from 'react-test-renderer';

import { StyleSheet } from 'react-native';

/** How Yoga sizes a view along one axis: to a given length, to its content within a limit, or with no limit. */
type Sizing = 'exact' | 'fit' | 'free';

const SCROLL_VIEW = 'RCTScrollView';

function styleOf({ type, props }: ReactTestRendererJSON): ViewStyle {
  return StyleSheet.flatten([{ flexGrow: type === SCROLL_VIEW ? 1 : undefined }, props.style]);
}

function wordsIn(node: ReactTestRendererNode): string {
  return typeof node === 'string' ? node : (node.children ?? []).map(wordsIn).join('');
}

/**
 * Two mistakes that a browser forgives. A phone does not show words outside a `Text`. And a child that grows makes a
 * parent that should fit its content take all the room there is, so that a footer covers the screen.
 */
export function viewFaults(view: ReactTestRendererJSON, width: Sizing = 'exact', height: Sizing = 'exact'): string[] {
  if (/Text|SVG/.test(view.type)) return [];
  const { flexDirection, alignItems = 'stretch' } = styleOf(view);
  const isRow = flexDirection === 'row';

  return (view.children ?? []).flatMap((child) => {
    if (typeof child === 'string') return `Outside Text: ${child}`;
    if (view.type === SCROLL_VIEW)
      return view.props.horizontal ? viewFaults(child, 'free', height) : viewFaults(child, width, 'free');
    const style = styleOf(child);
    if (style.display === 'contents') return viewFaults(child, width, height);
    if (view.type !== 'View' || child.type === 'Modal' || style.position === 'absolute') return viewFaults(child);

    const grows = (style.flexGrow ?? style.flex ?? 0) > 0;
    if (grows && (isRow ? width : height) === 'fit') return `Grows in a parent that fits it: ${wordsIn(child)}`;
    const stretches = (style.alignSelf ?? alignItems) === 'stretch';
    const sizing = (length: unknown, parent: Sizing, fillsParent: boolean): Sizing => {
      if (length !== undefined) return 'exact';
      return fillsParent || parent === 'free' ? parent : 'fit';
    };
    return viewFaults(
      child,
      sizing(style.width, width, isRow ? grows : stretches),
      sizing(style.height, height, isRow ? stretches : grows),
    );
  });
}
