import { FINISHES } from '../../pottery/recipes.js'
import { clip } from '../../pottery/text.js'
import { adjustRecipe, inPercent } from './adjust.js'
import { lines as block, paragraphs } from './catalogue.js'
import { analyse, FLUXES, OTHER_OXIDES } from './chemistry.js'
import { targetConeIn } from './coneText.js'
import { hazardNotes } from './hazards.js'
import { breaches, limitsFor } from './limits.js'
import { readRecipe } from './recipeText.js'

const FINISH_WORDS = {
  matte: /\bmatte?\b/gi,
  satin: /\bsatin\b/gi,
  glossy: /\b(glossy?|shiny)\b/gi,
  crackle: /\bcrackle\b/gi,
}

/** In "my matte glaze, made glossy", the last finish named is the one wanted. */
function finishIn(prompt) {
  const lastMention = finish => [...prompt.matchAll(FINISH_WORDS[finish])].at(-1)?.index ?? -1
  return FINISHES.filter(finish => lastMention(finish) >= 0).sort((a, b) => lastMention(b) - lastMention(a))[0]
}

const namesOf = (lines, { list }) => list(lines.map(line => clip(line.name, 60)))

const figures = ({ ratio, expansion }, { say, fixed }) => ({
  ratio: Number.isFinite(ratio) ? fixed(ratio, 2) : say('glaze.noAlumina'),
  expansion: fixed(expansion, 2),
})

function describeChemistry(analysis, words) {
  const { say, fixed } = words
  const row = oxides =>
    oxides
      .filter(oxide => analysis.unity[oxide] >= 0.005)
      .map(oxide => `${oxide} ${fixed(analysis.unity[oxide], 2)}`)
      .join(' · ')
  return block(say('glaze.unity'), row(FLUXES), row(OTHER_OXIDES), say('glaze.figures', figures(analysis, words)))
}

function describeBreaches(found, target, { say, fixed, short }) {
  if (!found.length) return say('glaze.inside', target)
  return block(
    say('glaze.outside', target),
    found.map(({ name, value, low, high }) =>
      say(value < low ? 'glaze.tooLow' : 'glaze.tooHigh', {
        name,
        value: Number.isFinite(value) ? fixed(value, 2) : '∞',
        low: short(low),
        high: short(high),
      }),
    ),
  )
}

function describeAdjustment(adjusted, words) {
  const { say, short, list } = words
  const changed = adjusted.lines.filter(line => Math.abs(line.amount - line.before) >= 0.05)
  const changes = direction =>
    changed.filter(line => Math.sign(line.amount - line.before) === direction).map(line => line.name)
  return [
    block(
      say('glaze.adjusted'),
      adjusted.lines.filter(line => line.amount > 0).map(line => `${line.name} ${short(line.amount)}`),
    ),
    say('glaze.change', { more: list(changes(1)), less: list(changes(-1)), ...figures(adjusted.analysis, words) }),
  ]
}

function judge(lines, analysis, { cone, finish }, words) {
  const { say, fixed } = words
  const limits = limitsFor(cone, finish)
  if (!limits) return [say('glaze.noLimits', { cone })]

  const target = {
    cone,
    finish: say(`finish.${finish}`),
    set: say(`glaze.set.${limits.source}`, { from: limits.cones[0], to: limits.cones[1] }),
  }
  const found = breaches(analysis, limits)
  const adjusted = found.length ? adjustRecipe(lines, limits, words.language) : null
  const result = adjusted?.analysis ?? analysis
  const isStiff = limits.melters && result.unity.melters < limits.melters - 0.05
  return [
    block(
      describeBreaches(found, target, words),
      limits.isNearest && say('glaze.nearest', { cone }),
      finish === 'crackle' && say('glaze.crackle'),
    ),
    ...(adjusted ? describeAdjustment(adjusted, words) : [found.length > 0 && say('glaze.outOfReach')]),
    isStiff && say('glaze.littleBoron', { boron: fixed(result.unity.B2O3, 2) }),
  ]
}

export function adviseOnGlaze({ prompt, details }, words) {
  const { say, cannotAnswer, language, list } = words
  const recipe = readRecipe(details.recipe ?? prompt, language)
  if (recipe.unmeasured.length)
    throw cannotAnswer('noAmount', { names: list(recipe.unmeasured.map(name => clip(name, 60))) })
  if (!recipe.lines.length) throw cannotAnswer('noRecipe')

  const lines = inPercent(recipe.lines)
  const unknown = [...lines.filter(line => !line.material), ...recipe.unread.map(name => ({ name }))]
  const analysis = analyse(lines)
  if (!analysis)
    throw unknown.length
      ? cannotAnswer('unknownMaterials', { names: namesOf(unknown, words) })
      : cannotAnswer('notAGlaze')

  const cone = details.cone ?? targetConeIn(prompt)
  if (!cone) throw cannotAnswer('noCone')
  const finish = details.finish ?? finishIn(prompt)

  return paragraphs(
    unknown.length > 0 && say('glaze.unknown', { names: namesOf(unknown, words) }),
    describeChemistry(analysis, words),
    !finish && say('glaze.assumedGlossy'),
    judge(lines, analysis, { cone, finish: finish ?? 'glossy' }, words),
    block(hazardNotes(lines, words), say('hazard.untested')),
  )
}
