import { conesApart, coneTemperature } from '../../pottery/cones.js'

const OXIDES = ['KNaO', 'CaO', 'MgO', 'ZnO', 'B2O3', 'Al2O3', 'SiO2']

// Lowest and highest moles of each oxide above, in a unity formula. docs/advisor.md names the sources.
// prettier-ignore
const LOW_FIRE = [[0, 0.5], [0.1, 0.6], [0, 0.3], [0, 0.2], [0.3, 1.1], [0.1, 0.4], [1.5, 3]]
// prettier-ignore
const SETS = [
  { source: 'uk', cones: ['04', '02'], glossy: LOW_FIRE, satin: LOW_FIRE, matte: LOW_FIRE },
  {
    source: 'cushing', cones: ['5', '6'], melters: 0.15,
    glossy: [[0.05, 0.6], [0.05, 0.6], [0, 0.1], [0, 0.15], [0, 1], [0.1, 0.3], [1.5, 4]],
    satin: [[0.05, 0.35], [0.05, 0.7], [0, 0.35], [0, 0.3], [0, 0.5], [0.2, 0.4], [2, 3.5]],
    matte: [[0.05, 0.3], [0.05, 0.8], [0, 0.45], [0, 0.4], [0, 0.5], [0.2, 0.5], [2, 3]],
  },
  {
    source: 'cushing', cones: ['9', '10'],
    glossy: [[0.05, 0.5], [0.05, 0.8], [0, 0.15], [0, 0.15], [0, 0.5], [0.2, 0.5], [2, 6]],
    satin: [[0.05, 0.4], [0.05, 0.8], [0, 0.5], [0, 0.4], [0, 0.4], [0.25, 0.6], [2, 5]],
    matte: [[0.05, 0.3], [0.05, 0.9], [0, 0.6], [0, 0.5], [0, 0.2], [0.25, 0.8], [2, 5]],
  },
]

const RATIOS = { glossy: [8, 12], satin: [5, 8], matte: [3, 5] }

function distance(cone, { cones }) {
  const [low, high] = cones.map(end => coneTemperature(end))
  return Math.max(0, low - coneTemperature(cone), coneTemperature(cone) - high)
}

/** The limits to judge a glaze by, or null for a cone that no published set comes near. */
export function limitsFor(cone, finish) {
  if (conesApart('06', cone) < 0 || conesApart('11', cone) > 0) return null
  const set = SETS.toSorted((a, b) => distance(cone, a) - distance(cone, b))[0]
  const surface = finish === 'crackle' ? 'glossy' : finish
  const oxides = Object.fromEntries(OXIDES.map((oxide, index) => [oxide, set[surface][index]]))
  // Crackle is gloss with high expansion. No source gives a figure, so it is the top third of the KNaO range.
  if (finish === 'crackle')
    oxides.KNaO = [Math.round((oxides.KNaO[0] + 2 * oxides.KNaO[1]) / 0.03) / 100, oxides.KNaO[1]]
  return {
    source: set.source,
    cones: set.cones,
    isNearest: distance(cone, set) > 0,
    oxides,
    ratio: RATIOS[surface],
    melters: set.melters,
  }
}

/** What lies outside the limits, judged on the two decimals that an answer shows. */
export function breaches({ unity, ratio }, limits) {
  return [...OXIDES.map(oxide => [oxide, unity[oxide], limits.oxides[oxide]]), ['SiO2:Al2O3', ratio, limits.ratio]]
    .map(([name, value, [low, high]]) => ({ name, value, low, high }))
    .filter(({ value, low, high }) => value < low - 0.005 || value >= high + 0.005)
}
