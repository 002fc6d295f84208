import { makeAutoObservable } from 'mobx'

export class Network {
  online = true

  constructor() {
    makeAutoObservable(this)
  }

  setOnline(online) {
    this.online = online
  }
}
