import Pdf from 'react-native-pdf';

import { MAX_ZOOM, MIN_ZOOM } from '@/constants/documents';
import type { PdfViewerProps } from '@/lib/adapters/pdfViewer';

const FIT_WIDTH = 0;
/** react-native-pdf tells the two failures apart only in its message. */
const PASSWORD_MESSAGE = 'Password required';

export function PdfViewer({ uri, zoom, backgroundColor, onPageChange, onFailure }: PdfViewerProps) {
  return (
    <Pdf
      source={{ uri, cache: false }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      scale={zoom}
      minScale={MIN_ZOOM}
      maxScale={MAX_ZOOM}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={({ message }) =>
        onFailure(message.includes(PASSWORD_MESSAGE) ? 'password_protected' : 'damaged')
      }
      style={{ flex: 1, backgroundColor }}
    />
  );
}
