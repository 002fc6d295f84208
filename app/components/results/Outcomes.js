import { OUTCOMES, tally } from '../../../pottery/outcomes.js'
import { useWords } from '../../context/WordsContext.js'
import { BROKEN_ICON } from '../../style/tokens.js'
import { Copy } from '../core/Copy.js'
import { Row, Tag } from '../core/Layout.js'

const LOOKS = {
  good: { icon: 'check-circle-outline', tone: 'good' },
  second: { icon: 'circle-half-full', tone: 'warning' },
  refire: { icon: 'refresh', tone: 'warning' },
  lost: { icon: BROKEN_ICON, tone: 'danger' },
  planned: { icon: 'check-circle-outline', tone: 'good' },
  mixed: { icon: 'circle-half-full', tone: 'warning' },
  failed: { icon: 'close-circle-outline', tone: 'danger' },
  stopped: { icon: 'stop-circle-outline', tone: 'danger' },
}

export const describeTally = (outcomes, { t, list }) =>
  list(tally(outcomes, OUTCOMES).map(([outcome, count]) => t(`tally.${outcome}`, { count })))

export const describeDefects = (defects, { t, list }) => list(defects.map(defect => t(`defect.${defect}`)))

export function FiringStatus({ firing: { unloadedOn, verdict } }) {
  const { t } = useWords()
  if (!unloadedOn) {
    return (
      <Tag icon='timer-sand' tone='warning'>
        {t('results.awaiting')}
      </Tag>
    )
  }
  return <Tag {...(LOOKS[verdict] ?? { icon: 'check' })}>{t(verdict ? `verdict.${verdict}` : 'results.unloaded')}</Tag>
}

/** How one piece came out of one firing. */
export function PieceResult({ result: { outcome, defects, note } }) {
  const words = useWords()
  if (!outcome) return null
  return (
    <>
      <Row wrap>
        <Tag {...LOOKS[outcome]}>{words.t(`outcome.${outcome}`)}</Tag>
        <Copy kind='small'>{describeDefects(defects, words)}</Copy>
      </Row>
      {Boolean(note) && <Copy>{note}</Copy>}
    </>
  )
}
