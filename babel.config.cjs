/** A phone has no origin to fall back on, so a release bundle for one must be told where the backend is. */
function requireBackendAddress(platform) {
  if (/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) return
  throw new Error(`A release for ${platform} needs EXPO_PUBLIC_API_URL, the https:// address of the backend.`)
}

module.exports = api => {
  const platform = api.caller(caller => caller?.platform)
  const isRelease = api.env('production')
  if (isRelease && (platform === 'ios' || platform === 'android')) requireBackendAddress(platform)
  // Paper's plugin turns its imports into one for each component, so the unused ones stay out of the bundle.
  return { presets: ['babel-preset-expo'], plugins: isRelease ? ['react-native-paper/babel'] : [] }
}
