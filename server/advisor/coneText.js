import { CONES } from '../../pottery/cones.js'
import { foldText } from '../../pottery/text.js'
import { LOCALES } from './catalogue.js'
import { entriesOf } from './wordSpotter.js'

const WORDS = [...new Set(Object.values(LOCALES).flatMap(locale => entriesOf(foldText(locale.words.cone))))]
const NUMBER = String.raw`(\d{1,3}(?:[.,]5(?!\d))?)(?!\d)`
const CONE = new RegExp(
  String.raw`(?:(?<![a-z가-힣])(?:${WORDS.join('|')})|[\^∆δ△])\s*${NUMBER}(?:\s*(?:-|–|~|/|to)\s*(?:cone\s*|\^)?${NUMBER})?|${NUMBER}\s*(?:号锥|番コーン|번 ?콘)`,
  'gu',
)

/** The cones that a text names, in order: "cone 6", "^06", "cone 5-6". */
export const conesIn = text =>
  [...foldText(text).matchAll(CONE)]
    .flatMap(match => match.slice(1))
    .map(cone => cone?.replace(',', '.'))
    .filter(cone => CONES.includes(cone))

/** Folded text with every mention of a cone taken out. */
export const withoutCones = text => foldText(text).replace(CONE, ' ')

/** In "my cone 10 glaze, adjusted to cone 6", the cone that is wanted. */
export const targetConeIn = text =>
  conesIn(
    /\b(?:to|for|at)\s+(?:a\s+)?((?:cone|\^)\s*[\d.]+)(?!.*\bto\s+(?:a\s+)?(?:cone|\^))/is.exec(text)?.[1] ?? text,
  ).at(-1)
