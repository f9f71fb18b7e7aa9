import type { ReactNode } from 'react';
import type { SliderProps } from './Slider';
import { ThumbTrack } from './ThumbTrack';

/** In a browser, the platform's slider cannot be reached by keyboard. */
export function Slider({ label, steps, step, onChange, onCommit }: SliderProps): ReactNode {
  const thumb = { label, value: step, valueText: steps[step] ?? '', onChange };
  return <ThumbTrack min={0} max={steps.length - 1} thumbs={[thumb]} onCommit={onCommit} />;
}
