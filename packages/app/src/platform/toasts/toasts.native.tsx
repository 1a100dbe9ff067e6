import type { ReactElement } from 'react';
import type { ToastConfig } from 'react-native-toast-message';

import Toast from 'react-native-toast-message';

const config: ToastConfig = { card: ({ isVisible, props }) => isVisible && props.card };

export function showToast(card: ReactElement, milliseconds: number): void {
  Toast.show({ type: 'card', props: { card }, visibilityTime: milliseconds });
}

/** A toast shows in whichever of these was mounted last. */
export function ToastOutlet({ top }: { top: number }): ReactElement {
  return <Toast config={config} type="card" swipeable={false} topOffset={top} />;
}
