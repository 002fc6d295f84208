import { foldText, searchable } from '../../pottery/text.js'

/** The potter's records, parents before children. */
export const LOG_TABLES = [
  'FormCategory',
  'Firing',
  'FiringSegment',
  'FiringNote',
  'Piece',
  'StageChange',
  'GlazeRecipe',
  'RecipeComponent',
  'PieceGlaze',
  'FiringPiece',
  'FiredGlaze',
]

/** Folded copies for searching, since SQLite folds only ASCII. They are worked out again when a backup is restored. */
const FOLDED = {
  Piece: row => ({ nameKey: foldText(row.name), clayKey: foldText(row.clayBody) }),
  GlazeRecipe: row => ({ nameKey: foldText(row.name) }),
  Firing: row => ({ kilnKey: foldText(row.kiln), searchText: searchable(row.kiln, row.resultNotes, row.nextTime) }),
  FiringNote: row => ({ searchText: foldText(row.text) }),
  FiringPiece: row => ({ searchText: foldText(row.note ?? '') }),
}

export const withFolded = (table, row) => (FOLDED[table] ? { ...row, ...FOLDED[table](row) } : row)
