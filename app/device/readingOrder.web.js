import debounce from 'lodash.debounce'

export const ROW_MARK = { dataSet: { listRow: '' } }

const topOf = cell => parseFloat(cell.style.top)

function sortCells(list) {
  const cells = [...list.children]
  const sorted = [...cells].sort((a, b) => topOf(a) - topOf(b))
  if (sorted.every((cell, index) => cell === cells[index])) return
  // Moving an element drops its focus, so the others move around the one that has it.
  const still = Math.max(
    0,
    sorted.findIndex(cell => cell.contains(document.activeElement)),
  )
  sorted[still].before(...sorted.slice(0, still))
  sorted[still].after(...sorted.slice(still + 1))
}

/** A list recycles its rows out of order, and a browser's screen reader and Tab key follow the document's order. */
export const keepReadingOrder = debounce(
  () => {
    const rows = [...document.querySelectorAll('[data-list-row]')]
    new Set(rows.map(row => row.parentElement.parentElement)).forEach(sortCells)
  },
  50,
  { leading: true },
)
