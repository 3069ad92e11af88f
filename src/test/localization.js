/** Stands in for `expo-localization`, as an English phone in Jakarta. */
export const getLocales = () => [{ languageCode: 'en' }];
export const useLocales = getLocales;
export const getCalendars = () => [{ timeZone: 'Asia/Jakarta' }];
