import { MODALS, TABS } from './screens.js'

const pathsOf = screens => Object.fromEntries(screens.map(({ name, path }) => [name, path]))

const tabLinks = ({ name, path, details }) => [
  `${name}Tab`,
  { path, initialRouteName: name, screens: { [name]: '', ...pathsOf(details) } },
]

/** Every screen has an address, so that a browser's back button and reload work. */
export const LINKS = {
  prefixes: ['potteryglazetracker://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(TABS.map(tabLinks)) }, ...pathsOf(MODALS) },
  },
}
