import { MIGRATIONS } from './migrations.js'
import { statementsOn } from './statements.js'
import { installUndo } from './undo.js'

export class NewerDatabase extends Error {}

async function inTransaction(sql, work) {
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
}

async function prepare(connection) {
  const sql = statementsOn(await connection)
  const version = await sql.value('PRAGMA user_version')
  if (version > MIGRATIONS.length) throw new NewerDatabase(`Database version ${version}`)

  await sql.exec('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -64000')
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index >= version) await inTransaction(sql, () => sql.exec(`${script}; PRAGMA user_version = ${index + 1}`))
  }
  await installUndo(sql)
  return sql
}

/**
 * One connection behind one queue: a read never sees half of a write, and transactions never overlap. Work can be
 * queued while the connection is still opening. If it does not open, all work fails with the reason.
 */
export class Database {
  #opening
  #queue = Promise.resolve()

  constructor(connection) {
    this.#opening = prepare(connection)
  }

  read(work) {
    const done = this.#queue.then(() => this.#opening).then(work)
    this.#queue = done.catch(() => {})
    return done
  }

  write(work) {
    return this.read(sql => inTransaction(sql, work))
  }
}
