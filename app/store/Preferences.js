import { observableRef, runInAction } from 'mobx'

import { autoObservable } from './autoObservable.js'

const KEY = 'settings'

/** The spec's Settings. Only what the potter has chosen is stored; the rest follows the device. */
export class Preferences {
  chosen = {}
  #storage
  #newId
  #deviceDefaults

  constructor({ storage, newId, deviceDefaults }) {
    this.#storage = storage
    this.#newId = newId
    this.#deviceDefaults = deviceDefaults
    autoObservable(this, { chosen: observableRef })
  }

  get theme() {
    return this.chosen.theme ?? 'system'
  }

  get language() {
    return this.chosen.language ?? this.#deviceDefaults.language
  }

  get lengthUnit() {
    return this.chosen.lengthUnit ?? this.#deviceDefaults.lengthUnit
  }

  get tempUnit() {
    return this.chosen.tempUnit ?? this.#deviceDefaults.tempUnit
  }

  get installId() {
    return this.chosen.installId
  }

  async load() {
    const saved = JSON.parse(await this.#storage.getItem(KEY))
    if (saved) runInAction(() => (this.chosen = saved))
    else await this.startAfresh()
  }

  choose(changes) {
    return this.#save({ ...this.chosen, ...changes })
  }

  startAfresh() {
    return this.#save({ installId: this.#newId() })
  }

  async #save(chosen) {
    await this.#storage.setItem(KEY, JSON.stringify(chosen))
    runInAction(() => (this.chosen = chosen))
  }
}
