/** A phone's screen reader goes by position, so recycled rows need no help. */
export const ROW_MARK = {}

export const keepReadingOrder = undefined
