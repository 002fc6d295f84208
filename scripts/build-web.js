import { EXPO_ENV, run, whenStale } from './run.js'

const SOURCES = [
  'App.js',
  'index.js',
  'app',
  'app.json',
  'assets',
  'pottery',
  'public',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
]

// npm also runs this after every install, as `prepare`, which is how a packed or git-installed copy gets the app.
if (!process.env.SKIP_WEB_BUILD) {
  whenStale({ sources: SOURCES, stamp: 'dist/web.built' }, () => {
    console.error('Building the app for the browser. This takes about a minute.')
    // Its output goes to stderr, because `npm pack` prints the file's name on stdout.
    run('npx expo export --platform web --output-dir dist/web 1>&2', EXPO_ENV)
  })
}
