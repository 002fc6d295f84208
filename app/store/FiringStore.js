import { byHeat, isConeMismatch } from '../../pottery/cones.js'
import { round } from '../../pottery/numbers.js'
import { validate } from '../../pottery/problems.js'
import { usualCone } from '../../pottery/schedules.js'
import { firingSchemas } from '../../pottery/schemas.js'
import { FIRING_TYPES, firingTypeFor } from '../../pottery/stages.js'
import { convertTemperature } from '../../pottery/units.js'
import { conesFired, firingCards, firingIds } from '../db/firingLog.js'
import * as firings from '../db/firings.js'
import { glazesInLoad, loadChoiceIds, suitedIds } from '../db/loads.js'
import { answerOffer, offerOf } from '../db/results.js'
import { pieceCards } from '../db/shelf.js'
import { markBroken, stagesOf } from '../db/stages.js'

const peakIn = (unit, { peakTemp, tempUnit }) =>
  peakTemp === null ? null : round(convertTemperature(peakTemp, tempUnit, unit), 4)

export class FiringStore {
  /** The moves that the firing just saved could make, until the potter answers. */
  #offer = null
  #log
  #results
  #handedOver = []

  constructor({ log, results }) {
    this.#log = log
    this.#results = results
  }

  matching(view) {
    return {
      ids: (sql, limit) => firingIds(sql, view, limit),
      rows: firingCards,
      summary: async sql => ({ kilns: await firings.listKilns(sql), cones: (await conesFired(sql)).sort(byHeat) }),
    }
  }

  find(id) {
    return this.#log.read(sql => firings.findFiring(sql, id))
  }

  /** Gives pieces to the next new firing. Thousands of ids would not fit in a link. */
  handOver(pieceIds) {
    this.#handedOver = pieceIds
  }

  /** What the editor starts from: a firing to change (`id`), one to fire again (`againId`), or the usual choices. */
  async forEditing({ id, againId }) {
    const pieceIds = this.#handedOver
    this.#handedOver = []
    return this.#log.read(async sql => {
      const cones = {}
      for (const type of FIRING_TYPES) cones[type] = (await firings.lastConeOf(sql, type)) ?? usualCone(type)
      const stored = id || againId ? await firings.findFiring(sql, id ?? againId) : undefined
      if (stored === null) return null
      return {
        stored: stored && { ...stored, resultNotes: this.#results.notesOf(stored) },
        kilns: (await firings.listKilns(sql)).map(row => row.kiln),
        cones,
        pieceIds,
        type: pieceIds.length ? firingTypeFor(await stagesOf(sql, pieceIds)) : 'bisque',
      }
    })
  }

  lastNextTime(kiln) {
    return this.#log.read(sql => firings.lastNextTime(sql, kiln))
  }

  /** `choice` is `{ type, firingId, pinnedIds, search }`. */
  loadChoices(choice) {
    return {
      ids: (sql, limit) => loadChoiceIds(sql, choice, limit),
      rows: (sql, ids) => pieceCards(sql, ids, { exceptFiringId: choice.firingId }),
      summary: async sql => ({ anySuited: (await suitedIds(sql, choice, 1)).length > 0 }),
    }
  }

  suitedPieces(choice) {
    return this.#log.read(sql => suitedIds(sql, choice))
  }

  async coneMismatches({ type, cone, pieceIds }) {
    if (type !== 'glaze') return []
    const glazes = await this.#log.read(sql => glazesInLoad(sql, pieceIds))
    return glazes.filter(glaze => isConeMismatch(glaze.cone, cone))
  }

  /** `brokenIds` are marked broken in the same transaction. */
  async save(id, fields, brokenIds = []) {
    const firing = validate(firingSchemas[fields.tempUnit], fields)
    const offer = await this.#log.write(async (sql, moment) => {
      const stored = id && (await firings.firingRow(sql, id))
      const changes = stored ? { ...firing, peakTemp: peakIn(firing.tempUnit, stored) } : firing
      const saved = await firings.saveFiring(sql, stored || null, changes, moment)
      await markBroken(sql, brokenIds, { brokenOn: moment.today }, moment)
      const plans = await offerOf(sql, { id: saved.id, type: firing.type }, saved.newPieceIds)
      return { firingId: saved.id, unloaded: Boolean(stored?.unloadedOn), plans }
    })
    this.#results.dropDraftNotes(offer.firingId)
    this.#offer = offer.plans.length ? offer : null
    return offer.firingId
  }

  takeOffer(firingId) {
    const offer = this.#offer?.firingId === firingId ? this.#offer : null
    if (offer) this.#offer = null
    return offer
  }

  /** `ticks` maps each offered piece to whether it should move. */
  answerOffer(firingId, ticks, moveNow) {
    return this.#log.writeUndoably((sql, moment) => answerOffer(sql, firingId, { ticks, moveNow }, moment))
  }

  async remove(id) {
    await this.#log.write(sql => firings.deleteFiring(sql, id))
    this.#results.discardDrafts(id)
  }
}
