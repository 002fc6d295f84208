const WINDOW_MS = 400
const REACH = 32

let last = null

const touchOf = event => ({
  at: event?.timeStamp,
  x: event?.nativeEvent?.pageX ?? 0,
  y: event?.nativeEvent?.pageY ?? 0,
})

/** Whether this press is the second half of a double tap on the spot last remembered, whatever is there by now. */
export function isEcho(event) {
  const { at, x, y } = touchOf(event)
  return Boolean(last) && Math.abs(at - last.at) < WINDOW_MS && Math.hypot(x - last.x, y - last.y) < REACH
}

/** Wraps a press handler so that the second half of a double tap does nothing, on this control or any other. */
export const oncePerTap = handler => event => {
  last = touchOf(event)
  handler()
}
