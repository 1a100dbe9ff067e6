import type { ReactElement } from 'react';

export interface ToastFrameProps {
  card: ReactElement;
  top: number;
}
