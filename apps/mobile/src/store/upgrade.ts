export type Perk = 'likes' | 'undo' | 'flirts' | 'chat' | 'private' | 'ads';

export function openUpgrade(_perk: Perk, _onPurchased?: () => void): void {
  return;
}
