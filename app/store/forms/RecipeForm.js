import { computed } from 'mobx'

import { readNumber } from '../../../pottery/numbers.js'
import { boughtGlazeLines, recipeTotal } from '../../../pottery/recipes.js'
import { EditorForm, keyed } from './EditorForm.js'

const blankLine = () => keyed({ material: '', percent: '' })

export class RecipeForm extends EditorForm {
  /** `writeNumber` spells a stored percentage as the potter would type it. */
  constructor({ recipe = {}, writeNumber = String }) {
    super({
      name: recipe.name ?? '',
      cone: recipe.cone ?? '6',
      finish: recipe.finish ?? 'glossy',
      notes: recipe.notes ?? '',
      lines: recipe.lines?.map(line => keyed({ ...line, percent: writeNumber(line.percent) })) ?? [blankLine()],
    })
  }

  /** A line left wholly blank is passed over. */
  get filledLines() {
    return this.fields.lines.filter(line => line.material.trim() || line.percent.trim())
  }

  /** Computed, so that the editor redraws when it flips and not on every key. */
  get isBlank() {
    return computed(() => !this.filledLines.length).get()
  }

  get values() {
    const lines = this.filledLines.map(line => ({
      material: line.material,
      percent: readNumber(line.percent, 'percent'),
    }))
    return { ...this.fields, lines }
  }

  get boughtValues() {
    return { ...this.fields, lines: boughtGlazeLines(this.fields.name) }
  }

  get total() {
    return recipeTotal(this.values.lines.map(line => line.percent))
  }

  addLine() {
    this.change({ lines: [...this.fields.lines, blankLine()] })
  }
}
