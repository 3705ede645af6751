import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { PdfViewer } from '@/adapters/PdfViewer';

jest.mock('react-native-pdf', () => jest.fn(() => null));

function renderPdfViewer(props) {
  render(<PdfViewer uri="file:///cache/Document.pdf" zoom={1} {...props} />);
  return Pdf.mock.lastCall[0];
}

test('the PDF viewer reports the page count when the file has loaded', () => {
  const onPageChange = jest.fn();

  renderPdfViewer({ onPageChange }).onLoadComplete(12);

  expect(onPageChange).toHaveBeenCalledWith(1, 12);
});

test.each([
  ['Password required or incorrect password.', 'password_protected'],
  ['Load pdf failed. path=/cache/Document.pdf', 'damaged'],
])('the PDF viewer’s error "%s" is %s', (message, expectedFailure) => {
  const onFailure = jest.fn();

  renderPdfViewer({ onFailure }).onError(new Error(message));

  expect(onFailure).toHaveBeenCalledWith(expectedFailure);
});
