import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';

import type { TabParamList } from '../../src/types/navigation';

import { answerPrompt, press, pressRow } from './phone';

/** A user's step, which finds its controls in the language of `t`. */
export type Action = (page: Page, t: TFunction) => Promise<unknown>;

export function chainActions(...actions: Action[]): Action {
  return async (page, t) => {
    for (const action of actions) await action(page, t);
  };
}

export function pressControl(labelKey: ParseKeys, role?: 'radio' | 'switch'): Action {
  return (page, t) => press(page, t(labelKey), role);
}

export function openRow(titleKey: ParseKeys): Action {
  return (page, t) => pressRow(page, t(titleKey));
}

export function openTab(name: keyof TabParamList): Action {
  return (page, t) => press(page, t(`tabs.${name}`), 'tab');
}

export function fillField(labelKey: ParseKeys, text: string): Action {
  return (page, t) => page.getByLabel(t(labelKey), { exact: true }).last().fill(text);
}

export function waitForText(textKey: ParseKeys): Action {
  return (page, t) => page.getByText(t(textKey)).last().waitFor();
}

/** Runs `openPicker`, and answers the file picker that it opens with one file. */
export function pickFile(openPicker: Action, name: string, buffer: Buffer): Action {
  return async (page, t) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      openPicker(page, t),
    ]);
    await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
  };
}

/** Makes the preview's database reject, or never answer, statements that contain `sqlFragment`. */
export function interceptSql(sqlFragment: string, outcome: 'reject' | 'hang'): Action {
  return (page) =>
    page.evaluate(
      (fault) => {
        const { postMessage } = Worker.prototype;
        window.previewDevice.system.shutdownSignal.addEventListener('abort', () => {
          Worker.prototype.postMessage = postMessage;
        });
        Worker.prototype.postMessage = function (message, transfer) {
          const ports = transfer as MessagePort[];
          if (!JSON.stringify(message).includes(fault.sqlFragment)) {
            postMessage.call(this, message, { transfer: ports });
          } else if (fault.outcome === 'reject') {
            ports[0]?.postMessage({ errorMessage: 'disk I/O error' });
          }
        };
      },
      { sqlFragment, outcome },
    );
}

export const goBack = pressControl('common.back');
export const openSettings = pressControl('settings.title');
export const acceptPrompt: Action = (page) => answerPrompt(page, true);
export const refusePrompt: Action = (page) => answerPrompt(page, false);

export function openSettingsRow(titleKey: ParseKeys): Action {
  return chainActions(openSettings, openRow(titleKey));
}

export function findStep(query: string): Action {
  return chainActions(openTab('Trail'), openRow('trail.overview'), (page) =>
    page.getByRole('textbox').fill(query),
  );
}
