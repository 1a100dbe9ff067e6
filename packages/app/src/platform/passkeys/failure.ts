export type PasskeyFailureReason = 'cancelled' | 'none_on_device' | 'already_on_device' | 'unsupported' | 'failed';

/** The device made or used no passkey. `cancelled` is the user's own choice and needs no message. */
export class PasskeyFailure extends Error {
  readonly reason: PasskeyFailureReason;

  constructor(reason: PasskeyFailureReason, cause: unknown) {
    super(`Passkey request ended: ${reason}`, { cause });
    this.name = 'PasskeyFailure';
    this.reason = reason;
  }
}
