import debounce from 'lodash.debounce'
import { useEffect, useMemo } from 'react'

/** Short enough that results still land within 100 ms of the last key. */
const PAUSE_MS = 30

export function useDebouncedSearch(onSearch) {
  const search = useMemo(() => debounce(onSearch, PAUSE_MS), [onSearch])
  useEffect(() => search.cancel, [search])
  return search
}
