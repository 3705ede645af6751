import { render, screen } from '@testing-library/react-native';

import { WebView } from '@/adapters/WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function renderWebView(onOpenLink = jest.fn()) {
  render(<WebView label="Table" html="<table></table>" height={68} onOpenLink={onOpenLink} />);
  return screen.getByLabelText('Table').props;
}

test('the document loads with scripts turned off', () => {
  const props = renderWebView();

  expect(props.javaScriptEnabled).toBe(false);
  expect(props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test('a tapped link is reported, and the web view stays on its document', () => {
  const onOpenLink = jest.fn();
  const props = renderWebView(onOpenLink);

  expect(props.onShouldStartLoadWithRequest({ url: 'https://files.example' })).toBe(false);
  expect(onOpenLink).toHaveBeenCalledWith('https://files.example');
});
