import { useState, type ReactNode } from 'react';
import { PlaceSheet } from '../place/PlaceSheet';
import { FilterSheet } from './FilterSheet';

export interface SearchControls {
  openFilters: () => void;
  openPlace: () => void;
}

/** The filter sheet and the place sheet that can open over it. Render `sheets` once. */
export function useSearchSheets(): SearchControls & { sheets: ReactNode } {
  const [filtersOpen, setFiltersOpen] = useState(false);
  const [placeOpen, setPlaceOpen] = useState(false);
  const openPlace = (): void => setPlaceOpen(true);

  return {
    openFilters: () => setFiltersOpen(true),
    openPlace,
    sheets: (
      <>
        <FilterSheet
          visible={filtersOpen}
          onClose={() => setFiltersOpen(false)}
          onChangePlace={openPlace}
        />
        <PlaceSheet visible={placeOpen} onClose={() => setPlaceOpen(false)} />
      </>
    ),
  };
}
