import { firingDestination, movesByDefault } from './stages.js'

export const VERDICTS = ['planned', 'mixed', 'failed', 'stopped']
export const OUTCOMES = ['good', 'second', 'refire', 'lost']
export const DEFECTS = [
  'crawling',
  'pinholing',
  'crazing',
  'shivering',
  'blistering',
  'running',
  'cracking',
  'warping',
  'bloating',
  'underfired',
  'overfired',
  'other',
]
export const WITNESS_CONES = ['coneTop', 'coneMiddle', 'coneBottom']

export function defaultOutcome(verdict, piece) {
  if (piece.brokenByHand) return 'lost'
  return verdict === 'failed' || verdict === 'stopped' ? 'refire' : 'good'
}

const isKept = outcome => outcome === 'good' || outcome === 'second'

/**
 * What a firing does to one piece of its load. It always starts from `stageBefore`, the stage that the piece had
 * before this firing, so a correction mends an earlier save. A piece that has changed since is left as it is.
 */
export function planPiece(type, piece, { outcome = 'good', moves = piece.moves } = {}) {
  const settled = piece.changedSince || piece.brokenByHand
  const destination = settled || !isKept(outcome) ? null : firingDestination(type, piece.stageBefore)
  const ticked = Boolean(moves ?? movesByDefault(type, piece.stageBefore))
  return {
    destination,
    ticked,
    stage: settled ? piece.stage : destination && ticked ? destination : piece.stageBefore,
    breaks: outcome === 'lost' && piece.outcome !== 'lost' && !piece.brokenOn,
    mends: outcome !== 'lost' && Boolean(piece.brokenOn) && !piece.brokenByHand,
  }
}

/** The results form's marks, with the defaults filled in and the consequences worked out. */
export function planUnloading({ type, verdict, load, marks }) {
  return load.map(piece => {
    const mark = marks[piece.id] ?? {}
    const outcome = mark.outcome ?? defaultOutcome(verdict, piece)
    const moves = mark.moves ?? piece.moves
    return {
      piece,
      outcome,
      moves,
      defects: mark.defects ?? [],
      note: mark.note ?? '',
      ...planPiece(type, piece, { outcome, moves }),
    }
  })
}

/** How often each value occurs, as [value, count] pairs in the given order. */
export const tally = (values, order) =>
  order.map(key => [key, values.filter(value => value === key).length]).filter(([, count]) => count > 0)

export const commonestDefects = results =>
  tally(
    results.flatMap(result => result.defects),
    DEFECTS,
  ).sort((a, b) => b[1] - a[1])
