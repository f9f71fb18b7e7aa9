import { create } from 'zustand';

const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Returns the function that takes the overlay off again. */
export function stackOverlay(id: string): () => void {
  useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => useOverlays.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
}

/** The sheet or dialog in front, if any is open. */
export function useTopOverlay(): string | undefined {
  return useOverlays(({ ids }) => ids[ids.length - 1]);
}

export function useIsCovered(id: string): boolean {
  return useOverlays(({ ids }) => ids.slice(0, -1).includes(id));
}
