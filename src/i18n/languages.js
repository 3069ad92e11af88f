import { getLocales } from 'expo-localization';

// Android before version 15 can report Indonesian by its former ISO 639 code, 'in'.
const INDONESIAN_CODES = ['id', 'in'];

/** Returns 'en' or 'id' for a `preference` of 'en', 'id' or 'system'. */
export function resolveLanguage(preference, deviceLocales = getLocales()) {
  if (preference !== 'system') {
    return preference;
  }
  return INDONESIAN_CODES.includes(deviceLocales[0].languageCode) ? 'id' : 'en';
}
