import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as fc from 'fast-check'

import { sampleLog } from '../../bench/sampleLog.js'
import { readBackup } from '../../pottery/readBackup.js'
import { job, prepare } from '../support/randomWork.js'
import { countsOf, dump, newDevice, openStudio, pieceFields } from '../support/studio.js'

const SAMPLE = sampleLog({ pieces: 60, today: '2027-01-06' })

const restore = async studio => studio.backup.restore(await studio.backup.open())

const everyRow = ({ db }) =>
  db
    .prepare(`SELECT name FROM sqlite_master WHERE type = 'table'`)
    .pluck()
    .all()
    .map(table => db.prepare(`SELECT * FROM ${table} ORDER BY rowid`).all())

async function studioWith(text) {
  const device = newDevice({ backend: { requestDeletion: async () => {} } })
  const studio = await openStudio(device)
  device.files.text = text
  return { device, studio }
}

function altered(change) {
  const backup = JSON.parse(SAMPLE)
  change(backup.tables, backup)
  return JSON.stringify(backup)
}

test('export then restore returns any log whole', () =>
  fc.assert(
    fc.asyncProperty(fc.array(job, { minLength: 10, maxLength: 40 }), async jobs => {
      const { device, studio } = await studioWith()
      for (const drawn of jobs) await (await prepare(studio, drawn))()
      await studio.backup.export()
      const other = await studioWith(device.files.text)
      await restore(other.studio)
      assert.deepEqual(everyRow(other.device.connection), everyRow(device.connection))
    }),
    { seed: 23, numRuns: 50 },
  ))

test('field case 23: export, delete all, restore, and restore again', async () => {
  const { device, studio } = await studioWith(SAMPLE)
  await restore(studio)
  const before = await dump(studio)
  await studio.backup.export()
  assert.ok(!device.files.text.includes(studio.preferences.installId))
  await studio.eraser.eraseAll()
  assert.equal((await countsOf(studio)).all, 0)
  for (let round = 0; round < 2; round++) {
    await restore(studio)
    assert.deepEqual(await dump(studio), before)
  }
})

test('a BOM, CRLF or other indentation restores the same', async () => {
  const read = async text => (await readBackup({ size: text.length, text: async () => text })).tables
  const resaved = `\ufeff${JSON.stringify(JSON.parse(SAMPLE), null, '\t').replaceAll('\n', '\r\n')}\r\n\r\n`
  assert.deepEqual(await read(resaved), await read(SAMPLE))
})

const REFUSED = {
  'field case 24: cut short': [SAMPLE.slice(0, 5000), 'cut'],
  'field case 24: no tempUnit': [altered(tables => delete tables.Firing[1].tempUnit), 'missingField Firing 2 tempUnit'],
  empty: ['', 'empty'],
  foreign: ['{"pieces":[]}', 'foreign'],
  'not JSON': ['name,form', 'foreign'],
  newer: [altered((_, backup) => (backup.version = 2)), 'newer'],
  'another encoding': [Buffer.from(SAMPLE.replace('Tenmoku', 'Crème'), 'latin1').toString(), 'encoding'],
  'a missing table': [altered(tables => delete tables.StageChange), 'missingTable StageChange'],
  'a repeated piece': [altered(tables => tables.Piece.push(tables.Piece[0])), 'repeated Piece 61 id'],
  'a missing recipe': [altered(tables => tables.GlazeRecipe.shift()), 'orphan RecipeComponent 1 recipeId'],
  'a ramp with no rate': [
    altered(tables => (tables.FiringSegment[0].ratePerHour = null)),
    'missingField FiringSegment 1 ratePerHour',
  ],
  'a stage against its history': [
    altered(({ Piece: [piece] }) => (piece.stage = piece.stage === 'bisque' ? 'glazed' : 'bisque')),
    'badField Piece 1 stage',
  ],
}

for (const [name, [text, message]] of Object.entries(REFUSED)) {
  test(`refused with its cause, ${name}`, async () => {
    const { studio } = await studioWith(text)
    await studio.pieces.create(pieceFields())
    const before = await dump(studio)
    await assert.rejects(restore(studio), { message })
    assert.deepEqual(await dump(studio), before)
  })
}

test('a file over 100 MB is refused unread', () =>
  assert.rejects(readBackup({ size: 100 * 1024 * 1024 + 1, text: assert.fail }), { reason: 'tooBig' }))

test('a restore that fails half way changes nothing', async () => {
  const { device, studio } = await studioWith(SAMPLE)
  await studio.pieces.create(pieceFields())
  const before = await dump(studio)
  device.connection.failWhen = source => source.startsWith('INSERT INTO FiringPiece')
  await assert.rejects(restore(studio), /full/)
  assert.deepEqual(await dump(studio), before)
})
