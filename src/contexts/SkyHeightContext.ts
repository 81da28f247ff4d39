import { createContext } from 'react';

/** Reports how far down the screen the text over the painting reaches, in points. */
export const SkyHeightContext = createContext<(skyHeight: number) => void>(() => undefined);
