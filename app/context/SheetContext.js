import { createContext } from 'react'

/** From a sheet host: `{ show, close }`. */
export const SheetHostContext = createContext(null)

/** Inside a sheet: the function that closes it without an answer. */
export const DismissSheetContext = createContext(null)
