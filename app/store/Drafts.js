import debounce from 'lodash.debounce'
import { observable, runInAction } from 'mobx'

import { autoObservable } from './autoObservable.js'

const PREFIX = 'draft:'
const NOTHING = Object.freeze({})

/** Half-typed forms. They live outside SQLite, so they outlast a failed write as well as a killed app. */
export class Drafts {
  entries = observable.map({}, { deep: false })
  couldNotSave = false
  #storage
  #unsaved = new Set()
  #saveSoon = debounce(() => this.flush(), 150, { maxWait: 500 })

  constructor({ storage }) {
    this.#storage = storage
    autoObservable(this, { entries: false, get: false, has: false })
  }

  async load() {
    const keys = (await this.#storage.getAllKeys()).filter(key => key.startsWith(PREFIX))
    const saved = await this.#storage.multiGet(keys)
    runInAction(() => this.entries.replace(saved.map(([key, json]) => [key.slice(PREFIX.length), JSON.parse(json)])))
  }

  get(key) {
    return this.entries.get(key) ?? NOTHING
  }

  has(key) {
    return this.entries.has(key)
  }

  /** A field set to undefined leaves the draft, and a draft with no fields is no draft. */
  change(key, fields) {
    const kept = Object.entries({ ...this.get(key), ...fields }).filter(([, value]) => value !== undefined)
    if (!kept.length) return this.discard(key)
    this.entries.set(key, Object.fromEntries(kept))
    this.#unsaved.add(key)
    this.#saveSoon()
  }

  discard(key) {
    if (!this.entries.delete(key)) return
    this.#unsaved.add(key)
    this.flush()
  }

  discardAll(prefix = '') {
    for (const key of [...this.entries.keys()]) if (key.startsWith(prefix)) this.discard(key)
  }

  async flush() {
    this.#saveSoon.cancel()
    const keys = [...this.#unsaved]
    if (!keys.length) return
    this.#unsaved.clear()
    const writes = await Promise.allSettled(
      keys.map(key =>
        this.has(key)
          ? this.#storage.setItem(PREFIX + key, JSON.stringify(this.get(key)))
          : this.#storage.removeItem(PREFIX + key),
      ),
    )
    const failed = keys.filter((_, index) => writes[index].status === 'rejected')
    for (const key of failed) this.#unsaved.add(key)
    runInAction(() => (this.couldNotSave = failed.length > 0))
  }
}
