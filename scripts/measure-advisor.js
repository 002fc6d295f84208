// Usage: node scripts/measure-advisor.js RECIPES.json
// The file is an array of { name, lines: [[material, amount], ...] }. Each answer's adjusted recipe is read back from
// its text and recomputed, so this measures what a potter would mix.
import { readFileSync } from 'node:fs'

import { advise } from '../server/advisor/advise.js'
import { analyse } from '../server/advisor/chemistry.js'
import { breaches, limitsFor } from '../server/advisor/limits.js'
import { readRecipe } from '../server/advisor/recipeText.js'

const TARGETS = [
  ['6', 'glossy'],
  ['6', 'matte'],
  ['10', 'glossy'],
]

if (!process.argv[2]) {
  console.error('Give the path of a JSON file of recipes.')
  process.exit(1)
}

const recipes = JSON.parse(readFileSync(process.argv[2], 'utf8')).map(({ name, lines }) => ({
  name,
  recipe: lines.map(line => line.join(' ')).join('\n'),
  count: lines.length,
}))
const known = recipes.filter(
  ({ recipe, count }) => readRecipe(recipe).lines.filter(line => line.material).length === count,
)

let inside = 0
for (const { name, recipe } of known) {
  for (const [cone, finish] of TARGETS) {
    const answer = advise({ mode: 'glaze', prompt: name, details: { recipe, cone, finish } })
    const mixed = /Adjusted recipe:\n(.*?)\n\n/s.exec(answer)?.[1] ?? recipe
    if (breaches(analyse(readRecipe(mixed).lines), limitsFor(cone, finish)).length)
      console.log(`Outside: ${name}, cone ${cone} ${finish}`)
    else inside += 1
  }
}

const total = known.length * TARGETS.length
console.log(`${known.length} of ${recipes.length} recipes have only known materials.`)
console.log(`${inside} of ${total} answers (${((100 * inside) / total).toFixed(1)}%) land inside the limits.`)
