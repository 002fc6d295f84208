import { foldText } from '../../pottery/text.js'
import { LOCALES } from './catalogue.js'
import { molesOf } from './chemistry.js'
import { MATERIAL_ROWS } from './materialTable.js'
import { entriesOf } from './wordSpotter.js'

/** Roles that sit on top of the base glaze, and that an adjustment leaves alone. */
const ADDITIONS = ['colourant', 'opacifier', 'suspender', 'inert']

const tokensOf = name => foldText(name).match(/\p{L}+|\d+/gu) ?? []

/** Case, punctuation and word order do not matter: "frit,Ferro 3134" is "Ferro Frit 3134". */
function keysOf(name) {
  const tokens = tokensOf(name)
  return [tokens.join(''), tokens.sort().join(' ')]
}

const byKey = new Map()

function register(material, names) {
  for (const key of names.filter(Boolean).flatMap(keysOf)) if (!byKey.has(key)) byKey.set(key, material)
}

const byKeys = name =>
  keysOf(name)
    .map(key => byKey.get(key))
    .find(Boolean)

for (const [name, role, oxides, aliases] of MATERIAL_ROWS) {
  register({ name, role, oxides, moles: molesOf(oxides), isAddition: ADDITIONS.includes(role) }, [
    name,
    ...aliases.split(';'),
  ])
}
for (const locale of Object.values(LOCALES)) {
  for (const [name, aliases] of Object.entries(locale.materials)) register(byKeys(name), entriesOf(aliases))
}

/** The material that a name means, or undefined. A near miss is never taken for a match. */
export function findMaterial(name) {
  const exact = byKeys(name) ?? byKeys(name.replace(/\d+\s*mesh/i, ''))
  if (exact) return exact
  if (/\bstain\b/i.test(name)) return byKeys('Stain')
  // "Whiting (calcium carbonate)" says one thing twice.
  const [, outside, inside] = /^([^(]+)\(([^)]+)\)$/.exec(name) ?? []
  return outside && byKeys(outside) === byKeys(inside) ? byKeys(outside) : undefined
}

export function localName({ name }, language) {
  if (language === 'en') return name
  const [local] = entriesOf(LOCALES[language].materials[name] ?? name)
  return local[0].toUpperCase() + local.slice(1)
}
