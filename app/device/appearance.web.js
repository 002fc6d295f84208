export function applyAppearance({ colors, language }) {
  document.documentElement.style.colorScheme = colors.scheme
  document.documentElement.lang = language
}
