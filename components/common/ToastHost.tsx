import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

function ToastCard({ type, text1: message, isVisible }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  useAnnouncement(isVisible ? message : undefined);

  if (!message) return null;
  const isError = type === 'error';
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone={isError ? 'red' : 'green'} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: PAGE_MARGIN,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.toast,
    boxShadow: '0 6px 20px rgba(11, 16, 35, 0.2)',
  },
  message: { flex: 1 },
}));
