import AsyncStorage from '@react-native-async-storage/async-storage';
import { Switch } from 'react-native';

import type { Services } from '../types/services';

import { createAudio } from './audio';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { createEditor } from './editor';
import { createFiles } from './files';
import { haptics } from './haptics';
import { keyStorage } from './keyStorage';
import { createLifecycle } from './lifecycle';
import { locale } from './locale';
import { createPrinting } from './printing';
import { createPrivacyServices } from './privacy';
import { random } from './random';
import { createReminderScheduler } from './reminderScheduler';
import { RootView } from './RootView';
import { sqlite } from './sqlite';
import { createWidgets } from './widgets';

export function createDeviceServices(): Services {
  return {
    ...createPrivacyServices(),
    audio: createAudio(),
    clock,
    editor: createEditor(),
    files: createFiles(),
    haptics,
    keyStorage,
    lifecycle: createLifecycle(),
    locale,
    printing: createPrinting(),
    random,
    reminderScheduler: createReminderScheduler(),
    settingsStorage: AsyncStorage,
    sqlite,
    views: { RootView, Switch, DateTimePicker },
    widgets: createWidgets(),
  };
}
