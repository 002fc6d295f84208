import { commonestDefects } from '../../pottery/outcomes.js'
import { validate } from '../../pottery/problems.js'
import { LIMITS, recipeSchema } from '../../pottery/schemas.js'
import { clip } from '../../pottery/text.js'
import * as recipes from '../db/recipes.js'
import { pieceCards } from '../db/shelf.js'

const scoreOf = results => ({
  total: results.length,
  good: results.filter(result => result.outcome === 'good').length,
  defects: commonestDefects(results),
})

export class RecipeStore {
  #log
  #handedOver = []

  constructor({ log }) {
    this.#log = log
  }

  matching(search) {
    return {
      ids: (sql, limit) => recipes.recipeIds(sql, search, limit),
      rows: recipes.recipeCards,
      summary: async sql => ({ hasAny: (await recipes.recipeIds(sql, '', 1)).length > 0 }),
    }
  }

  piecesWith(id) {
    return { ids: (sql, limit) => recipes.pieceIdsWithRecipe(sql, id, limit), rows: pieceCards }
  }

  find(id) {
    return this.#log.read(sql => recipes.findRecipe(sql, id))
  }

  /** Gives the next new recipe the pieces that it is being added for. */
  handOver(pieceIds) {
    this.#handedOver = pieceIds
  }

  async forEditing(id) {
    const pieceIds = this.#handedOver
    this.#handedOver = []
    const recipe = id ? await this.find(id) : undefined
    return recipe === null ? null : { recipe, pieceIds }
  }

  /** How the recipe has come out of glaze firings: in all, and in each firing. */
  async trackRecord(id) {
    const results = await this.#log.read(sql => recipes.resultsOfRecipe(sql, id))
    const byFiring = new Map(results.map(result => [result.firingId, []]))
    for (const result of results) byFiring.get(result.firingId).push(result)
    const firings = [...byFiring].map(([firingId, group]) => {
      const { date, kiln, cone } = group[0]
      return { id: firingId, date, kiln, cone, ...scoreOf(group) }
    })
    return { ...scoreOf(results), firings }
  }

  async save(id, fields) {
    const recipe = validate(recipeSchema, fields)
    return this.#log.write((sql, moment) => recipes.saveRecipe(sql, id, recipe, moment))
  }

  /** `nameCopy` words the copy's name, as in "Tenmoku (copy)". */
  async duplicate(id, nameCopy) {
    const original = await this.find(id)
    const name = nameCopy(clip(original.name, LIMITS.name - nameCopy('').length))
    return this.save(null, { ...original, name })
  }

  remove(id) {
    return this.#log.write(sql => recipes.deleteRecipe(sql, id))
  }
}
