import { observer } from 'mobx-react-lite'
import { View } from 'react-native'

import { useStudio } from '../../context/StudioContext.js'
import { themedStyles } from '../../context/ThemeContext.js'
import { useWords } from '../../context/WordsContext.js'
import { dotted } from '../../locales/words.js'
import { RADIUS } from '../../style/tokens.js'
import { Button } from '../core/Button.js'
import { Copy, Icon } from '../core/Copy.js'
import { Card, Hint, Note, Row, Stack, Tag } from '../core/Layout.js'
import { Tap } from '../core/Tap.js'

const EXPLAINED = ['timeout', 'unreachable', 'rate-limited', 'quota-exceeded', 'not-saved']

export function describeFailure(failure, t) {
  const cause = failure?.detail ?? t(`advisor.failure.${EXPLAINED.includes(failure?.code) ? failure.code : 'other'}`)
  return `${cause} ${t('advisor.notCounted')}`
}

function Answer({ text }) {
  const styles = useStyles()
  const { t } = useWords()
  return (
    <>
      <View style={styles.answer}>
        <Copy selectable>{text}</Copy>
      </View>
      <View role='note' style={styles.disclaimer}>
        <Note icon='test-tube'>{t('advisor.disclaimer')}</Note>
      </View>
    </>
  )
}

export const QuestionCard = observer(function QuestionCard({ question, isOpen, onToggle, onRetry }) {
  const { advisor } = useStudio()
  const { t, dateOf, cone } = useWords()
  const { mode, prompt, details, askedAt } = question
  const status = advisor.statusOf(question)
  const subject = dotted(
    t(`advisor.mode.${mode}`),
    details.defect && t(`defect.${details.defect}`),
    details.cone && cone(details.cone),
    details.finish && t(`finish.${details.finish}`),
  )

  return (
    <Card>
      <Tap aria-expanded={isOpen} onPress={() => onToggle(question.id)}>
        <Row>
          <Stack gap={2} grow>
            <Copy kind='strong'>{subject}</Copy>
            <Hint>{dateOf(askedAt)}</Hint>
          </Stack>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone='muted' />
        </Row>
        <Hint numberOfLines={isOpen ? undefined : 2}>
          {isOpen ? prompt : prompt.slice(0, 200).replace(/\s*\n\s*/g, ' · ')}
        </Hint>
      </Tap>
      {status === 'pending' && <Tag icon='timer-sand'>{t('advisor.pending')}</Tag>}
      {status === 'failed' && <Note tone='warning'>{describeFailure(question.failure, t)}</Note>}
      {status === 'failed' && question.failure?.code !== 'unanswerable' && (
        <Button
          icon='refresh'
          title={t('advisor.retry')}
          disabled={advisor.isSending}
          onPress={() => onRetry(question)}
        />
      )}
      {status === 'answered' && isOpen && <Answer text={question.answer} />}
    </Card>
  )
})

const useStyles = themedStyles(colors => ({
  answer: { paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.rule },
  disclaimer: { padding: 12, borderRadius: RADIUS.control, backgroundColor: colors.band },
}))
