import { stageSuitedTo } from '../../pottery/stages.js'
import { LONGEST_WAITING_FIRST, matchingPieces, NEWEST_FIRST, pieceIdsWhere, WAITS_IN_KILN } from './shelf.js'
import { LAST_SEQ } from './stages.js'
import { EACH, withParsed } from './statements.js'

/**
 * A firing's pieces, each with what `planPiece` needs. `baseSeq` is the history entry that the piece was at when this
 * firing first acted on it; any entry after that, other than this firing's own, is a later change.
 */
export async function loadOf(sql, firingId) {
  const rows = await sql.all(
    `SELECT load.*, coalesce(before.stage, load.stage) AS stageBefore, lastSeq <> coalesce(ownSeq, baseSeq) AS changedSince
     FROM (
       SELECT id, name, clayBody, Piece.stage, brokenOn, moves, outcome, defects, note, Piece.rowid AS position,
         brokenOn IS NOT NULL AND brokenInFiringId IS NOT FiringPiece.firingId AS brokenByHand,
         own.seq AS ownSeq, ${LAST_SEQ} AS lastSeq, coalesce(own.seq - 1, baseSeq, ${LAST_SEQ}) AS baseSeq
       FROM FiringPiece JOIN Piece ON id = FiringPiece.pieceId
       LEFT JOIN StageChange AS own ON own.firingId = FiringPiece.firingId AND own.pieceId = id
       WHERE FiringPiece.firingId = ?) AS load
     LEFT JOIN StageChange AS before ON before.pieceId = load.id AND before.seq = baseSeq
     ORDER BY position`,
    firingId,
  )
  return withParsed(rows, 'defects')
}

/** Returns the pieces that were added. */
export async function replaceLoad(sql, firingId, pieceIds) {
  await sql.run(`DELETE FROM FiringPiece WHERE firingId = ? AND pieceId NOT IN ${EACH}`, firingId, pieceIds)
  return sql.column(
    `INSERT INTO FiringPiece (firingId, pieceId) SELECT ?, id FROM Piece WHERE id IN ${EACH}
     ON CONFLICT DO NOTHING RETURNING pieceId`,
    firingId,
    pieceIds,
  )
}

const suits = ({ type, firingId }) => [
  `brokenOn IS NULL AND stage = ? AND NOT ${WAITS_IN_KILN}`,
  stageSuitedTo(type) ?? '',
  firingId,
]

export const suitedIds = (sql, choice, limit) =>
  pieceIdsWhere(sql, [suits(choice), ...matchingPieces(choice.search)], LONGEST_WAITING_FIRST, limit)

/** Every piece: first those in `pinnedIds`, then those that suit the firing, then the newest. */
export async function loadChoiceIds(sql, choice, limit) {
  const matches = matchingPieces(choice.search)
  const groups = [
    () => pieceIdsWhere(sql, [[`id IN ${EACH}`, choice.pinnedIds], ...matches], 'Piece.rowid', limit),
    () => suitedIds(sql, choice, limit),
    () => pieceIdsWhere(sql, matches, NEWEST_FIRST, limit),
  ]
  const ids = new Set()
  for (const group of groups) {
    if (ids.size < limit) for (const id of await group()) ids.add(id)
  }
  return [...ids].slice(0, limit)
}

export const glazesInLoad = (sql, pieceIds) =>
  sql.all(
    `SELECT GlazeRecipe.id, GlazeRecipe.name, cone, count(DISTINCT pieceId) AS count, min(Piece.name) AS pieceName
     FROM PieceGlaze JOIN GlazeRecipe ON GlazeRecipe.id = recipeId JOIN Piece ON Piece.id = pieceId
     WHERE pieceId IN ${EACH} GROUP BY recipeId ORDER BY count DESC, GlazeRecipe.nameKey`,
    pieceIds,
  )
