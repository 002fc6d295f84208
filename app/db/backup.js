import { BACKUP_TABLES, JSON_COLUMNS } from '../../pottery/backupFormat.js'
import { sum } from '../../pottery/numbers.js'

const TABLES = Object.keys(BACKUP_TABLES)
const ROWS_PER_INSERT = 2000

/** Each table as the text of a JSON array. SQLite writes it, so no row becomes a JavaScript object. */
export async function dumpTables(sql) {
  const dump = {}
  for (const table of TABLES) {
    const pairs = Object.keys(BACKUP_TABLES[table].schema.shape).map(
      column => `'${column}', ${JSON_COLUMNS.includes(column) ? `json("${column}")` : `"${column}"`}`,
    )
    dump[table] = await sql.value(
      `SELECT json_group_array(json_object(${pairs})) FROM (SELECT * FROM ${table} ORDER BY rowid)`,
    )
  }
  return dump
}

const emptyTables = (sql, tables) => sql.exec(tables.map(table => `DELETE FROM ${table};`).join(''))

const CHILDREN_FIRST = [...TABLES].reverse()

export async function replaceTables(sql, tables, onProgress) {
  await emptyTables(sql, CHILDREN_FIRST)
  const total = sum(TABLES.map(table => tables[table].length))
  let done = 0
  for (const table of TABLES) {
    for (let start = 0; start < tables[table].length; start += ROWS_PER_INSERT) {
      const rows = tables[table].slice(start, start + ROWS_PER_INSERT)
      await sql.insert(table, rows)
      done += rows.length
      onProgress(done / total)
    }
  }
}

export async function eraseEverything(sql) {
  await emptyTables(sql, [
    ...CHILDREN_FIRST.filter(table => table !== 'FormCategory'),
    'AdvisorAttempt',
    'AdvisorQuota',
  ])
  await sql.exec('DELETE FROM FormCategory WHERE NOT builtIn')
}

/** Deleted rows stay readable in the file's free pages until it is rebuilt. */
export const scrubFile = sql => sql.exec('VACUUM')

export const countRecords = sql =>
  sql.one(
    `SELECT (SELECT count(*) FROM Piece) AS pieces, (SELECT count(*) FROM GlazeRecipe) AS recipes,
       (SELECT count(*) FROM Firing) AS firings, (SELECT count(*) FROM AdvisorQuestion) AS questions`,
  )
