import { createContext, use } from 'react'

export const StudioContext = createContext(null)

export const useStudio = () => use(StudioContext)
