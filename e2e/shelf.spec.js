import { expect, test } from './fixtures.js'

test('check 1: add a piece, and find it after a restart', async ({ potter, page }) => {
  await expect(potter.text('No pieces yet')).toBeVisible()
  await potter.tap('Add piece')
  await potter.field('Name').fill('Tea bowl')
  await potter.button('Save').dblclick()
  await potter.tap('Back')
  await page.reload()
  await expect(potter.card('Tea bowl')).toHaveCount(1)
  await expect(potter.card('Tea bowl')).toContainText('Bowl')
  await expect(potter.button('Greenware 1')).toBeVisible()
})

test('check 2: filter by stage', async ({ potter }) => {
  await potter.addPieces('Mug', { count: 2 })
  await potter.addPieces('Vase', { stage: 'Bisque' })
  await expect(potter.button(/^(Mug|Vase)/)).toHaveText([/^Vase/, /^Mug 1/, /^Mug 2/])
  await potter.tap('Bisque 1')
  await expect(potter.button(/^(Mug|Vase)/)).toHaveText([/^Vase/])
  await potter.tap('Finished 0')
  await expect(potter.text('Nothing finished yet')).toBeVisible()
})

test('check 3: advance to the end, and going back asks first', async ({ potter, page }) => {
  await potter.addPieces('Jar', { stage: 'Glazed' })
  await potter.card('Jar').click()
  await potter.tap('Advance to Finished')
  await expect(potter.button('Advance')).toBeDisabled()
  await expect(page.locator('[aria-current=step]')).toContainText('Finished')

  await potter.tap('Set stage')
  await potter.choose('Bisque')
  await potter.tap('Move back')
  await potter.tap(/^Correct date: Bisque/)
  await page.getByLabel('Date', { exact: true }).fill('2026-03-03')
  await potter.tap('Save')
  await expect(page.locator('[aria-current=step]')).toContainText('Bisque3 Mar')
})

test('1 tap moves one piece, 4 move twelve, and 1 undoes either', async ({ potter }) => {
  await potter.addPieces('Mug', { count: 12 })
  const tapsUntil = (chip, ...names) =>
    potter.countTaps(async () => {
      for (const name of names) await potter.tap(name)
      await expect(potter.button(chip)).toBeVisible()
    })

  expect(await tapsUntil('Bisque 1', 'Advance Mug 1 to Bisque')).toBe(1)
  expect(await tapsUntil('Bisque 0', 'Undo')).toBe(1)
  expect(await tapsUntil('Bisque 12', 'Greenware 12', 'Select', 'Select all', 'Advance selected')).toBe(4)
  await expect(potter.toast()).toContainText('12 pieces moved to Bisque')
  expect(await tapsUntil('Greenware 12', 'Undo')).toBe(1)
})

test('field case 12: a double tap moves one piece, even when the next card slides under it', async ({
  potter,
  page,
}) => {
  await potter.addPieces('Mug', { count: 3 })
  await potter.tap('Greenware 3')
  await potter.button('Advance Mug 1 to Bisque').hover()
  // A session of its own lets the two taps carry their own times, however busy the machine is.
  const { x, y } = await potter.button('Advance Mug 1 to Bisque').boundingBox()
  const input = await page.context().newCDPSession(page)
  const first = Date.now() / 1000
  for (const timestamp of [first, first + 0.25]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await input.send('Input.dispatchMouseEvent', {
        type,
        x: x + 20,
        y: y + 20,
        button: 'left',
        clickCount: 1,
        timestamp,
      })
    }
    await expect(potter.card('Mug 1')).toBeHidden()
  }
  await potter.pause()
  await expect(potter.button('Bisque 1')).toBeVisible()
})

test('the list keeps its place through an advance and a visit to a piece', async ({ potter, page }) => {
  await potter.addPieces('Mug', { count: 100 })
  await potter.card('Mug 2').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 400)
    await expect(potter.card('Mug 72')).toBeVisible({ timeout: 150 })
  }).toPass({ intervals: [0] })
  await potter.card('Mug 72').evaluate(card => card.scrollIntoView({ block: 'center' }))
  await potter.pause()
  const place = await potter.card('Mug 72').boundingBox()
  await potter.tap('Advance Mug 72 to Bisque')
  await potter.card('Mug 72').click()
  await potter.tap('Back')
  await potter.pause()
  expect((await potter.card('Mug 72').boundingBox()).y).toBeCloseTo(place.y, -1)
  expect(await potter.button(/^Mug/).count()).toBeLessThan(25)
})

test('glazing offers each next step, and a broken piece leaves the chips', async ({ potter }) => {
  await potter.addBoughtGlaze('Celadon')
  await potter.addPieces('Mug', { count: 2, stage: 'Bisque' })
  await potter.tap('Advance Mug 1 to Glazed')
  await potter.tap('Link glaze')
  await potter.tap(/^Celadon/)
  await expect(potter.card('Mug 1')).toContainText('Celadon')

  await potter.linkGlaze('Mug 2', 'Celadon')
  await potter.tap('Move to Glazed')
  await expect(potter.toast()).toContainText('Mug 2 moved to Glazed')
  await potter.tap('Mark broken')
  await potter.tap('Back')
  await expect(potter.button('Glazed 1')).toBeVisible()
  await potter.tap('Broken 1')
  await expect(potter.button(/^Mug/)).toHaveText([/^Mug 2/])
})

test('errors show at their fields, and leaving by any way asks first', async ({ potter, page }) => {
  await potter.tap('Add piece')
  await potter.field('Height').fill('3001')
  await potter.tap('Save')
  await expect(page.getByRole('alert')).toHaveText([/Fill this in/, /Enter at most 3,000/])
  await potter.tap('Cancel')
  await potter.tap('Keep editing')
  await page.evaluate(() => history.back())
  await potter.tap('Keep editing')
  await expect(potter.field('Height')).toHaveValue('3001')
  await potter.tap('Cancel')
  await potter.tap('Discard')
  await expect(potter.text('No pieces yet')).toBeVisible()
})

test('a custom form and a size in inches', async ({ potter }) => {
  await potter.tap('Add piece')
  await potter.field('Name').fill('Pot')
  await potter.tap('Form: Bowl')
  await potter.tap('New category…')
  await potter.field('Category name').fill('Teapot')
  await potter.tap('Add category')
  await expect(potter.button('Form: Teapot')).toBeVisible()
  await potter.choose('in')
  await potter.field('Height').fill('4,25')
  await potter.tap('Save')
  await expect(potter.text('Height 107.95 mm')).toBeVisible()
  await expect(potter.text('Teapot')).toBeVisible()
})
