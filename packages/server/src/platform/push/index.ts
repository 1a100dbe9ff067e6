import type { Alert } from '@tarazu/domain/alerts';
import type { Transaction } from '../db';

export interface Push {
  device: { pushToken: string; sessionId: string };
  alert: Alert;
}

export interface PushSender {
  /** Nothing may leave unless the transaction commits. A push that is lost is collected later, so none needs a retry. */
  send(tx: Transaction, pushes: Push[]): Promise<void>;
}
