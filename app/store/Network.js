import { autoObservable } from './autoObservable.js'

export class Network {
  online = true

  constructor() {
    autoObservable(this)
  }

  setOnline(online) {
    this.online = online
  }
}
