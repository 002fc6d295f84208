import { LIMITS } from '../../../pottery/schemas.js'
import { useWords } from '../../context/WordsContext.js'
import { IconButton } from '../core/Button.js'
import { Copy } from '../core/Copy.js'
import { Row } from '../core/Layout.js'

/** Coats are optional: stepping below one leaves them unnoted. */
export function CoatsStepper({ coats, onChange }) {
  const { t } = useWords()
  return (
    <Row gap={0} style={{ flexShrink: 1 }}>
      <IconButton
        icon='minus-circle-outline'
        label={t('coats.fewer')}
        disabled={!coats}
        onPress={() => onChange(coats - 1 || null)}
      />
      <Copy aria-live='polite'>{coats ? t('coats.count', { count: coats }) : t('coats.none')}</Copy>
      <IconButton
        icon='plus-circle-outline'
        label={t('coats.more')}
        disabled={coats === LIMITS.coats}
        onPress={() => onChange((coats ?? 0) + 1)}
      />
    </Row>
  )
}
