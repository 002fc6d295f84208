import { readNumber } from '../../../pottery/numbers.js'
import { DIMENSIONS } from '../../../pottery/pieces.js'
import { convertLength, readMeasure } from '../../../pottery/units.js'
import { EditorForm } from './EditorForm.js'

const perDimension = valueOf => Object.fromEntries(DIMENSIONS.map(dimension => [dimension, valueOf(dimension)]))

export class PieceForm extends EditorForm {
  constructor({ piece = {}, lastFormId }) {
    super({
      name: piece.name ?? '',
      count: '1',
      formId: piece.formId ?? lastFormId,
      clayBody: piece.clayBody ?? '',
      stage: piece.stage ?? 'greenware',
      notes: piece.notes ?? '',
      ...perDimension(dimension => ({ amount: piece[dimension] ?? null, unit: 'mm' })),
    })
  }

  get values() {
    return {
      ...this.fields,
      count: readNumber(this.fields.count, 'count') ?? 1,
      ...perDimension(dimension => readMeasure(this.fields[dimension], 'mm', convertLength)),
    }
  }
}
