import { makeAutoObservable } from 'mobx'

/** Babel turns #private members into hidden properties, which MobX would otherwise try to make observable. */
export function autoObservable(store, overrides, options) {
  const hidden = Object.getOwnPropertyNames(store).filter(
    name => !Object.prototype.propertyIsEnumerable.call(store, name),
  )
  makeAutoObservable(store, { ...Object.fromEntries(hidden.map(name => [name, false])), ...overrides }, options)
}
