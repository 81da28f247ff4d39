import { Linking } from 'react-native';

import { WIDGET_URL } from '../constants/widgets';
import type { WidgetService } from '../types/services/widgets';
import { registerWidgets } from '../widgets/registerWidgets';

export function createWidgets(): WidgetService {
  return {
    ...registerWidgets(),
    // The initial URL needs no handling, because a cold start opens Today.
    addTapListener(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (url === WIDGET_URL) listener();
      });
      return () => subscription.remove();
    },
  };
}
