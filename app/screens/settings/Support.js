import { observer } from 'mobx-react-lite'

import { Button } from '../../components/core/Button.js'
import { Copy } from '../../components/core/Copy.js'
import { Field } from '../../components/core/Field.js'
import { Note } from '../../components/core/Layout.js'
import { Page, Scroll } from '../../components/core/Page.js'
import { useStudio } from '../../context/StudioContext.js'
import { useWords } from '../../context/WordsContext.js'
import { useSubmit } from '../../hooks/useAttempt.js'
import { useGoTo } from '../../hooks/useGoTo.js'
import { SUPPORT_DRAFT } from '../../store/ProStore.js'

export const Support = observer(function Support() {
  const { pro, drafts, notices } = useStudio()
  const { t } = useWords()
  const goTo = useGoTo()
  const { submit, problems, failure, isBusy } = useSubmit({
    describe: error => t(error.code === 'pro-only' ? 'support.proOnly' : 'support.notSent'),
  })
  const draft = { email: '', message: '', ...drafts.get(SUPPORT_DRAFT) }
  const bind = field => ({
    label: t(`support.${field}`),
    value: draft[field],
    problem: problems[field],
    onChange: value => drafts.change(SUPPORT_DRAFT, { [field]: value }),
  })

  async function send() {
    await pro.askSupport(draft)
    notices.show({ message: t('support.sent') })
    goTo.back()
  }

  return (
    <Page title={t('support.title')} exit='close'>
      <Scroll>
        <Copy>{t(pro.isPro ? 'support.intro' : 'support.proOnly')}</Copy>
        {pro.isPro && (
          <>
            <Field
              {...bind('email')}
              inputMode='email'
              autoCapitalize='none'
              autoComplete='email'
              autoCorrect={false}
            />
            <Field {...bind('message')} multiline limit={10_000} />
            {failure && <Note tone='danger'>{failure}</Note>}
            <Button
              kind='filled'
              icon='send'
              title={t('advisor.send')}
              disabled={isBusy}
              onPress={() => submit(send)}
            />
          </>
        )}
      </Scroll>
    </Page>
  )
})
