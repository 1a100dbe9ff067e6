export const deviceLocale: string = Intl.DateTimeFormat().resolvedOptions().locale;
