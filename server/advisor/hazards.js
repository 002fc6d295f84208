import { spotter } from './wordSpotter.js'

const BY_OXIDE = {
  PbO: 'lead',
  BaO: 'barium',
  MnO: 'manganese',
  Cr2O3: 'chrome',
  NiO: 'nickel',
  V2O5: 'vanadium',
  CuO: 'copper',
  CoO: 'cobalt',
}
const BY_NAME = ['lead', 'barium', 'cadmium']

/** Trace amounts in a natural material are not worth a warning. */
const NOTABLE_PERCENT = 2

/** Warnings for what a recipe holds. An unknown material is flagged when its name gives it away. */
export function hazardNotes(lines, { say, list, language }) {
  const found = new Set()
  for (const { name, material } of lines) {
    for (const [oxide, hazard] of Object.entries(BY_OXIDE))
      if (material?.oxides[oxide] >= NOTABLE_PERCENT) found.add(hazard)
    const mentions = spotter(name, language)
    for (const hazard of BY_NAME) if (mentions(hazard)) found.add(hazard)
  }
  const metals = [...found].filter(hazard => !BY_NAME.includes(hazard)).map(hazard => say(`hazard.metal.${hazard}`))
  return [
    ...BY_NAME.filter(hazard => found.has(hazard)).map(hazard => say(`hazard.${hazard}`)),
    ...(metals.length ? [say('hazard.metals', { metals: list(metals) })] : []),
  ]
}
