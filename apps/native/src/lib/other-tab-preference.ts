/** A phone runs one copy of the app, so nothing else writes its preferences. */
export function onOtherTabPreference(_key: string, _listener: () => void): void {}
