/** A hidden tab's timers still fire. */
export function stayAwake(): void {}
