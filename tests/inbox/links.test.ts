import { Linking } from 'react-native';

import { openEmailLink } from '@/lib/emailLinks';

test.each(['tranche://deals/1', 'javascript:run()', 'file:///private', 'intent://scan'])(
  'an email cannot open %s',
  (url) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

    openEmailLink(url);

    expect(openUrl).not.toHaveBeenCalled();
  },
);
