/** An ad source resolves to what the slot should show, or rejects. No network is named, so this one is a placeholder. */
export const loadLocalAd = async () => ({ titleKey: 'ad.title', textKey: 'ad.placeholder' })
