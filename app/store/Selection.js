import { observableRef } from 'mobx'

import { autoObservable } from './autoObservable.js'

/** Ticked pieces. The set is replaced whole, so that ticking thousands at once is one change. */
export class Selection {
  active = false
  chosen

  constructor(ids = []) {
    this.chosen = new Set(ids)
    autoObservable(this, { chosen: observableRef, has: false }, { autoBind: true })
  }

  get ids() {
    return [...this.chosen]
  }

  get size() {
    return this.chosen.size
  }

  has(id) {
    return this.chosen.has(id)
  }

  start() {
    this.active = true
  }

  toggle(id) {
    const chosen = new Set(this.chosen)
    if (!chosen.delete(id)) chosen.add(id)
    this.chosen = chosen
  }

  add(ids) {
    this.chosen = new Set([...this.chosen, ...ids])
  }

  clear() {
    this.chosen = new Set()
  }

  stop() {
    this.active = false
    this.clear()
  }
}
