import { readFileSync } from 'node:fs'

const flatten = (node, prefix = '') =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  )

/** A language's strings by their dotted keys. */
export const readCatalogue = (folder, language) =>
  new Map(flatten(JSON.parse(readFileSync(new URL(`../../${folder}/${language}.json`, import.meta.url)))))
