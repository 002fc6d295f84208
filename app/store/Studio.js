import { Database } from '../db/Database.js'
import { AdvisorStore } from './AdvisorStore.js'
import { BackupStore } from './BackupStore.js'
import { Clock } from './Clock.js'
import { Drafts } from './Drafts.js'
import { Eraser } from './Eraser.js'
import { FiringStore } from './FiringStore.js'
import { Log } from './Log.js'
import { Network } from './Network.js'
import { Notices } from './Notices.js'
import { PieceStore } from './PieceStore.js'
import { Preferences } from './Preferences.js'
import { ProStore } from './ProStore.js'
import { QuotaStore } from './QuotaStore.js'
import { RecipeStore } from './RecipeStore.js'
import { ResultStore } from './ResultStore.js'
import { ShelfStore } from './ShelfStore.js'

/** Builds every store from what the device provides. */
export class Studio {
  constructor({ db, storage, backend, purchases, files, newId, deviceDefaults, time }) {
    const clock = new Clock(time)
    const network = new Network()
    const drafts = new Drafts({ storage })
    const preferences = new Preferences({ storage, newId, deviceDefaults })
    const log = new Log({ db, clock, newId })

    const shelf = new ShelfStore({ log })
    const results = new ResultStore({ log, drafts, clock })
    const pro = new ProStore({ storage, backend, purchases, preferences, drafts, network, clock })
    const quota = new QuotaStore({ db, backend, preferences, pro, network, clock })

    Object.assign(this, { clock, network, drafts, preferences, log, shelf, results, pro, quota, purchases })
    this.notices = new Notices()
    this.pieces = new PieceStore({ log })
    this.recipes = new RecipeStore({ log })
    this.firings = new FiringStore({ log, results })
    this.advisor = new AdvisorStore({ db, backend, quota, preferences, drafts, network, clock, newId })
    this.backup = new BackupStore({ log, files, shelf, clock })
    this.eraser = new Eraser({ log, storage, backend, files, drafts, preferences, pro, quota, shelf, network })
  }

  /** Resolves as soon as screens can be drawn. `opened` settles when the database has opened too, or cannot. */
  static async start({ connection, ...device }) {
    const studio = new Studio({ ...device, db: new Database(connection) })
    const opened = Promise.all([studio.quota.load(), studio.advisor.failInterrupted()])
    opened.catch(() => {})
    await Promise.all([studio.preferences.load(), studio.drafts.load(), studio.pro.load()])
    return { studio, opened }
  }

  /** Does whatever has fallen due. Timers stop in the background, so nothing relies on one. */
  async wake() {
    this.clock.tick()
    await Promise.all([this.pro.checkIfDue(), this.eraser.sendWaiting(), this.quota.hasTurnedOver && this.quota.sync()])
  }

  /** At launch, and on each return to the foreground. */
  async resume() {
    await this.wake()
    await this.pro.collectReceipts()
  }

  async setOnline(online) {
    const hasReturned = online && !this.network.online
    this.network.setOnline(online)
    if (hasReturned) await Promise.all([this.resume(), this.quota.sync()])
  }
}
