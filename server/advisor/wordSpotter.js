import { LANGUAGES } from '../../pottery/languages.js'
import { foldText } from '../../pottery/text.js'
import { LOCALES } from './catalogue.js'

const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u

const escaped = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')

/** A catalogue's list is "word, stem*, two words": whole words unless starred, or in a script without spaces. */
function patternOf(entry) {
  const word = escaped(foldText(entry.replaceAll('*', ''))).replace(/[ -]/g, '[\\s-]*')
  if (UNSPACED.test(entry)) return word
  return `${entry.startsWith('*') ? '' : '(?<!\\p{L})'}${word}${entry.endsWith('*') ? '' : '(?!\\p{L})'}`
}

export const entriesOf = list =>
  list
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean)

/** Potters mix English terms into any language, so both lists apply, except for negation: “no” is also Portuguese for “in the”. */
function patternsFor(language) {
  const sourceOf = (key, languages = [language, 'en']) =>
    [...new Set(languages)]
      .flatMap(from => entriesOf(LOCALES[from].words[key]))
      .map(patternOf)
      .join('|')
  return {
    words: Object.fromEntries(Object.keys(LOCALES.en.words).map(key => [key, new RegExp(sourceOf(key), 'gu')])),
    negatedBefore: new RegExp(`(?:${sourceOf('not', [language]) || '(?!)'})(?: +\\p{L}+){0,2} *$`, 'u'),
    negatedAfter: new RegExp(`^ *(?:${sourceOf('notAfter')})`, 'u'),
  }
}

const PATTERNS = Object.fromEntries(LANGUAGES.map(language => [language, patternsFor(language)]))

/** Gives a function from a key under `words` to how often the text affirms it: "not thick" is not "thick". */
export function spotter(text, language) {
  const folded = foldText(text).replace(/n't\b/g, ' not')
  const { words, negatedBefore, negatedAfter } = PATTERNS[language]
  const isAffirmed = ({ 0: word, index }) =>
    !negatedBefore.test(folded.slice(Math.max(0, index - 40), index)) &&
    !negatedAfter.test(folded.slice(index + word.length, index + word.length + 20))
  // Not matchAll, which would copy the long pattern on every call.
  return key => {
    let count = 0
    for (let match; (match = words[key].exec(folded));) if (isAffirmed(match)) count += 1
    return count
  }
}
