import { Advisor } from '../screens/advisor/Advisor.js'
import { FiringDetail } from '../screens/firings/FiringDetail.js'
import { FiringEditor } from '../screens/firings/FiringEditor.js'
import { FiringLog } from '../screens/firings/FiringLog.js'
import { Unloading } from '../screens/firings/Unloading.js'
import { GlazeLibrary } from '../screens/glazes/GlazeLibrary.js'
import { RecipeDetail } from '../screens/glazes/RecipeDetail.js'
import { RecipeEditor } from '../screens/glazes/RecipeEditor.js'
import { Paywall } from '../screens/settings/Paywall.js'
import { Settings } from '../screens/settings/Settings.js'
import { Support } from '../screens/settings/Support.js'
import { PieceDetail } from '../screens/shelf/PieceDetail.js'
import { PieceEditor } from '../screens/shelf/PieceEditor.js'
import { Shelf } from '../screens/shelf/Shelf.js'

/** Records link to one another, so each of the log's tabs can show all three kinds. */
const DETAILS = [
  { name: 'PieceDetail', path: 'piece/:id', component: PieceDetail },
  { name: 'RecipeDetail', path: 'recipe/:id', component: RecipeDetail },
  { name: 'FiringDetail', path: 'firing/:id', component: FiringDetail },
]

export const TABS = [
  { name: 'Shelf', path: 'shelf', icon: 'bowl-outline', component: Shelf, details: DETAILS },
  { name: 'Glazes', path: 'glazes', icon: 'flask-outline', component: GlazeLibrary, details: DETAILS },
  { name: 'Firings', path: 'firings', icon: 'fire', component: FiringLog, details: DETAILS },
  { name: 'Advisor', path: 'advisor', icon: 'lightbulb-on-outline', component: Advisor, details: [] },
  { name: 'Settings', path: 'settings', icon: 'cog-outline', component: Settings, details: [] },
]

export const MODALS = [
  { name: 'PieceEditor', path: 'edit/piece', component: PieceEditor },
  { name: 'RecipeEditor', path: 'edit/recipe', component: RecipeEditor },
  { name: 'FiringEditor', path: 'edit/firing', component: FiringEditor },
  { name: 'Unloading', path: 'unload/:id', component: Unloading },
  { name: 'Paywall', path: 'pro', component: Paywall },
  { name: 'Support', path: 'settings/support', component: Support },
]
