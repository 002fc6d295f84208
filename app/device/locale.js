import { getLocales } from 'expo-localization'

import { baseLanguage, pickLanguage } from '../../pottery/languages.js'

export function deviceDefaults() {
  const locales = getLocales()
  return {
    theme: 'system',
    language: pickLanguage(locales.map(locale => locale.languageTag)),
    lengthUnit: locales[0].measurementSystem === 'us' ? 'in' : 'mm',
    tempUnit: locales[0].temperatureUnit === 'fahrenheit' ? 'F' : 'C',
  }
}

/** English on a British phone writes British dates. */
export function localeFor(language) {
  const region = getLocales().find(locale => baseLanguage(locale.languageTag) === language)?.regionCode
  return region ? `${language}-${region}` : language
}
