// The first `Intl.DateTimeFormat` would be a tenth of a start's time.
export const deviceLocale: string = navigator.language;
