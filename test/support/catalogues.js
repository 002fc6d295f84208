import { readFileSync } from 'node:fs'

import { flatten } from '../../server/advisor/catalogue.js'

/** A language's strings by their dotted keys. */
export const readCatalogue = (folder, language) =>
  new Map(flatten(JSON.parse(readFileSync(new URL(`../../${folder}/${language}.json`, import.meta.url)))))
