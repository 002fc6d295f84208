import axe from 'axe-core'

import { expect, test } from './fixtures.js'
import { tour } from './tour.js'

test.describe.configure({ timeout: 300_000 })

for (const colorScheme of ['light', 'dark']) {
  test.describe(() => {
    test.use({ colorScheme })
    test(`axe finds nothing serious on any screen, ${colorScheme}`, async ({ potter, page }) => {
      await page.evaluate(axe.source)
      await tour(potter, 'en', async name => {
        const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
            name,
          )
          .toEqual([])
      })
    })
  })
}

/** Text that runs off the screen, is cut short in its box, or has a word broken across lines. */
function findClipped() {
  const clipped = []
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const node = walker.currentNode
    const element = node.parentElement
    if (!element.checkVisibility({ opacityProperty: true }) || element.closest('[aria-hidden=true], textarea')) continue
    if (element.scrollWidth > element.clientWidth + 1 && element.clientWidth) clipped.push(node.data)
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{3,}/gu)) {
      const range = new Range()
      range.setStart(node, index)
      range.setEnd(node, index + word.length)
      const boxes = [...range.getClientRects()]
      if (boxes.length > 1 || boxes[0]?.right > innerWidth || boxes[0]?.left < 0) clipped.push(word)
    }
  }
  return [...new Set(clipped)]
}

for (const locale of ['de', 'pl']) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 320, height: 640 } })
    test(`nothing clips at 320 wide, ${locale}`, ({ potter, page }) =>
      tour(potter, locale, async name => expect.soft(await page.evaluate(findClipped), name).toEqual([])))
  })
}
