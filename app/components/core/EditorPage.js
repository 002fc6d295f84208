import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef } from 'react'

import { useWords } from '../../context/WordsContext.js'
import { askBeforeClosing } from '../../device/leaving'
import { useSheets } from '../../hooks/useSheets.js'
import { Button } from './Button.js'
import { ConfirmSheet, discardQuestion } from './ConfirmSheet.js'
import { Note } from './Layout.js'
import { Page, Scroll } from './Page.js'

/** Asks before a changed editor is left by any way. Returns `leave`, which navigates without asking. */
export function useLeaveGuard(isChanged) {
  const { t } = useWords()
  const navigation = useNavigation()
  const present = useSheets()
  const isSaved = useRef(false)

  usePreventRemove(isChanged, async ({ data }) => {
    if (isSaved.current || (await present(ConfirmSheet, discardQuestion(t)))) navigation.dispatch(data.action)
  })
  useEffect(() => (isChanged ? askBeforeClosing() : undefined), [isChanged])

  return navigate => {
    isSaved.current = true
    navigate()
  }
}

export function EditorPage({ title, onSave, submission: { isBusy, failure }, scrollRef, children }) {
  const { t } = useWords()
  return (
    <Page
      title={title}
      exit='cancel'
      action={<Button kind='filled' title={t('common.save')} aria-busy={isBusy} onPress={onSave} />}
      pinned={failure && <Note tone='danger'>{failure}</Note>}>
      <Scroll ref={scrollRef}>{children}</Scroll>
    </Page>
  )
}
