import { observer } from 'mobx-react-lite'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { useStudio } from '../../context/StudioContext.js'
import { useLook } from '../../context/ThemeContext.js'
import { useWords } from '../../context/WordsContext.js'
import { announce } from '../../device/feedback.js'
import { useAttempt } from '../../hooks/useAttempt.js'
import { PALETTES, RADIUS } from '../../style/tokens.js'
import { Button, IconButton } from './Button.js'
import { Copy } from './Copy.js'
import { Row } from './Layout.js'

const QUICK = { animation: { scale: 0.3 } }

const Notice = observer(function Notice({ notice: { message, change, offer, until } }) {
  const { notices, log } = useStudio()
  const { t } = useWords()
  const [timeLeft] = useState(() => until - Date.now())
  const attempt = useAttempt()
  const inverse = PALETTES[useLook().colors.scheme === 'dark' ? 'light' : 'dark']
  useEffect(() => void announce(message), [message])

  async function undo() {
    notices.dismiss()
    if (await attempt(() => log.undo(change))) notices.show({ message: t('common.undone') })
  }

  return (
    <Snackbar
      visible
      theme={QUICK}
      accessibilityLiveRegion='none'
      duration={timeLeft}
      onDismiss={notices.dismiss}
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={[styles.toast, { backgroundColor: inverse.band }]}>
      <Row gap={0}>
        <Row wrap gap={0} style={styles.body}>
          <Copy tone={inverse.text} style={styles.message}>
            {message}
          </Copy>
          <Row wrap gap={0} style={styles.actions}>
            {offer && <Button kind='plain' tone={inverse.accent} title={offer.label} onPress={notices.acceptOffer} />}
            {log.canUndo(change) && (
              <Button kind='plain' tone={inverse.accent} title={t('common.undo')} onPress={undo} />
            )}
          </Row>
        </Row>
        <IconButton icon='close' tone={inverse.muted} label={t('common.dismiss')} onPress={notices.dismiss} />
      </Row>
    </Snackbar>
  )
})

/** The live region stays in place while notices come and go, or a browser's screen reader would miss them. */
export const Toast = observer(function Toast() {
  const { current } = useStudio().notices
  return <View role='status'>{current && <Notice key={current.id} notice={current} />}</View>
})

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, marginTop: 8, borderRadius: RADIUS.card },
  content: { marginVertical: 2, marginRight: 0 },
  body: { flex: 1 },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: 8 },
  actions: { marginLeft: 'auto', justifyContent: 'flex-end', maxWidth: '100%' },
})
