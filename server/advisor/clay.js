import { byHeat, CONES, coneTemperature } from '../../pottery/cones.js'
import { convertTemperature } from '../../pottery/units.js'
import { foldText } from '../../pottery/text.js'
import { conesIn } from './coneText.js'
import { spotter } from './wordSpotter.js'

/** The usual range of each kind of clay, the most telling word first. A cone on the bag always comes before these. */
const KINDS = {
  lowFire: ['06', '02'],
  midFire: ['4', '7'],
  highFire: ['8', '11'],
  earthenware: ['06', '02'],
  porcelain: ['5', '12'],
  stoneware: ['4', '11'],
}

const THICK_MM = 12
const MM_PER = { mm: 1, cm: 10, in: 25.4, inch: 25.4, inches: 25.4, '"': 25.4 }

function wallThickness(text) {
  const measure = String.raw`(\d+/\d+|\d+(?:[.,]\d+)?)[ -]?(mm|cm|inches|inch|in\b|")`
  const [, amount, unit] =
    new RegExp(`${measure}[ -]*(?:thick|walls?)`).exec(text) ??
    new RegExp(`(?:walls?|thickness)\\D{0,15}${measure}`).exec(text) ??
    []
  if (!amount) return null
  const [top, bottom = 1] = amount.replace(',', '.').split('/')
  return (top / bottom) * MM_PER[unit]
}

/** Bags in many countries give "1000–1150 °C" and no cone. */
function conesFromTemperatures(text) {
  const [, low, high, unit] = /(?:(\d{3,4}) ?(?:° ?[cf]?)? ?(?:-|–|~|to) ?)?(\d{3,4}) ?°? ?([cf])\b/.exec(text) ?? []
  return [low, high]
    .filter(Boolean)
    .map(value => convertTemperature(Number(value), unit.toUpperCase(), 'C'))
    .filter(celsius => celsius >= 900)
    .map(celsius => CONES.findLast(cone => coneTemperature(cone) <= celsius + 5))
}

/** What a description says about a clay: the cones it is meant for, if it tells, and whether the work is thick. */
export function readClay(description, language) {
  const text = foldText(description)
  const mentions = spotter(description, language)
  const kind = Object.keys(KINDS).find(mentions)
  const stated = [...conesIn(description), ...conesFromTemperatures(text)].sort(byHeat)
  const thickness = wallThickness(text)
  // "Bisque at cone 04" in a description of stoneware is no rating, and the kind's own range shows that.
  const isBisqueOnly = kind && stated.length && mentions('bisque') && byHeat(stated.at(-1), KINDS[kind][0]) < 0
  return {
    range: stated.length && !isBisqueOnly ? [stated[0], stated.at(-1)] : (KINDS[kind] ?? null),
    isStated: stated.length > 0 && !isBisqueOnly,
    isPorcelain: mentions('porcelain') > 0,
    isDark: mentions('darkClay') > 0,
    isThick: thickness === null ? mentions('thickWork') > 0 : thickness >= THICK_MM,
  }
}
