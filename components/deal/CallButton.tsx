import { Linking } from 'react-native';

import { HeaderButton } from '@/components/common/HeaderButton';
import { buildPhoneUrl } from '@/lib/phone';
import { showErrorToast } from '@/lib/toast';

export function CallButton({ phoneNumber }: { phoneNumber: string }) {
  function startCall() {
    Linking.openURL(buildPhoneUrl(phoneNumber)).catch(() =>
      showErrorToast(`This device can’t make calls. The number is ${phoneNumber}.`),
    );
  }

  return <HeaderButton icon="call-outline" label={`Call ${phoneNumber}`} onPress={startCall} />;
}
