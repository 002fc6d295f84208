import { action, computed, makeObservable, observable, toJS } from 'mobx'

let lastKey = 0

/** Rows of an editor's list need a key that stays with them while they are dragged. */
export const keyed = row => ({ ...row, key: `row${++lastKey}` })

/** "lines.2.percent" becomes "<that row's key>.percent", so that a problem stays with its row when rows move. */
export const byRowKey = (path, rows) => path.replace(/^\w+\.(\d+)/, (_, index) => rows[index].key)

/** What an editor holds while it is being typed in. A subclass turns `fields` into `values`, and may add `hasOtherChanges`. */
export class EditorForm {
  #opened

  constructor(fields) {
    this.fields = fields
    this.#opened = JSON.stringify(fields)
    makeObservable(this, { fields: observable, isChanged: computed, change: action, changeRow: action })
  }

  get isChanged() {
    return JSON.stringify(toJS(this.fields)) !== this.#opened || Boolean(this.hasOtherChanges)
  }

  /** The props that tie a control to one field. */
  bind(field, problems) {
    return { value: this.fields[field], problem: problems[field], onChange: value => this.change({ [field]: value }) }
  }

  change(fields) {
    Object.assign(this.fields, fields)
  }

  changeRow(row, fields) {
    Object.assign(row, fields)
  }
}
