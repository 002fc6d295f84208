export const listForms = sql =>
  sql.all(
    `SELECT id, name, builtIn, EXISTS (SELECT 1 FROM Piece WHERE formId = FormCategory.id) AS inUse
     FROM FormCategory ORDER BY rowid`,
  )

export async function createForm(sql, { name }, { newId }) {
  const id = newId()
  await sql.insert('FormCategory', [{ id, name, builtIn: 0 }])
  return id
}

/** The foreign key refuses a form that a piece uses. */
export const deleteForm = (sql, id) => sql.run('DELETE FROM FormCategory WHERE id = ? AND NOT builtIn', id)
