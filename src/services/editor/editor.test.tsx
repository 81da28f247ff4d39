import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import type { RichTextEditorHandle, RichTextEditorProps } from '../../types/services/editor';

import { createEditor } from '.';

const mockWebView = { injectJavaScript: jest.fn(), postMessage: jest.fn() };
const mockReadBase64 = jest.fn();

jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockWebView);
      return createElement('WebView', { testID: 'web-view', ...props });
    },
  };
});
jest.mock('expo-constants', () => ({}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = mockReadBase64;
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockReadBase64.mockResolvedValue('Zm9udA==');
});

function renderEditor() {
  const { RichTextEditor } = createEditor();
  const ref = createRef<RichTextEditorHandle>();
  const props: RichTextEditorProps = {
    ref,
    label: 'Entry text',
    initialHtml: '<p>Initial</p>',
    autoFocus: false,
    maxLength: 100,
    appearance: {
      backgroundColor: '#FFFFFF',
      textColor: '#2C2C2C',
      caretColor: '#5A6B52',
      isDark: false,
      isSerif: true,
      fontSize: 18,
      lineHeight: 29,
      paddingHorizontal: 24,
      paddingVertical: 12,
      direction: 'ltr',
    },
    onChangeHtml: jest.fn(),
    onChangeState: jest.fn(),
    onLengthExceeded: jest.fn(),
  };
  render(<RichTextEditor {...props} />);
  return { RichTextEditor, props, ref };
}

const getWebView = () => screen.getByTestId('web-view');
const getInjectedScripts = () => mockWebView.injectJavaScript.mock.calls.join('\n');

function postFromPage(type: string, payload?: unknown) {
  const nativeEvent = { data: JSON.stringify({ type, payload }) };
  return act(async () => fireEvent(getWebView(), 'message', { nativeEvent }));
}

test('a ready page receives initialHtml', async () => {
  renderEditor();
  await postFromPage('editor-ready');

  expect(getInjectedScripts()).toContain('"html":"<p>Initial</p>"');
});

test('loading initialHtml is not reported as an edit', async () => {
  const { props } = renderEditor();
  await postFromPage('editor-ready');
  await postFromPage('content-update');

  expect(props.onChangeHtml).not.toHaveBeenCalled();
});

test.each(['load', 'contentProcessDidTerminate', 'renderProcessGone'])(
  'the page that is mounted after %s receives the latest HTML',
  async (eventName) => {
    renderEditor();
    const firstWebView = getWebView();
    await postFromPage('html-changed', '<p>Edited</p>');
    fireEvent(firstWebView, eventName);
    await postFromPage('editor-ready');

    expect(getWebView() === firstWebView).toBe(false);
    expect(getInjectedScripts()).toContain('"html":"<p>Edited</p>"');
  },
);

test('a new appearance is injected without reloading the page', () => {
  const { RichTextEditor, props } = renderEditor();
  const { html } = getWebView().props.source;
  screen.rerender(<RichTextEditor {...props} appearance={{ ...props.appearance, fontSize: 36 }} />);

  expect(getInjectedScripts()).toContain('font-size: 36px');
  expect(getWebView().props.source.html).toBe(html);
});

test("the padding overrides tentap's inline style", async () => {
  renderEditor();
  await postFromPage('editor-ready');

  expect(getInjectedScripts()).toContain('padding: 12px 24px !important');
});

test('the fonts are embedded as data URIs', async () => {
  renderEditor();
  await postFromPage('editor-ready');

  expect(getInjectedScripts()).toContain('url(data:font/ttf;base64,Zm9udA==)');
});

test('an unreadable font does not keep the entry from loading', async () => {
  mockReadBase64.mockRejectedValue(new Error('ENOENT'));
  renderEditor();
  await postFromPage('editor-ready');

  expect(getInjectedScripts()).toContain('"html":"<p>Initial</p>"');
});

test('toggleFormat posts the action of its bridge', () => {
  renderEditor().ref.current?.toggleFormat('bulletList');

  expect(mockWebView.postMessage).toHaveBeenLastCalledWith(
    '{"type":"action","payload":{"type":"toggle-bulletList"}}',
  );
});

test('the content security policy precedes the first script', () => {
  renderEditor();
  const [head] = getWebView().props.source.html.split('<script');

  expect(head).toContain(`"Content-Security-Policy" content="default-src 'none';`);
});

test.each([
  ['about:blank', true],
  ['file:///dropped.html', false],
])('onShouldStartLoadWithRequest for %s returns %s', (url, expectedResult) => {
  renderEditor();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
});
