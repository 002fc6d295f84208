import { solve } from 'yalps'

import { round, sum } from '../../pottery/numbers.js'
import { analyse, molesOf } from './chemistry.js'
import { breaches } from './limits.js'
import { findMaterial, localName } from './materials.js'

const PANTRY = [
  'Silica',
  'Kaolin',
  'Whiting',
  'Wollastonite',
  'Talc',
  'Potash Feldspar',
  'Nepheline Syenite',
  'Ferro Frit 3134',
  'Ferro Frit 3110',
].map(findMaterial)

/** Aiming this share of each range inside its ends leaves room for rounding. */
const MARGIN = 0.04
const NEW_MATERIAL_COST = 1.6
/** Past this share of the base replaced, it is another glaze. */
const MOST_REPLACED = 0.7

const NOTHING = molesOf({})

const isBase = line => !line.material?.isAddition
const isAdjustable = line => line.material && isBase(line)
const isHazardous = ({ oxides }) => Boolean(oxides.PbO || oxides.BaO)

const baseOf = lines => sum(lines.filter(isBase).map(line => line.amount))

/** A recipe that is already in percent keeps its figures; any other is scaled to a base of 100. */
export function inPercent(lines) {
  const totals = [baseOf(lines), sum(lines.map(line => line.amount))]
  const scale = totals.some(total => Math.abs(total - 100) <= 2) ? 1 : 100 / (totals[0] || totals[1])
  return lines.map(line => ({ ...line, amount: line.amount * scale }))
}

/** Each limit as a function of moles that must not be negative. Limits are ratios, so all of these are linear. */
function conditionsOf(limits, wantsMelters) {
  const within = (top, bottom, [low, high]) => {
    const margin = (high - low) * MARGIN
    return [
      moles => moles[top] - (low && low + margin) * moles[bottom],
      moles => (high - margin) * moles[bottom] - moles[top],
    ]
  }
  return [
    ...Object.entries(limits.oxides).flatMap(([oxide, range]) => within(oxide, 'flux', range)),
    ...within('SiO2', 'Al2O3', limits.ratio),
    ...(wantsMelters ? [moles => moles.melters - limits.melters * moles.flux] : []),
  ]
}

/** The least weight added and taken away that meets the conditions, with the batch weight unchanged. */
function smallestChange(lines, conditions) {
  const effects = lines.map(({ material }) => {
    const moles = material?.moles ?? NOTHING
    return conditions.map(condition => condition(moles))
  })
  const constraints = { weight: { equal: 0 } }
  conditions.forEach((_, row) => {
    constraints[row] = { min: -sum(lines.map((line, index) => line.amount * effects[index][row])) }
  })

  const variables = {}
  lines.forEach((line, index) => {
    if (!isAdjustable(line)) return
    const step = sign => ({ ...effects[index].map(effect => sign * effect), weight: sign })
    if (!isHazardous(line.material)) variables[`+${index}`] = { ...step(1), cost: line.amount ? 1 : NEW_MATERIAL_COST }
    if (line.amount) {
      constraints[`have${index}`] = { max: line.amount }
      variables[`-${index}`] = { ...step(-1), cost: 1, [`have${index}`]: 1 }
    }
  })

  const solution = solve({ direction: 'minimize', objective: 'cost', constraints, variables })
  if (solution.status !== 'optimal') return null
  const moved = new Map(solution.variables)
  return lines.map((line, index) => {
    const change = (moved.get(`+${index}`) ?? 0) - (moved.get(`-${index}`) ?? 0)
    return { ...line, before: line.amount, amount: round(line.amount + change, Math.abs(change) > 1e-6 ? 1 : 2) }
  })
}

/** `lines` moved inside `limits`, each with its amount `before`, or null when that is out of reach. */
export function adjustRecipe(lines, limits, language) {
  const extras = PANTRY.filter(material => !lines.some(line => line.material === material))
  const start = [...lines, ...extras.map(material => ({ name: localName(material, language), material, amount: 0 }))]

  for (const wantsMelters of limits.melters ? [true, false] : [false]) {
    const adjusted = smallestChange(start, conditionsOf(limits, wantsMelters))
    if (!adjusted) continue
    const replaced = sum(adjusted.map(line => Math.max(0, line.before - line.amount)))
    const analysis = analyse(adjusted)
    if (replaced <= MOST_REPLACED * baseOf(lines) && analysis && !breaches(analysis, limits).length) {
      return { lines: adjusted.filter(line => line.amount || line.before), analysis }
    }
  }
  return null
}
