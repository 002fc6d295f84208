import * as z from 'zod/mini'

import { detailsSchema, questionSchema } from './advisor.js'
import {
  calendarDate,
  coats,
  componentSchema,
  firingFields,
  formSchema,
  laterNoteSchema,
  markSchema,
  pieceSchema,
  recipeFields,
  resultSchemas,
  stage,
} from './schemas.js'
import { SEGMENT_KINDS } from './schedules.js'

export const BACKUP_FORMAT = 'pottery-glaze-tracker'
export const BACKUP_VERSION = 1
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024

const id = z.guid()
const instant = z.iso.datetime()
const position = z.int().check(z.gte(0))
const flag = z.literal([0, 1])
const maybe = z.nullable

const table = (shape, { key = ['id'], parents = {} } = {}) => ({ schema: z.object(shape), key, parents })

/**
 * The tables of a backup, parents first. `key` is what makes a row unique, and `parents` maps a table to the
 * columns that must name one of its rows.
 */
export const BACKUP_TABLES = {
  FormCategory: table({ id, ...formSchema.shape, builtIn: flag }),
  Firing: table({
    id,
    ...firingFields.shape,
    ...resultSchemas.F.shape,
    unloadedOn: maybe(calendarDate),
    createdAt: instant,
  }),
  FiringSegment: table(
    {
      id,
      firingId: id,
      order: position,
      kind: z.enum(SEGMENT_KINDS),
      ratePerHour: maybe(z.number()),
      targetTemp: maybe(z.number()),
      holdMin: maybe(z.number()),
    },
    { parents: { Firing: ['firingId'] } },
  ),
  FiringNote: table({ id, firingId: id, ...laterNoteSchema.shape }, { parents: { Firing: ['firingId'] } }),
  Piece: table(
    {
      id,
      ...pieceSchema.shape,
      stageSince: calendarDate,
      brokenOn: maybe(calendarDate),
      brokenInFiringId: maybe(id),
      createdAt: instant,
      updatedAt: instant,
    },
    { parents: { FormCategory: ['formId'], Firing: ['brokenInFiringId'] } },
  ),
  StageChange: table(
    { pieceId: id, seq: position, stage, date: calendarDate, cause: z.enum(['hand', 'firing']), firingId: maybe(id) },
    { key: ['pieceId', 'seq'], parents: { Piece: ['pieceId'], Firing: ['firingId'] } },
  ),
  GlazeRecipe: table({ id, ...recipeFields.shape, createdAt: instant, updatedAt: instant }),
  RecipeComponent: table(
    { id, recipeId: id, ...componentSchema.shape, order: position },
    { parents: { GlazeRecipe: ['recipeId'] } },
  ),
  PieceGlaze: table(
    { pieceId: id, layer: position, recipeId: id, appliedAt: instant, coats },
    { key: ['pieceId', 'layer'], parents: { Piece: ['pieceId'], GlazeRecipe: ['recipeId'] } },
  ),
  FiringPiece: table(
    { firingId: id, pieceId: id, moves: maybe(flag), baseSeq: maybe(position), ...markSchema.shape },
    { key: ['firingId', 'pieceId'], parents: { Firing: ['firingId'], Piece: ['pieceId'] } },
  ),
  FiredGlaze: table(
    { firingId: id, pieceId: id, recipeId: id },
    {
      key: ['firingId', 'pieceId', 'recipeId'],
      parents: { FiringPiece: ['firingId', 'pieceId'], GlazeRecipe: ['recipeId'] },
    },
  ),
  AdvisorQuestion: table({
    id,
    ...questionSchema.shape,
    details: detailsSchema,
    answer: maybe(z.string()),
    status: z.enum(['pending', 'answered', 'failed']),
    failure: maybe(z.object({ code: z.string(), detail: z.optional(z.string()) })),
    askedAt: instant,
    monthKey: z.string().check(z.regex(/^\d{4}-\d\d$/)),
  }),
}

/** Columns that SQLite holds as JSON text and a backup holds as JSON values. */
export const JSON_COLUMNS = ['defects', 'details', 'failure']

/** `tables` maps each table to its rows, already written as a JSON array. */
export function writeBackup(tables, exportedAt) {
  const head = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt }).slice(0, -1)
  const body = Object.entries(tables).map(([name, rows]) => `"${name}":${rows}`)
  // Escaped, so that a bare replacement character always means a file saved in the wrong encoding.
  return `${head},"tables":{\n${body.join(',\n')}\n}}\n`.replaceAll('\ufffd', '\\ufffd')
}
