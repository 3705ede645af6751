export const PHONE_FRAME_ID = 'phone';

/** The fakes and the runtime of the app inside the phone frame. */
export function getPreview(): Window['preview'] {
  const frame = document.getElementById(PHONE_FRAME_ID) as HTMLIFrameElement;
  if (!frame.contentWindow?.preview) throw new Error('The app in the phone frame has not loaded.');
  return frame.contentWindow.preview;
}
