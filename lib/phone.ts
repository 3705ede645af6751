/** "(212) 555-0134 x12" gives "tel:2125550134,12". The comma makes the dialer pause. */
export function buildPhoneUrl(phoneNumber: string): string {
  const parts = phoneNumber.split(/x|ext/i).map((part) => part.replace(/[^\d+]/g, ''));
  return `tel:${parts.join(',')}`;
}
