import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { press, typeText } from './userActions';

export const listMarkerLabels = () =>
  screen.getAllByTestId('trail-marker').map((marker) => marker.props.accessibilityLabel);

/** Scrolls from the top of the map to its bottom, and calls `inspect` on the way. */
export function scrollThroughMap(inspect: () => void) {
  const tileHeight = (Dimensions.get('window').width * 1600) / 1170;
  for (let tileIndex = 0; tileIndex < 32; tileIndex += 4) {
    const contentOffset = { y: (tileIndex + 0.5) * tileHeight };
    fireEvent.scroll(screen.getByTestId('trail-map'), { nativeEvent: { contentOffset } });
    inspect();
  }
}

export function listAllMarkerLabels() {
  const labels = new Set<string>();
  scrollThroughMap(() => listMarkerLabels().forEach((label) => labels.add(label)));
  return [...labels];
}

export async function findStep(query: string) {
  await press('Trail', 'tab');
  await press(/^The whole trail/);
  await typeText('Find a step by number or word', query);
}

export async function openReader(stepNumber: number) {
  await findStep(String(stepNumber));
  await press(new RegExp(`^Step ${stepNumber},`));
}
