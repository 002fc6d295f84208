import { useCallback, useRef, useState } from 'react'

import { InvalidInput } from '../../pottery/problems.js'
import { useStudio } from '../context/StudioContext.js'
import { useWords } from '../context/WordsContext.js'

// In a browser SQLite does not say why it failed, so the general message mentions free space too.
const failureKey = error =>
  /full|quota|no space/i.test(`${error?.name} ${error?.message}`) ? 'error.storageFull' : 'error.notSaved'

/** Runs an action. If it fails, a toast says so and the result is undefined. */
export function useAttempt() {
  const { notices } = useStudio()
  const { t } = useWords()
  return useCallback(
    async action => {
      try {
        return await action()
      } catch (error) {
        notices.show({ message: t(failureKey(error)) })
      }
    },
    [notices, t],
  )
}

/**
 * Submits a form one time at once. `problems` holds what was wrong with each field, under the path that `rename`
 * gives it, and `failure` is the message for a write that failed.
 */
export function useSubmit({ rename = path => path, describe } = {}) {
  const { t } = useWords()
  const running = useRef(false)
  const [state, setState] = useState({ problems: {} })

  async function submit(action) {
    if (running.current) return
    running.current = true
    setState({ problems: {}, isBusy: true })
    try {
      await action()
      setState({ problems: {} })
    } catch (error) {
      const problems = Object.entries(error instanceof InvalidInput ? error.problems : {})
      setState({
        problems: Object.fromEntries(
          problems.map(([path, problem], index) => [rename(path), { ...problem, isFirst: !index }]),
        ),
        failure: problems.length ? null : (describe?.(error) ?? t(failureKey(error))),
      })
    } finally {
      running.current = false
    }
  }

  return { ...state, submit }
}
