import { runInAction } from 'mobx'

import { readNumber } from '../../../pottery/numbers.js'
import { traceSchedule, usualSegment } from '../../../pottery/schedules.js'
import { convertRate, convertTemperature, readMeasure } from '../../../pottery/units.js'
import { Selection } from '../Selection.js'
import { EditorForm, keyed } from './EditorForm.js'

const segmentFields = ({ kind, ratePerHour, targetTemp, holdMin }, unit) => ({
  kind,
  ratePerHour: { amount: ratePerHour, unit },
  targetTemp: { amount: targetTemp, unit },
  holdMin: String(holdMin ?? ''),
})

function startingPoint({ stored, again, kilns, cones, type, pieceIds, today, tempUnit }) {
  if (!stored) {
    const firing = {
      date: today,
      kiln: kilns[0] ?? '',
      type,
      cone: cones[type],
      tempUnit,
      resultNotes: '',
      segments: [],
    }
    return { firing, pieceIds }
  }
  const load = stored.load.filter(piece => !again || (piece.outcome === 'refire' && !piece.brokenOn))
  return { firing: again ? { ...stored, date: today, resultNotes: '' } : stored, pieceIds: load.map(piece => piece.id) }
}

export class FiringForm extends EditorForm {
  #cones
  #coneIsChosen
  #withResults

  constructor(start) {
    const { firing, pieceIds } = startingPoint(start)
    const { date, kiln, type, cone, tempUnit, resultNotes } = firing
    const segments = firing.segments.map(segment => keyed({ ...segmentFields(segment, tempUnit), isUsual: false }))
    super({ date, kiln, type, cone, tempUnit, resultNotes, segments })

    this.openedIds = pieceIds
    this.load = new Selection(pieceIds)
    this.#cones = start.cones
    this.#coneIsChosen = Boolean(start.stored)
    this.#withResults = start.stored && !start.again ? start.stored.load.filter(piece => piece.outcome) : []
  }

  get hasOtherChanges() {
    return this.load.size !== this.openedIds.length || this.openedIds.some(id => !this.load.has(id))
  }

  /** Pieces whose results would go with them if the firing were saved now. */
  get removedWithResults() {
    return this.#withResults.filter(piece => !this.load.has(piece.id))
  }

  get segments() {
    const unit = this.fields.tempUnit
    return this.fields.segments.map(({ kind, ratePerHour, targetTemp, holdMin }) =>
      kind === 'hold'
        ? { kind, ratePerHour: null, targetTemp: null, holdMin: readNumber(holdMin, 'minutes') }
        : {
            kind,
            ratePerHour: readMeasure(ratePerHour, unit, convertRate),
            targetTemp: readMeasure(targetTemp, unit, convertTemperature),
            holdMin: null,
          },
    )
  }

  get trace() {
    return traceSchedule(this.segments, this.fields.tempUnit)
  }

  get values() {
    return { ...this.fields, segments: this.segments, pieceIds: this.load.ids }
  }

  #usual(kind) {
    const { cone, tempUnit } = this.fields
    return segmentFields(usualSegment(kind, cone, tempUnit), tempUnit)
  }

  /** Segments that nobody has typed in keep following the cone. */
  #changeAndFollow(fields) {
    runInAction(() => {
      this.change(fields)
      for (const row of this.fields.segments) if (row.isUsual) this.changeRow(row, this.#usual(row.kind))
    })
  }

  setType(type) {
    this.#changeAndFollow(this.#coneIsChosen ? { type } : { type, cone: this.#cones[type] })
  }

  setCone(cone) {
    this.#coneIsChosen = true
    this.#changeAndFollow({ cone })
  }

  addSegment() {
    this.change({ segments: [...this.fields.segments, keyed({ ...this.#usual('ramp'), isUsual: true })] })
  }

  setKind(row, kind) {
    this.changeRow(row, row.isUsual ? this.#usual(kind) : { kind })
  }

  typeInSegment(row, fields) {
    this.changeRow(row, { ...fields, isUsual: false })
  }
}
