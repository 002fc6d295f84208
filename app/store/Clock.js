import { localDate } from '../../pottery/calendar.js'
import { autoObservable } from './autoObservable.js'

/** The device's time. `tickedAt` moves when the studio wakes, so what depends on the date redraws. */
export class Clock {
  tickedAt

  constructor({ now = Date.now, utcOffsetMinutes = () => -new Date().getTimezoneOffset() } = {}) {
    this.now = now
    this.utcOffsetMinutes = utcOffsetMinutes
    this.tickedAt = now()
    autoObservable(this, { now: false, utcOffsetMinutes: false })
  }

  get today() {
    return localDate(new Date(this.tickedAt))
  }

  tick() {
    this.tickedAt = this.now()
  }
}
