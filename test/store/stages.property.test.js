import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'

import { isBackwards, STAGES } from '../../pottery/stages.js'
import { job, prepare } from '../support/randomWork.js'
import { countsOf, dump, newDevice, openStudio, rowsOf } from '../support/studio.js'

async function assertConsistent(studio, { db }) {
  const counts = await countsOf(studio)
  for (const filter of ['all', 'broken', ...STAGES]) {
    studio.shelf.setFilter(filter)
    const rows = await rowsOf(studio, studio.shelf.source)
    assert.equal(rows.length, counts[filter], `the ${filter} chip`)
    assert.ok(rows.every(row => (row.brokenOn ? filter === 'broken' : filter === 'all' || filter === row.stage)))
  }
  const pieces = db.prepare('SELECT id, stage, stageSince FROM Piece').all()
  assert.equal(pieces.length, counts.all + counts.broken)
  for (const piece of pieces) {
    const history = db.prepare('SELECT * FROM StageChange WHERE pieceId = ? ORDER BY seq').all(piece.id)
    assert.deepEqual([piece.stage, piece.stageSince], [history.at(-1).stage, history.at(-1).date])
    history.forEach((entry, index) => {
      assert.equal(entry.seq, index)
      if (entry.cause === 'firing')
        assert.ok(isBackwards(entry.stage, history[index - 1].stage), 'a firing only moves forward')
    })
  }
  assert.deepEqual(db.pragma('foreign_key_check'), [])
}

const handMoves = ({ db }) => db.prepare(`SELECT * FROM StageChange WHERE cause = 'hand' ORDER BY rowid`).all()

test('whatever is done, undone or fails, the chips equal the rows and the stage equals the history', async () => {
  const seen = { undone: 0, failed: 0 }
  const step = fc.record({ drawn: job, undoes: fc.boolean(), failsAt: fc.option(fc.nat(9), { freq: 2 }) })

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 40 }), async steps => {
      const device = newDevice()
      const studio = await openStudio(device)
      const { connection } = device
      for (const { drawn, undoes, failsAt } of steps) {
        const act = await prepare(studio, drawn)
        const [before, movesBefore] = [await dump(studio), handMoves(connection)]

        let statements = 0
        connection.failWhen = source => source !== 'ROLLBACK' && statements++ === failsAt
        const done = await act().catch(error => (/disk is full/.test(error.message) ? 'failed' : Promise.reject(error)))
        connection.failWhen = null

        if (drawn.name === 'unload') assert.deepEqual(handMoves(connection), movesBefore)
        const isUndone = undoes && studio.log.canUndo(done?.change) && (await studio.log.undo(done.change))
        if (isUndone || done === 'failed') {
          seen[isUndone ? 'undone' : 'failed'] += 1
          assert.deepEqual(await dump(studio), before)
        }
        await assertConsistent(studio, connection)
      }
      studio.drafts.discardAll()
    }),
    { seed: 2027, numRuns: 60 },
  )
  assert.ok(seen.undone > 50 && seen.failed > 50, JSON.stringify(seen))
})
