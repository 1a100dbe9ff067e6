/** partysocket hands on each message as a `MessageEvent`, which React Native has but does not make global. */
class PhoneMessageEvent extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data?: unknown } = {}) {
    super(type);
    this.data = data;
  }
}

if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent: PhoneMessageEvent });

export {};
