import { compareShallow, computed } from 'mobx'

import { readNumber } from '../../../pottery/numbers.js'
import { defaultOutcome, planUnloading } from '../../../pottery/outcomes.js'
import { convertTemperature, readMeasure } from '../../../pottery/units.js'
import { autoObservable } from '../autoObservable.js'

export const resultsDraftKey = firingId => `results:${firingId}`

const asClock = minutes => (minutes ? `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}` : '')

/** The unloading screen: the firing as saved, with the draft laid over it. Every change goes into the draft. */
export class ResultsForm {
  #drafts
  #key
  #today

  constructor({ firing, drafts, today }) {
    this.firing = firing
    this.#drafts = drafts
    this.#key = resultsDraftKey(firing.id)
    this.#today = today
    autoObservable(this, { firing: false, planOf: false }, { autoBind: true })
  }

  get fields() {
    const { resultNotes, verdict, unloadedOn, coneTop, coneMiddle, coneBottom, nextTime } = this.firing
    const { marks, ...typed } = this.#drafts.get(this.#key)
    return {
      resultNotes,
      verdict,
      unloadedOn: unloadedOn ?? this.#today,
      coneTop,
      coneMiddle,
      coneBottom,
      nextTime,
      duration: asClock(this.firing.actualMinutes),
      peak: { amount: this.firing.peakTemp, unit: this.firing.tempUnit },
      ...typed,
    }
  }

  // These two are read on their own, so that typing a note does not plan the whole load again.
  get verdict() {
    return this.fields.verdict
  }

  get draftMarks() {
    return this.#drafts.get(this.#key).marks
  }

  /** A saved outcome that was only the default keeps following the verdict. */
  get marks() {
    return Object.fromEntries(
      this.firing.load.map(piece => {
        const { defects, note, outcome } = piece
        const chosen = outcome === defaultOutcome(this.firing.verdict, piece) && !piece.brokenByHand ? null : outcome
        return [piece.id, { outcome: chosen, defects, note, ...this.draftMarks?.[piece.id] }]
      }),
    )
  }

  get plans() {
    return planUnloading({ type: this.firing.type, verdict: this.verdict, load: this.firing.load, marks: this.marks })
  }

  get plansById() {
    return new Map(this.plans.map(plan => [plan.piece.id, plan]))
  }

  /** Read inside an observer, it redraws a piece's row only when that piece's plan changes. */
  planOf(pieceId) {
    return computed(() => this.plansById.get(pieceId), { equals: compareShallow }).get()
  }

  get values() {
    const { duration, peak, ...fields } = this.fields
    const hours = readNumber(duration, 'hours')
    return {
      ...fields,
      actualMinutes: hours === null ? null : Math.round(hours * 60),
      peakTemp: readMeasure(peak, this.firing.tempUnit, convertTemperature),
      marks: this.marks,
    }
  }

  change(fields) {
    this.#drafts.change(this.#key, fields)
  }

  /** `changeOf` gives what changes for a piece, from its mark so far. */
  mark(pieceIds, changeOf) {
    const marks = { ...this.draftMarks }
    const current = this.marks
    for (const id of pieceIds) marks[id] = { ...marks[id], ...changeOf(current[id]) }
    this.change({ marks })
  }

  discard() {
    this.#drafts.discard(this.#key)
  }
}
