import { STAGES } from '../../pottery/stages.js'
import { searchWords } from '../../pottery/text.js'
import { EACH, where, withParsed } from './statements.js'

/** Whether a firing, other than the one given as a parameter, holds the piece and has yet to move it. */
export const WAITS_IN_KILN = `EXISTS (
  SELECT 1 FROM FiringPiece AS loaded JOIN Firing ON Firing.id = loaded.firingId
  WHERE loaded.pieceId = Piece.id AND unloadedOn IS NULL AND Firing.id IS NOT ?
    AND NOT EXISTS (SELECT 1 FROM StageChange WHERE firingId = Firing.id AND pieceId = Piece.id))`

const GLAZE_NAMES = `(
  SELECT json_group_array(GlazeRecipe.name ORDER BY layer)
  FROM PieceGlaze JOIN GlazeRecipe ON GlazeRecipe.id = recipeId WHERE pieceId = Piece.id)`

export const matchingPieces = search =>
  searchWords(search).map(word => [
    `instr(nameKey, ?) OR instr(clayKey, ?) OR Piece.id IN (
       SELECT pieceId FROM PieceGlaze WHERE recipeId IN (SELECT id FROM GlazeRecipe WHERE instr(GlazeRecipe.nameKey, ?)))`,
    word,
    word,
    word,
  ])

// Pieces of one set share their creation time, and rowid keeps them in number order.
export const NEWEST_FIRST = 'createdAt DESC, Piece.rowid'
export const LONGEST_WAITING_FIRST = 'stageSince, createdAt, Piece.rowid'

function viewOf(filter) {
  if (filter === 'all') return { condition: ['brokenOn IS NULL'], order: NEWEST_FIRST }
  if (filter === 'broken') return { condition: ['brokenOn IS NOT NULL'], order: `brokenOn DESC, ${NEWEST_FIRST}` }
  return {
    condition: ['brokenOn IS NULL AND stage = ?', filter],
    order: filter === 'finished' ? `stageSince DESC, ${NEWEST_FIRST}` : LONGEST_WAITING_FIRST,
  }
}

export async function pieceIdsWhere(sql, conditions, order, limit = -1) {
  const { clause, values } = where(...conditions)
  const query = `SELECT json_group_array(id) FROM (SELECT id FROM Piece WHERE ${clause} ORDER BY ${order} LIMIT ?)`
  return JSON.parse(await sql.value(query, ...values, limit))
}

export function shelfIds(sql, { filter, search }, limit) {
  const { condition, order } = viewOf(filter)
  return pieceIdsWhere(sql, [condition, ...matchingPieces(search)], order, limit)
}

export async function shelfCounts(sql, search) {
  const { clause, values } = where(...matchingPieces(search))
  const rows = await sql.all(
    `SELECT stage, count(*) AS count FROM Piece WHERE brokenOn IS NULL AND ${clause} GROUP BY stage
     UNION ALL SELECT 'broken', count(*) FROM Piece WHERE brokenOn IS NOT NULL AND ${clause}`,
    ...values,
    ...values,
  )
  const counts = Object.fromEntries([...STAGES.map(stage => [stage, 0]), ...rows.map(row => [row.stage, row.count])])
  return { ...counts, all: STAGES.reduce((total, stage) => total + counts[stage], 0) }
}

export async function pieceCards(sql, ids, { exceptFiringId } = {}) {
  const rows = await sql.all(
    `SELECT Piece.id, Piece.name, clayBody, stage, stageSince, brokenOn, form.name AS formName, form.builtIn,
       ${GLAZE_NAMES} AS glazes, brokenOn IS NULL AND ${WAITS_IN_KILN} AS inKiln
     FROM Piece JOIN FormCategory AS form ON form.id = formId WHERE Piece.id IN ${EACH}`,
    exceptFiringId,
    ids,
  )
  return withParsed(rows, 'glazes')
}
