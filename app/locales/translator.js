import 'intl-pluralrules'
import { createInstance } from 'i18next'

import en from './en.json'

// A language is evaluated only when it is chosen.
const CATALOGUES = {
  en: () => en,
  es: () => require('./es.json'),
  fr: () => require('./fr.json'),
  de: () => require('./de.json'),
  it: () => require('./it.json'),
  'pt-BR': () => require('./pt-BR.json'),
  pl: () => require('./pl.json'),
  ja: () => require('./ja.json'),
  ko: () => require('./ko.json'),
  'zh-Hans': () => require('./zh-Hans.json'),
}

export function translatorFor(language) {
  const i18n = createInstance({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: en }, [language]: { translation: CATALOGUES[language]() } },
    // React Native draws text as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  })
  i18n.init()
  return i18n.t
}
