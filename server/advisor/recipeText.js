import { readNumber, sum } from '../../pottery/numbers.js'
import { withoutCones } from './coneText.js'
import { findMaterial } from './materials.js'
import { spotter } from './wordSpotter.js'

const UNIT = String.raw`\s*(?<unit>%|kg|grams?|gr?|parts?)?`
const AMOUNT = String.raw`(?<amount>\d{1,3}[.,]\d{3}[.,]\d+|\d+(?:[.,]\d+)?|(?<=^|\s)\.\d+)${UNIT}`
const GAP = String.raw`[\s,;:=|.…_–—-]`

/** The ways to split an entry, the likeliest first. Only the first two apply to a material that is not known. */
const LAYOUTS = [
  String.raw`^(?<name>.*?\S)(?:${GAP}+?|(?<=[\p{L})]))\+?${AMOUNT}$`,
  String.raw`^${AMOUNT}(?:${GAP}+|(?=\p{L}))(?:of )?(?<name>\S.*)$`,
  // "Frit 3134,25", where the comma is no decimal comma
  String.raw`^(?<name>.*\d),(?<amount>\d+(?:\.\d+)?)${UNIT}$`,
  // "Silica 30 300 g", where a batch weight follows
  String.raw`^(?<name>.*?\S)${GAP}+?${AMOUNT} \(?[\d.,]+ ?(?:%|k?g)?\)?$`,
  // "Silica 30 (sieve well)", where a remark follows
  String.raw`^(?<name>.*?\S)${GAP}+?${AMOUNT}(?: ?\(.*\)|[ ,;–-]+(?!mesh)\p{L}\D*)$`,
].map(source => new RegExp(source, 'iu'))

const trimmed = text => text.replace(/^[\s,;:=|*•·+–—-]+|[\s,;:=|*?!.…_–—-]+$/g, '')

function readingsOf(text) {
  return LAYOUTS.map((pattern, order) => ({ ...pattern.exec(text)?.groups, order }))
    .filter(({ name }) => name)
    .map(reading => ({ ...reading, name: trimmed(reading.name), material: findMaterial(trimmed(reading.name)) }))
    .filter(({ name, material, order }) => material || (order < 2 && /\p{L}/u.test(name)))
}

const isKnown = text => readingsOf(text).some(reading => reading.material)

/** Drops what leads into an entry: a list number, "Add", or a sentence that ends in a colon. */
function withoutLead(text) {
  const shorter = [
    text.replace(/^\d{1,2}[.)]\s+/, ''),
    text.replace(/^(add|plus|and|also)\b/i, ''),
    text.replace(/^.*?[:?]\s*(?=.*\p{L})/u, ''),
  ]
  return (
    shorter.map(trimmed).find(candidate => candidate !== text && isKnown(candidate)) ??
    text.replace(/^\d{1,2}[.)]\s+(?=.*\d)/, '')
  )
}

/** One line can hold a whole recipe: "Custer 40, silica 30" or "40 Custer, 30 silica". */
function entriesOn(line) {
  if (isKnown(withoutLead(line))) return [withoutLead(line)]
  const splits = [
    /(?<=[\d%]|\d ?g)\s*(?:[,;/+]|\.\s|\sand\s)\s*(?=\p{L})/u,
    /\s*(?:[,;]\s|[,;](?<=\p{L}.)(?=\d)|\sand\s|\.\s|:\s)/u,
    /(?<=[\d%]) (?!mesh)(?=\p{L}{3})/iu,
  ]
    .map(separator => line.split(separator).map(trimmed).filter(Boolean).map(withoutLead))
    .map(parts => ({ parts, known: parts.filter(isKnown).length }))
    .sort((a, b) => b.known - a.known)
  return splits[0].known > 1 || (splits[0].known && /[,;:]/.test(line)) ? splits[0].parts : [withoutLead(line)]
}

