export type BiometricType = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'generic';

export interface BiometricSupport {
  /** Null when the device has no sensor. */
  type: BiometricType | null;
  isEnrolled: boolean;
}

/** `unavailable` means that the device has neither biometrics nor a passcode to ask for. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  getSupport(): Promise<BiometricSupport>;
  /** Shows the system prompt, which falls back to the device passcode. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
