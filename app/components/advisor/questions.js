import { ADVISOR_DEFECTS, MAX_PROMPT } from '../../../pottery/advisor.js'
import { InvalidInput } from '../../../pottery/problems.js'
import { recipeAsText } from '../../../pottery/recipes.js'
import { clip } from '../../../pottery/text.js'

function required(draft, field) {
  const text = draft[field].trim()
  if (!text) throw new InvalidInput({ [field]: { code: 'required' } })
  if (text.length > MAX_PROMPT) throw new InvalidInput({ [field]: { code: 'tooLong', limit: MAX_PROMPT } })
  return text
}

const QUESTIONS = {
  glaze(draft) {
    const recipe = required(draft, 'recipe')
    return { prompt: recipe, details: { recipe, cone: draft.cone, finish: draft.finish } }
  },
  firing(draft, { tempUnit }) {
    const clayBody = required(draft, 'clayBody')
    return { prompt: clayBody, details: { clayBody, cone: draft.cone, tempUnit } }
  },
  defect(draft, { t }) {
    // A named defect is a whole question by itself.
    const isBare = draft.defect !== 'other' && !draft.description.trim()
    return {
      prompt: isBare ? t(`defect.${draft.defect}`) : required(draft, 'description'),
      details: { defect: draft.defect, ...(draft.recipe && { recipe: draft.recipe }) },
    }
  },
}

/** What is sent for a mode's draft. */
export const questionFrom = (mode, draft, words) => ({ mode, ...QUESTIONS[mode](draft, words) })

export const draftOfRecipe = ({ lines, cone, finish }) => ({ recipe: recipeAsText(lines), cone, finish })

/** The question about a firing's defect. The notes come last, so that they are what gives way to the limit. */
export function draftOfDefect({ defect, clays, glazes, recipe, notes }, firing, { t, cone, list }) {
  const named = (key, names) => names.length > 0 && t(key, { names: clip(list(names), 200) })
  const lines = [
    defect && t(`defect.${defect}`),
    named('advisor.clays', clays),
    named('advisor.glazes', glazes),
    cone(firing.cone),
    ...notes,
  ]
  const recipeText = recipe?.lines.length > 1 ? recipeAsText(recipe.lines) : ''
  const fits = recipeText && recipeText.length <= MAX_PROMPT
  return {
    defect: ADVISOR_DEFECTS.includes(defect) ? defect : 'other',
    description: clip(lines.filter(Boolean).join('\n'), MAX_PROMPT),
    recipe: fits ? recipeText : '',
    recipeName: fits ? recipe.name : '',
  }
}
