import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Coverable, LockCoverContext } from './Coverable';
import { SheetScrollView } from './SheetScrollView';

const SLIDE = { duration: 220 };
const CLOSING_DRAG_DISTANCE = 100;
const CLOSING_DRAG_VELOCITY = 800;

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Keeps `title` for screen readers only. */
  hideTitle?: boolean;
  titleAction?: ReactNode;
  /** For children that scroll by themselves, such as a PagedList. The sheet takes full height. */
  hasList?: boolean;
  /** See SheetScrollView. */
  followsEnd?: boolean;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Closes by drag, backdrop or Back. Its children are mounted only while it is open.
 * iOS presents one modal at a time, so swap a sheet's content instead of opening a second sheet.
 */
export function Sheet(props: SheetProps) {
  const lockCover = useContext(LockCoverContext);
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (props.isOpen) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [props.isOpen]);

  // A modal stays above every screen, also the one that a tapped alert opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (props.isOpen) return navigation?.addListener('blur', props.onClose);
  }, [navigation, props.isOpen, props.onClose]);

  if (!isMounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={() => !lockCover && props.onClose()}
    >
      <Coverable cover={lockCover}>
        <SheetPanel {...props} />
      </Coverable>
    </Modal>
  );
}

function SheetPanel(props: SheetProps) {
  const { isOpen, onClose, title, hideTitle, titleAction, hasList, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(isOpen ? 0 : height, SLIDE));
  }, [height, isOpen, offset]);

  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  const paddingBottom = Math.max(bottomInset, SPACING.lg);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, SLIDE));
      if (translationY > CLOSING_DRAG_DISTANCE || velocityY > CLOSING_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          style={[!hasList && styles.fill, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, hasList && styles.listPanel, slideStyle]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.dragArea}>
              <View style={styles.handle} />
              {!hideTitle && (
                <View style={styles.titleRow}>
                  <AppText
                    role="heading"
                    variant="heading"

                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  {titleAction}
                </View>
              )}
            </View>
          </GestureDetector>
          {hasList ? (
            <View style={[styles.listPanel, { paddingBottom: footer ? 0 : bottomInset }]}>
              {children}
            </View>
          ) : (
            <SheetScrollView
              followsEnd={props.followsEnd}
              paddingBottom={footer ? 0 : paddingBottom}
            >
              {children}
            </SheetScrollView>
          )}
          {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  listPanel: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  dragArea: { minHeight: MIN_TOUCH_SIZE },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.chartBar,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  titleRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },

  footer: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.lg },
}));
