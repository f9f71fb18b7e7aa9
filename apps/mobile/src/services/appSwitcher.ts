/**
 * Does nothing here. The library's only way on Android also forbids screenshots, which members need
 * as evidence of abuse, so package.json leaves it and its permissions out of that build.
 */
export function blurInAppSwitcher(): void {}
