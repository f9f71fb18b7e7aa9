import { useFlirtSummary } from './useFlirts';

export function useFlirtsBadge(): number {
  return useFlirtSummary()?.unseen ?? 0;
}
