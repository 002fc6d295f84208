import { sum } from '../../pottery/numbers.js'
import { inPercent } from './adjust.js'
import { lines as block, paragraphs } from './catalogue.js'
import { analyse } from './chemistry.js'
import { CAUSES } from './defectCauses.js'
import { hazardNotes } from './hazards.js'
import { readRecipe } from './recipeText.js'
import { spotter } from './wordSpotter.js'

const CLUE_WEIGHT = 4
const CAUSES_SHOWN = 3

const share = (lines, matches) =>
  sum(lines.filter(({ material }) => material && matches(material)).map(line => line.amount))
const shareOf = (lines, ...names) => share(lines, material => names.includes(material.name))
const over = (value, threshold) => value > threshold && value

/** Facts about a recipe that count as clues. Each gives the figure that makes it one, or false. */
const FACTS = {
  muchClay: lines =>
    over(
      share(lines, ({ role, name }) => role === 'clay' && !/calcined|molochite/i.test(name)),
      20,
    ),
  shrinkingMaterials: lines =>
    over(shareOf(lines, 'Bentonite', 'Gerstley Borate', 'Magnesium Carbonate', 'Zinc Oxide'), 10),
  muchOpacifier: lines => over(shareOf(lines, 'Zircon', 'Zirconium Oxide', 'Tin Oxide'), 8),
  muchZincOrRutile: lines => over(shareOf(lines, 'Zinc Oxide', 'Rutile'), 4),
  highAlkali: (_, unity) => over(unity.KNaO, 0.3),
  lithium: (_, unity) => over(unity.Li2O, 0.1),
  lowAlumina: (_, unity) => unity.Al2O3 < 0.25 && unity.Al2O3,
}

/** The defect that the description names most often. A plain "crack" gives way to what kind of crack it is. */
function recognise(mentions) {
  const score = defect => mentions(defect) * (['cracking', 'underfired', 'overfired'].includes(defect) ? 1 : 3)
  const [best] = Object.keys(CAUSES).sort((a, b) => score(b) - score(a))
  if (best === 'cracking' && mentions('sharp')) return 'dunting'
  return score(best) ? best : null
}

function rank(defect, mentions, facts) {
  return CAUSES[defect]
    .map(([cause, weight, ...clues]) => {
      const found = clues.filter(clue => (clue in FACTS ? clue in facts : mentions(clue)))
      return { cause, found, score: weight + CLUE_WEIGHT * found.length }
    })
    .sort((a, b) => b.score - a.score)
    .filter(({ found }, index) => index < CAUSES_SHOWN || found.length)
}

export function adviseOnDefect({ prompt, details }, words) {
  const { say, cannotAnswer, language, list, short, fixed } = words
  const mentions = spotter(prompt, language)
  // The app leads a question with the defect's name, which the notes after it must not outvote.
  const defect =
    details.defect && details.defect !== 'other'
      ? details.defect
      : (recognise(spotter(/^[^\n.。:]{1,24}(?=[\n.。:])/.exec(prompt)?.[0] ?? '', language)) ?? recognise(mentions))
  if (!defect) throw cannotAnswer('noDefect')

  const typed = readRecipe(details.recipe || prompt, language).lines
  const lines = typed.some(line => line.material) ? inPercent(typed) : []
  const analysis = analyse(lines)
  const measured = analysis
    ? Object.entries(FACTS).map(([clue, measure]) => [clue, measure(lines, analysis.unity)])
    : []
  const facts = Object.fromEntries(measured.filter(([, figure]) => figure !== false))
  const unknown = details.recipe ? typed.filter(line => !line.material) : []

  const causes = rank(defect, mentions, facts).map(({ cause, found }, index) =>
    block(
      `${index + 1}. ${say(`cause.${cause}.what`)}`,
      found.length > 0 &&
        say('defect.clues', {
          clues: list(found.map(clue => say(`clue.${clue}`, { value: short(facts[clue] ?? 0) }))),
        }),
      say('defect.fix', { fix: say(`cause.${cause}.fix`) }),
      say('defect.test', { test: say(`cause.${cause}.test`) }),
    ),
  )
  return paragraphs(
    say('defect.heading', { defect: say(`defect.name.${defect}`) }),
    defect === 'shivering' && say('defect.sharpFlakes'),
    causes,
    analysis &&
      (defect === 'crazing' || defect === 'shivering') &&
      say('defect.expansion', { expansion: fixed(analysis.expansion, 2) }),
    unknown.length > 0 && say('defect.unknown', { names: list(unknown.map(line => line.name)) }),
    block(hazardNotes(lines, words)),
  )
}
