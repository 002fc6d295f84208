import { MIGRATIONS } from './migrations.js'
import { statementsOn } from './statements.js'
import { installUndo } from './undo.js'

export class NewerDatabase extends Error {}

/** One connection behind one queue: a read never sees half of a write, and transactions never overlap. */
export class Database {
  #sql
  #queue = Promise.resolve()

  constructor(connection) {
    this.#sql = statementsOn(connection)
  }

  static async open(connection) {
    const db = new Database(connection)
    const version = await db.read(sql => sql.value('PRAGMA user_version'))
    if (version > MIGRATIONS.length) throw new NewerDatabase(`Database version ${version}`)

    await db.read(sql => sql.exec('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -64000'))
    for (const [index, script] of MIGRATIONS.entries()) {
      if (index >= version) await db.write(sql => sql.exec(`${script}; PRAGMA user_version = ${index + 1}`))
    }
    await db.read(installUndo)
    return db
  }

  read(work) {
    const done = this.#queue.then(() => work(this.#sql))
    this.#queue = done.catch(() => {})
    return done
  }

  write(work) {
    return this.read(async sql => {
      await sql.exec('BEGIN IMMEDIATE')
      try {
        const result = await work(sql)
        await sql.exec('COMMIT')
        return result
      } catch (error) {
        // On a full disk SQLite has rolled back already, and says so with a second error.
        await sql.exec('ROLLBACK').catch(() => {})
        throw error
      }
    })
  }
}
