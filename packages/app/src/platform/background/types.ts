/** Work that the system wakes a closed app for: every 15 minutes at best, and only with a network. */
export interface BackgroundWork {
  /** Called by the entry, because Android may start the app for this alone, with no screen. */
  register(task: () => Promise<void>): void;
}
