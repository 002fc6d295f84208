import { makeAutoObservable, observableRef } from 'mobx'

/** The one toast: `{ message, change?, offer? }`, where `change` can be undone and `offer` is `{ label, run }`. */
export class Notices {
  current = null
  #count = 0

  constructor() {
    makeAutoObservable(this, { current: observableRef }, { autoBind: true })
  }

  show(notice) {
    this.current = { ...notice, id: ++this.#count }
  }

  dismiss() {
    this.current = null
  }
}
