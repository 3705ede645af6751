export const BIOMETRIC_TYPES = {
  faceId: { name: 'Face ID', icon: 'scan-outline' },
  touchId: { name: 'Touch ID', icon: 'finger-print-outline' },
  fingerprint: { name: 'fingerprint', icon: 'finger-print-outline' },
  face: { name: 'face unlock', icon: 'scan-outline' },
  generic: { name: 'fingerprint or face', icon: 'finger-print-outline' },
} as const;

export const AUTHENTICATION_MESSAGES = {
  success: undefined,
  cancelled: undefined,
  failed: 'We couldn’t confirm it’s you. Try again.',
  unavailable: 'This phone has no passcode. Set one in the phone’s settings, then try again.',
} as const;
