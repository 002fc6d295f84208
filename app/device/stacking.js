export const PRESENTATION = { detail: 'card', editor: 'modal' }

/** The native stack hides covered screens itself. */
export const COVERED_STYLE = null