/** Also drops a title that a blank line sets apart, and rejoins an amount that was pasted onto a line of its own. */
function cleanLines(text) {
  return text
    .normalize('NFKC')
    .replace(/[\ufeff\u200b"“”]/g, '')
    .replace(/[、]/g, ', ')
    .replace(/[−‐‑]/g, '-')
    .replace(/[^\S\r\n]+/g, ' ')
    .replace(/([^\p{L}\p{N}\r\n]){4,}/gu, ' ')
    .replace(/\r\n?/g, '\n')
    .replace(/^\s*([^\n]*)\n ?\n(?=\s*[^\n]+\n[^\n]*\S)/, (whole, title) =>
      entriesOn(trimmed(title)).some(isKnown) ? whole : 'title\n',
    )
    .replace(/(?<=\S) ?\n+ ?(?=[\d.,]+ ?(?:%|g)? ?$)/gm, ' ')
    .split('\n')
    .map(trimmed)
    .filter(Boolean)
}

/** A batch in grams may write 1,200; a recipe in percent may write 0.125. */
function withAmounts(entries) {
  const valueIn = (kind, { amount, unit }) =>
    /kg/i.test(unit) ? readNumber(amount, 'percent') * 1000 : readNumber(amount, kind)
  const isBatch = entries.some(entry => /^g/i.test(entry.unit) || !(valueIn('percent', entry) <= 100))
  return entries.map(entry => ({ ...entry, amount: valueIn(isBatch ? 'grams' : 'percent', entry) }))
}

/** "Leach 4321" on the first line is a title, and "Frit 3289" alone is a name: their numbers dwarf the recipe. */
const dwarfs = (entry, entries) =>
  !entry.unit && entry.amount > 100 && entry.amount > 2 * (sum(entries.map(other => other.amount)) - entry.amount)

/**
 * Reads a recipe as potters type or paste it. Returns `lines` of `{ name, amount, material? }`, under `unmeasured`
 * the materials that came without an amount, and under `unread` any other line with a number in it.
 */
export function readRecipe(text, language = 'en') {
  const texts = cleanLines(text).flatMap(entriesOn)
  const known = texts.flatMap(readingsOf).filter(reading => reading.material)
  const usualOrder = known.filter(reading => reading.order === 1).length > known.length / 2 ? 1 : 0

  const entries = []
  const bare = []
  const unread = []
  for (const [position, entry] of texts.entries()) {
    const readings = readingsOf(entry)
    const material = findMaterial(entry) ?? findMaterial(entry.replace(/[,;:=]\D*$/, ''))
    const measured = readings.find(reading => reading.material && !(material && reading.material.name === 'Stain'))
    if (measured) entries.push({ ...measured, position, text: entry, isAlsoName: Boolean(material) })
    else if (material) bare.push({ position, text: entry, reading: readings.find(reading => reading.material) })
    else if (/\d/.test(withoutCones(entry)) && !spotter(entry, language)('notAMaterial')) {
      const reading = readings.find(({ order }) => order === usualOrder) ?? (position > 0 ? readings[0] : null)
      if (reading) entries.push({ ...reading, position, text: entry })
      else if (position > 0) unread.push(entry)
    }
  }
  for (const { reading, ...stain } of bare) if (reading) entries.push({ ...reading, ...stain, isAlsoName: true })

  const measured = withAmounts(entries.sort((a, b) => a.position - b.position))
  const misread = measured.filter(
    entry => Number.isNaN(entry.amount) || ((!entry.material || entry.isAlsoName) && dwarfs(entry, measured)),
  )
  const lines = measured.filter(entry => !misread.includes(entry) && entry.amount > 0)
  const isWhole = sum(lines.map(line => line.amount)) >= 95
  const unmeasured = [...bare.filter(entry => !entry.reading), ...misread].filter(
    entry => entry.position > 0 || (!isWhole && findMaterial(entry.text)),
  )
  return {
    lines: lines.map(({ name, amount, material }) => ({ name, amount, material })),
    unmeasured: unmeasured.map(entry => entry.text),
    unread,
  }
}
