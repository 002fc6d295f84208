import { useState } from 'react'
import { unstable_createElement as createElement } from 'react-native-web'

/** The browser's own date picker. While a date is half typed it has no value, and the last whole one stands. */
export function DateInput({ label, value, onChange, boxStyle, textStyle }) {
  const [halfTyped, setHalfTyped] = useState(null)
  return createElement('input', {
    type: 'date',
    'aria-label': label,
    min: '1900-01-01',
    max: '2999-12-31',
    required: true,
    value: halfTyped ?? value,
    onChange({ target }) {
      setHalfTyped(target.validity.valid ? null : target.value)
      if (target.validity.valid) onChange(target.value)
    },
    onBlur: () => setHalfTyped(null),
    style: [boxStyle, textStyle, { boxSizing: 'border-box', borderStyle: 'solid' }],
  })
}
