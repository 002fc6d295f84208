import { observer } from 'mobx-react-lite'
import { useCallback, useState } from 'react'

import { Button } from '../../components/core/Button.js'
import { ConfirmSheet, discardQuestion } from '../../components/core/ConfirmSheet.js'
import { Heading, Hint, Row } from '../../components/core/Layout.js'
import { List } from '../../components/core/List.js'
import { Page, PendingPage } from '../../components/core/Page.js'
import { describeFiring } from '../../components/firings/FiringCard.js'
import { MarkRow } from '../../components/results/MarkRow.js'
import { MarkSheet } from '../../components/results/MarkSheet.js'
import { ResultFields } from '../../components/results/ResultFields.js'
import { SaveBar } from '../../components/results/SaveBar.js'
import { describeMoves } from '../../components/shelf/moveWords.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { tapFeedback } from '../../device/feedback.js'
import { useSubmit } from '../../hooks/useAttempt.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { useOnce } from '../../hooks/useLive.js'
import { useSheets } from '../../hooks/useSheets.js'
import { dotted } from '../../locales/words.js'
import { Selection } from '../../store/Selection.js'

const LoadHeading = observer(function LoadHeading({ count, selection }) {
  const { t } = useWords()
  return (
    <Row spread wrap>
      <Heading>{t('load.count', { count })}</Heading>
      {count > 1 && (
        <Button
          kind='plain'
          title={t(selection.active ? 'common.done' : 'results.markSeveral')}
          onPress={selection.active ? selection.stop : selection.start}
        />
      )}
    </Row>
  )
})

const DiscardDraft = observer(function DiscardDraft({ form }) {
  const { results } = useStudio()
  const { t } = useWords()
  const present = useSheets()
  return (
    results.hasDraft(form.firing.id) && (
      <Row spread wrap gap={0}>
        <Hint>{t('results.draftKept')}</Hint>
        <Button
          kind='plain'
          title={t('results.discardDraft')}
          onPress={async () => (await present(ConfirmSheet, discardQuestion(t))) && form.discard()}
        />
      </Row>
    )
  )
})

function Results({ firing }) {
  const { results, notices } = useStudio()
  const words = useWords()
  const { t, date } = words
  const goTo = useGoTo()
  const present = useSheets()
  const submission = useSubmit()
  const [form] = useState(() => results.formFor(firing))
  const [selection] = useState(() => new Selection())

  const mark = useCallback(
    pieceIds => present(MarkSheet, { form, pieceIds }).then(selection.stop),
    [present, form, selection],
  )
  const renderRow = useCallback(
    piece => <MarkRow form={form} pieceId={piece.id} selection={selection} onMark={mark} />,
    [form, selection, mark],
  )

  async function save() {
    const { result, change } = await results.save(firing, form.values)
    tapFeedback()
    const broken = result.brokenCount > 0 && t('piece.markedBroken', { count: result.brokenCount })
    notices.show({ message: dotted(t('results.saved'), describeMoves(result.moves, t), broken), change })
    goTo.back()
  }

  return (
    <Page
      title={t('results.title')}
      exit='close'
      footer={<SaveBar {...{ form, selection, submission }} onMark={mark} onSave={() => submission.submit(save)} />}>
      <List
        hasForm
        rows={firing.load}
        renderRow={renderRow}
        footer={<DiscardDraft form={form} />}
        header={
          <>
            <Hint>{dotted(firing.kiln, date(firing.date), describeFiring(firing, words))}</Hint>
            <ResultFields form={form} problems={submission.problems} />
            {firing.load.length > 0 && <LoadHeading count={firing.load.length} selection={selection} />}
          </>
        }
      />
    </Page>
  )
}

export function Unloading({ route }) {
  const { id } = route.params
  const { firings } = useStudio()
  const outcome = useOnce(useCallback(() => firings.find(id), [firings, id]))
  return outcome.data ? <Results firing={outcome.data} /> : <PendingPage outcome={outcome} exit='close' />
}
