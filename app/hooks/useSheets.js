import { use, useCallback, useEffect, useRef } from 'react'

import { SheetHostContext } from '../context/SheetContext.js'

/**
 * `present(Component, props)` opens a sheet and resolves to what it passes to `onDone`, or to undefined when it is
 * dismissed. A sheet goes when the screen that opened it does.
 */
export function useSheets() {
  const host = use(SheetHostContext)
  const opened = useRef(null)

  useEffect(() => () => host.close(opened.current), [host])

  return useCallback(
    (Component, props) =>
      new Promise(resolve => {
        opened.current = { Component, props, resolve }
        host.show(opened.current)
      }),
    [host],
  )
}
