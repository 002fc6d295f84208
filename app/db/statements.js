import { withFolded } from './tables.js'

/** A list travels as one JSON parameter, so a statement costs one trip to SQLite however many rows it touches. */
export const EACH = '(SELECT value FROM json_each(?))'

const quoted = column => `"${column}"`

const asParameter = value => (Array.isArray(value) ? JSON.stringify(value) : (value ?? null))

function tabulate(rows) {
  const columns = Object.keys(rows[0])
  return { columns, cells: rows.map(row => columns.map(column => row[column] ?? null)) }
}

/** The few ways in which SQL is run. Table and column names come from our code, values only ever as parameters. */
export function statementsOn(connection) {
  const all = (source, ...values) => connection.getAllAsync(source, values.map(asParameter))
  const run = (source, ...values) => connection.runAsync(source, values.map(asParameter))
  const one = async (...query) => (await all(...query))[0] ?? null
  const column = async (...query) => (await all(...query)).map(row => Object.values(row)[0])

  return {
    all,
    one,
    run,
    column,
    exec: script => connection.execAsync(script),
    value: async (...query) => (await column(...query))[0] ?? null,

    async insert(table, rows) {
      if (!rows.length) return
      const { columns, cells } = tabulate(rows.map(row => withFolded(table, row)))
      const picks = columns.map((_, index) => `value ->> ${index}`)
      await run(`INSERT INTO ${table} (${columns.map(quoted)}) SELECT ${picks} FROM json_each(?)`, cells)
    },

    /** Sets each row's other fields on the stored row that has the same `keys`. */
    async update(table, keys, rows) {
      if (!rows.length) return
      const { columns, cells } = tabulate(rows)
      const pair = name => `${quoted(name)} = change.value ->> ${columns.indexOf(name)}`
      const assignments = columns.filter(name => !keys.includes(name)).map(pair)
      const match = keys.map(key => `${table}.${pair(key)}`).join(' AND ')
      await run(`UPDATE ${table} SET ${assignments} FROM json_each(?) AS change WHERE ${match}`, cells)
    },
  }
}

/** Joins `[condition, ...values]` entries with AND, passing over the falsy ones. */
export function where(...conditions) {
  const kept = conditions.filter(Boolean)
  return {
    clause: kept.map(([condition]) => `(${condition})`).join(' AND ') || 'TRUE',
    values: kept.flatMap(([, ...values]) => values),
  }
}

export const withParsed = (rows, ...columns) =>
  rows.map(row => ({ ...row, ...Object.fromEntries(columns.map(name => [name, JSON.parse(row[name])])) }))
