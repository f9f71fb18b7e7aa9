// Versions that ship their own types crash Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
