import { writeBackup } from '../../pottery/backupFormat.js'
import { readBackup } from '../../pottery/readBackup.js'
import { countRecords, dumpTables, replaceTables } from '../db/backup.js'
import { autoObservable } from './autoObservable.js'

const nextFrame = () => new Promise(resolve => setTimeout(resolve))

export class BackupStore {
  /** `{ step, fraction }` while a backup is being written, checked or restored. */
  progress = null
  #deps

  constructor(deps) {
    this.#deps = deps
    autoObservable(this)
  }

  setProgress(step, fraction = 0) {
    this.progress = step && { step, fraction }
  }

  async #showing(step, work) {
    this.setProgress(step)
    try {
      return await work(fraction => this.setProgress(step, fraction))
    } finally {
      this.setProgress(null)
    }
  }

  async export() {
    const { log, clock, files } = this.#deps
    const tables = await this.#showing('exporting', () => log.read(dumpTables))
    await files.share(`pottery-log-${clock.today}.json`, writeBackup(tables, new Date(clock.now()).toISOString()))
  }

  /** Lets the potter choose a file and checks all of it. Resolves to what it holds and would replace, or to null. */
  async open() {
    const file = await this.#deps.files.pick()
    if (!file) return null
    const backup = await this.#showing('checking', report =>
      readBackup(file, fraction => {
        report(fraction)
        return nextFrame()
      }),
    )
    const { Piece, GlazeRecipe, Firing, AdvisorQuestion } = backup.tables
    return {
      ...backup,
      holds: {
        pieces: Piece.length,
        recipes: GlazeRecipe.length,
        firings: Firing.length,
        questions: AdvisorQuestion.length,
      },
      replaces: await this.#deps.log.read(countRecords),
    }
  }

  async restore({ tables }) {
    const { log, shelf } = this.#deps
    await this.#showing('restoring', report => log.write(sql => replaceTables(sql, tables, report)))
    shelf.showEverything()
  }
}
