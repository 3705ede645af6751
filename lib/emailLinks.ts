import { Linking } from 'react-native';

import { showErrorToast } from './toast';

const OPENABLE_URL = /^(https?|mailto|tel):/i;
/** Punctuation at the end belongs to the sentence. */
const URL_IN_TEXT = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]'’”])/i;

/** An email comes from outside the company, so it may not open this or another app's scheme. */
export function openEmailLink(url: string): void {
  if (!OPENABLE_URL.test(url)) return;
  Linking.openURL(url).catch(() => showErrorToast('Couldn’t open this link.'));
}

export function splitAtLinks(text: string): { text: string; isLink: boolean }[] {
  return text.split(URL_IN_TEXT).map((part, index) => ({ text: part, isLink: index % 2 === 1 }));
}
