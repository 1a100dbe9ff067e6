import type { ReactElement } from 'react';
import type { ToastFrameProps } from './types';

import { useEffect } from 'react';
import Toast from 'react-native-toast-message';

export function ToastFrame({ card, top }: ToastFrameProps): ReactElement {
  useEffect(() => Toast.show({}), []);
  return <Toast config={{ card: () => card }} type="card" autoHide={false} swipeable={false} topOffset={top} />;
}
