import { playUndo, recordUndo } from '../db/undo.js'
import { autoObservable } from './autoObservable.js'

/**
 * The way in to the potter's records. `revision` moves after each commit, which is how screens know to read again.
 * Only the latest change can be undone, so an undo never runs over something newer.
 */
export class Log {
  revision = 0
  #db
  #clock
  #newId

  constructor({ db, clock, newId }) {
    this.#db = db
    this.#clock = clock
    this.#newId = newId
    autoObservable(this, { read: false, canUndo: false })
  }

  read(work) {
    return this.#db.read(work)
  }

  /** One transaction. `work` gets the SQL runner and the moment: `{ now, today, newId }`. */
  async write(work) {
    this.#clock.tick()
    const moment = { now: new Date(this.#clock.now()).toISOString(), today: this.#clock.today, newId: this.#newId }
    const result = await this.#db.write(sql => work(sql, moment))
    this.markChanged()
    return result
  }

  /** A write that can be taken back: returns `{ result, change }`, where `change` is for `undo`. */
  async writeUndoably(work) {
    const { result, script } = await this.write((sql, moment) => recordUndo(sql, () => work(sql, moment)))
    return { result, change: { script, revision: this.revision } }
  }

  canUndo(change) {
    return Boolean(change?.script) && change.revision === this.revision
  }

  async undo(change) {
    const undone = await this.write(async sql => {
      if (!this.canUndo(change)) return false
      await playUndo(sql, change.script)
      return true
    })
    if (undone) change.onUndone?.()
    return undone
  }

  markChanged() {
    this.revision += 1
  }
}
