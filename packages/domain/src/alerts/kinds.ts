import type { Language } from '../format';
import type { AlertTopic } from './topics';

export interface AlertText {
  title: string;
  body: string;
}

/** One sort of alert. The feature that raises it declares it, beside its own code. */
export interface AlertKind<Params> {
  /** Stable, for programs that read the list. */
  name: string;
  topic: AlertTopic;
  /** If no device receives it, it goes by mail or SMS. Its title must hold nothing that a user typed. */
  fallsBack?: boolean;
  /** The path of the screen that a tap opens: `/trades/…`. */
  link(params: Params): string;
  text(params: Params, language: Language): AlertText;
}
