import { eraseEverything, scrubFile } from '../db/backup.js'

const WAITING = 'deletionRequests'

/** "Delete all data". The old install's id is kept only until the server confirms that it has forgotten it. */
export class Eraser {
  #deps

  constructor(deps) {
    this.#deps = deps
  }

  async #waiting() {
    return JSON.parse(await this.#deps.storage.getItem(WAITING)) ?? []
  }

  #setWaiting(installIds) {
    const { storage } = this.#deps
    return installIds.length ? storage.setItem(WAITING, JSON.stringify(installIds)) : storage.removeItem(WAITING)
  }

  /** Resolves when the device is clean; the server is told in the background. */
  async eraseAll() {
    const { log, drafts, preferences, pro, quota, shelf, files } = this.#deps
    await log.write(eraseEverything)
    drafts.discardAll()
    await this.#setWaiting([...(await this.#waiting()), preferences.installId])
    await preferences.startAfresh()
    await pro.forget()
    quota.accept(null)
    shelf.showEverything()
    await files.clearExports()
    // Rebuilding the file needs free space, and the records are gone either way.
    await log.read(scrubFile).catch(() => {})
    this.sendWaiting().then(() => pro.collectReceipts())
  }

  async sendWaiting() {
    const { backend, network } = this.#deps
    if (!network.online) return
    try {
      for (const installId of await this.#waiting()) {
        await backend.requestDeletion(installId)
        await this.#setWaiting((await this.#waiting()).filter(other => other !== installId))
      }
    } catch {
      // Still waiting: the studio asks again each time it wakes.
    }
  }
}
