import { observer } from 'mobx-react-lite'

import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { oncePerTap } from '../../hooks/doubleTap.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { Button } from '../core/Button.js'
import { Chip } from '../core/Choices.js'
import { FooterCard } from '../core/FooterCard.js'
import { Row } from '../core/Layout.js'

export const SelectionBar = observer(function SelectionBar({ actions }) {
  const { shelf, firings } = useStudio()
  const { t } = useWords()
  const goTo = useGoTo()
  const { selection } = shelf
  const disabled = !selection.size
  const isBrokenView = shelf.filter === 'broken'

  const onSelected = action => async () => {
    if (await action(selection.ids)) selection.stop()
  }

  function logFiring(ids) {
    firings.handOver(ids)
    goTo.editor('FiringEditor')
    return true
  }

  const others = [
    ['piece.setStage', actions.setStage],
    ['piece.linkGlaze', actions.linkGlaze],
    ['shelf.logFiringWith', logFiring],
    [isBrokenView ? 'piece.markWhole' : 'piece.markBroken', ids => actions.setBroken(ids, !isBrokenView)],
  ]

  return (
    <FooterCard>
      <Row wrap gap={6}>
        {others.map(([key, action]) => (
          <Chip key={key} grow title={t(key)} disabled={disabled} onPress={onSelected(action)} />
        ))}
      </Row>
      {!isBrokenView && shelf.filter !== 'finished' && (
        <Button
          kind='filled'
          icon='arrow-right'
          title={t('shelf.advanceSelected')}
          disabled={disabled}
          onPress={oncePerTap(onSelected(actions.advance))}
        />
      )}
    </FooterCard>
  )
})
