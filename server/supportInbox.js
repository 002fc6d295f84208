// Control characters in a message must not drive the operator's terminal.
const printable = text => text.replace(/[^\P{Cc}\n\t]/gu, '\ufffd')

/** Support messages, oldest first, as text for a terminal. */
export async function readSupportInbox(db) {
  const messages = await db('supportMessages').orderBy('id')
  const entries = messages.map(
    ({ id, sentAt, email, message }) =>
      `#${id}  ${new Date(sentAt).toISOString()}  ${printable(email)}\n${printable(message).replace(/^/gm, '    ')}`,
  )
  return entries.join('\n\n') || 'No support messages.'
}
