import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './userActions';

export const NOTE_LABEL = 'Add a note, if you like';

/** Long-presses the step's first paragraph, which highlights it and opens its note. */
export function highlightFirstParagraph() {
  return flushUpdates(() => fireEvent(screen.getAllByTestId('paragraph')[0], 'longPress'));
}
