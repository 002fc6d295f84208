function listen(type, listener) {
  window.addEventListener(type, listener)
  return () => window.removeEventListener(type, listener)
}

export const onDismissKey = dismiss => listen('keyup', event => event.key === 'Escape' && dismiss())

export const askBeforeClosing = () => listen('beforeunload', event => event.preventDefault())
