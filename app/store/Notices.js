import { makeAutoObservable, observableRef } from 'mobx'

/** The one toast: `{ message, change?, offer? }`, where `change` can be undone and `offer` is `{ kind, label, pieceIds }`. */
export class Notices {
  current = null
  #count = 0
  #offers = {}

  constructor() {
    makeAutoObservable(this, { current: observableRef }, { autoBind: true })
  }

  show(notice) {
    this.current = { ...notice, id: ++this.#count }
  }

  /** `offers` maps each kind of offer to the function that carries it out. */
  handleOffers(offers) {
    this.#offers = offers
  }

  acceptOffer() {
    const { kind, pieceIds } = this.current.offer
    this.dismiss()
    this.#offers[kind](pieceIds)
  }

  dismiss() {
    this.current = null
  }
}
