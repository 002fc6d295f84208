const UNACCENTED = { ł: 'l', ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', đ: 'd', ı: 'i', '’': "'" }

/** Text as it is compared in searches: without case, accents or width. */
export const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[łßøæœđı’]/g, letter => UNACCENTED[letter])
    .normalize('NFC')

export const MAX_SEARCH_LENGTH = 200

export const searchWords = query => [
  ...new Set(foldText(query.slice(0, MAX_SEARCH_LENGTH)).split(/\s+/).filter(Boolean)),
]

/** The folded text that a record is found by. */
export const searchable = (...parts) => foldText(parts.filter(Boolean).join('\n'))

export const clip = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…`
