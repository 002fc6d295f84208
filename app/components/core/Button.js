import { themedStyles } from '../../context/ThemeContext.js'
import { RADIUS } from '../../style/tokens.js'
import { Copy, Icon } from './Copy.js'
import { Tap } from './Tap.js'

const TONES = { filled: 'onAccent', soft: 'text', plain: 'accent', danger: 'danger' }

export function Button({ title, icon, kind = 'soft', tone = TONES[kind], style, ...props }) {
  const styles = useStyles()
  return (
    <Tap {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Copy kind='strong' tone={tone} style={styles.title}>
        {title}
      </Copy>
    </Tap>
  )
}

export function IconButton({ icon, tone = 'muted', style, ...props }) {
  const styles = useStyles()
  return (
    <Tap {...props} style={[styles.icon, style]}>
      <Icon name={icon} size={22} tone={tone} />
    </Tap>
  )
}

export function PlusButton(props) {
  const styles = useStyles()
  return (
    <Tap {...props} style={styles.plus}>
      <Icon name='plus' size={26} tone='onAccent' />
    </Tap>
  )
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.band, borderWidth: 1, borderColor: colors.rule },
  danger: { backgroundColor: colors.band, borderWidth: 1, borderColor: colors.rule },
  plain: { paddingHorizontal: 8 },
  title: { textAlign: 'center' },
  icon: { alignItems: 'center' },
  plus: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    alignSelf: 'flex-end',
    backgroundColor: colors.accent,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
}))
