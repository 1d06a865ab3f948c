// A phone's fonts are installed with the app, so there is nothing to download.

export function preloadFonts(): void {}
