export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  pl: 'Polski',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
}

export const LANGUAGES = Object.keys(LANGUAGE_NAMES)

export const baseLanguage = tag => tag.toLowerCase().split(/[-_]/)[0]

/** The first of someone's language tags that we speak. */
export const pickLanguage = tags =>
  tags.map(tag => LANGUAGES.find(language => baseLanguage(language) === baseLanguage(tag))).find(Boolean) ?? 'en'
