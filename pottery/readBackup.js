import { BACKUP_FORMAT, BACKUP_TABLES, BACKUP_VERSION, MAX_BACKUP_BYTES } from './backupFormat.js'
import { sum } from './numbers.js'
import { BUILT_IN_FORMS } from './pieces.js'
import { InvalidInput, validate } from './problems.js'
import { segmentSchemas } from './schemas.js'

const ROWS_PER_STEP = 4000

/** `reason` is a key for translation; `place` names the table, row and field where there is one. */
export class RefusedBackup extends Error {
  constructor(reason, place = {}) {
    super([reason, ...Object.values(place)].join(' '))
    this.reason = reason
    this.place = place
  }
}

function parseEnvelope(saved) {
  const text = saved.replace(/^\ufeff/, '')
  if (text.includes('\ufffd') && text.replace(/\0/g, '').includes(BACKUP_FORMAT)) throw new RefusedBackup('encoding')

  let backup
  try {
    backup = JSON.parse(text)
  } catch {
    throw new RefusedBackup(!text.trim() ? 'empty' : text.slice(0, 500).includes(BACKUP_FORMAT) ? 'cut' : 'foreign')
  }
  if (backup?.format !== BACKUP_FORMAT || !Number.isInteger(backup.version) || backup.version < 1) {
    throw new RefusedBackup('foreign')
  }
  if (backup.version > BACKUP_VERSION) throw new RefusedBackup('newer')

  const missing = Object.keys(BACKUP_TABLES).find(table => !Array.isArray(backup.tables?.[table]))
  if (missing) throw new RefusedBackup('missingTable', { table: missing })
  return backup
}

const refuseRow = (reason, table, index, field) => new RefusedBackup(reason, { table, row: index + 1, field })

function checkedRow(schema, row, table, index) {
  try {
    return validate(schema, row)
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error
    const [field, { code }] = Object.entries(error.problems)[0]
    throw refuseRow(code === 'required' ? 'missingField' : 'badField', table, index, field)
  }
}

const keyOf = (row, columns) => columns.map(column => row[column]).join()

function requireChildren(tables, parent, child, column) {
  const owners = new Set(tables[child].map(row => row[column]))
  const index = tables[parent].findIndex(row => !owners.has(row.id))
  if (index >= 0) throw refuseRow('missingField', parent, index, child)
}

/** The rules that span tables. */
function checkWhole(tables, keys) {
  if (!BUILT_IN_FORMS.every(form => keys.FormCategory.has(form.id))) {
    throw new RefusedBackup('missingTable', { table: 'FormCategory' })
  }
  requireChildren(tables, 'GlazeRecipe', 'RecipeComponent', 'recipeId')
  requireChildren(tables, 'Firing', 'FiringSegment', 'firingId')
  requireChildren(tables, 'Piece', 'StageChange', 'pieceId')

  const units = new Map(tables.Firing.map(firing => [firing.id, firing.tempUnit]))
  tables.FiringSegment.forEach((row, index) =>
    checkedRow(segmentSchemas[units.get(row.firingId)], row, 'FiringSegment', index),
  )

  const latest = new Map()
  const firingMoves = new Set()
  tables.StageChange.forEach((change, index) => {
    const { pieceId, seq, firingId } = change
    if (seq > 0 && !keys.StageChange.has(`${pieceId},${seq - 1}`))
      throw refuseRow('badField', 'StageChange', index, 'seq')
    if (firingId && firingMoves.has(pieceId + firingId)) throw refuseRow('repeated', 'StageChange', index, 'firingId')
    if (firingId) firingMoves.add(pieceId + firingId)
    if (!(latest.get(pieceId)?.seq > seq)) latest.set(pieceId, change)
  })
  tables.Piece.forEach((piece, index) => {
    const { stage, date } = latest.get(piece.id)
    if (piece.stage !== stage) throw refuseRow('badField', 'Piece', index, 'stage')
    if (piece.stageSince !== date) throw refuseRow('badField', 'Piece', index, 'stageSince')
  })
}

/** Checks all of a file (`{ size, text() }`) and returns its rows. `onProgress` is awaited, so a screen can redraw. */
export async function readBackup(file, onProgress = () => {}) {
  if (file.size > MAX_BACKUP_BYTES) throw new RefusedBackup('tooBig')
  const backup = parseEnvelope(await file.text())
  const total = sum(Object.keys(BACKUP_TABLES).map(table => backup.tables[table].length))

  const tables = {}
  const keys = {}
  let done = 0
  for (const [table, { schema, key, parents }] of Object.entries(BACKUP_TABLES)) {
    tables[table] = []
    keys[table] = new Set()
    for (const [index, saved] of backup.tables[table].entries()) {
      const row = checkedRow(schema, saved, table, index)
      if (keys[table].has(keyOf(row, key))) throw refuseRow('repeated', table, index, key.join())
      for (const [parent, columns] of Object.entries(parents)) {
        const orphan = row[columns[0]] !== null && !keys[parent].has(keyOf(row, columns))
        if (orphan) throw refuseRow('orphan', table, index, columns.join())
      }
      keys[table].add(keyOf(row, key))
      tables[table].push(row)
      if (++done % ROWS_PER_STEP === 0) await onProgress(done / total)
    }
  }
  checkWhole(tables, keys)
  return { exportedAt: Date.parse(backup.exportedAt) ? backup.exportedAt : null, tables }
}
