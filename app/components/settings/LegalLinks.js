import { useWords } from '../../context/WordsContext.js'
import { useSheets } from '../../hooks/useSheets.js'
import { Button } from '../core/Button.js'
import { Copy } from '../core/Copy.js'
import { Actions } from '../core/Layout.js'
import { Sheet } from '../core/Sheet.js'

const TextSheet = ({ title, text }) => (
  <Sheet title={title}>
    <Copy selectable>{text}</Copy>
  </Sheet>
)

export function LegalLinks() {
  const { t } = useWords()
  const present = useSheets()
  return (
    <Actions>
      {['privacy', 'terms'].map(name => (
        <Button
          key={name}
          kind='plain'
          title={t(`legal.${name}`)}
          onPress={() => present(TextSheet, { title: t(`legal.${name}`), text: t(`legal.${name}Text`) })}
        />
      ))}
    </Actions>
  )
}
