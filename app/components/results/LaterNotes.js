import { observer } from 'mobx-react-lite'

import { LIMITS } from '../../../pottery/schemas.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { useAttempt, useSubmit } from '../../hooks/useAttempt.js'
import { useSheets } from '../../hooks/useSheets.js'
import { laterNoteDraftKey } from '../../store/ResultStore.js'
import { Button, IconButton } from '../core/Button.js'
import { DateField, Field } from '../core/Field.js'
import { Card, Fact, Hint, Note, Row, Section, Stack } from '../core/Layout.js'
import { Sheet } from '../core/Sheet.js'

const LaterNoteSheet = observer(function LaterNoteSheet({ firingId, onDone }) {
  const { results, drafts, clock } = useStudio()
  const { t } = useWords()
  const { submit, problems, failure } = useSubmit()
  const key = laterNoteDraftKey(firingId)
  const note = { date: clock.today, text: '', ...drafts.get(key) }

  return (
    <Sheet title={t('later.add')}>
      <Field
        multiline

        label={t('later.note')}
        value={note.text}
        onChange={text => drafts.change(key, { text })}
        problem={problems.text}
        limit={LIMITS.notes}
      />
      <DateField label={t('common.date')} value={note.date} onChange={date => drafts.change(key, { date })} />
      {failure && <Note tone='danger'>{failure}</Note>}
      <Button
        kind='filled'
        title={t('later.save')}
        onPress={() => submit(() => results.addLaterNote(firingId, note).then(onDone))}
      />
    </Sheet>
  )
})

export function LaterNotes({ firing }) {
  const { results, notices } = useStudio()
  const { t, date } = useWords()
  const present = useSheets()
  const attempt = useAttempt()

  async function remove(note) {
    const done = await attempt(() => results.removeLaterNote(note.id))
    if (done) notices.show({ message: t('later.deleted'), change: done.change })
  }

  return (
    <Section
      title={t('later.title')}
      action={
        <Button
          kind='plain'
          icon='plus'
          title={t('later.add')}
          onPress={() => present(LaterNoteSheet, { firingId: firing.id })}
        />
      }>
      {!firing.laterNotes.length && <Hint>{t('later.hint')}</Hint>}
      {firing.laterNotes.map(note => (
        <Card key={note.id}>
          <Row>
            <Stack grow>
              <Fact label={date(note.date)}>{note.text}</Fact>
            </Stack>
            <IconButton
              icon='trash-can-outline'
              label={t('later.delete', { date: date(note.date) })}
              onPress={() => remove(note)}
            />
          </Row>
        </Card>
      ))}
    </Section>
  )
}
