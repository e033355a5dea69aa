import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOW } from '@/theme/colors';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { useOverlayFocus } from './useOverlayFocus';
import { Text } from '../common/Text';
import { useWindowLayout } from '../layout/useWindowLayout';

const DIALOG_WIDTH = 480;
const DRAG_TO_CLOSE = 48;
const FOOTER_CLEARANCE = 104;

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays in view below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  hasFields?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a wide window, in one tree. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  hasFields,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { usesDialogs } = useWindowLayout();
  const heading = useOverlayFocus();
  const dragDown = Gesture.Pan()
    .runOnJS(true)
    .enabled(!usesDialogs)
    .onEnd(({ translationY }) => translationY > DRAG_TO_CLOSE && onClose());

  const margins = {
    marginTop: insets.top + space.sm,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  const bottom = usesDialogs
    ? { marginBottom: insets.bottom + space.sm }
    : { paddingBottom: insets.bottom + space.md };
  const scroller = {
    style: styles.scroller,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    children,
  } as const;

  return (
    <>
      <Backdrop onClose={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, usesDialogs && styles.centred]}
      >
        <Appear
          rise={space.xl}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, margins, usesDialogs && styles.dialog, bottom]}
        >
          <GestureDetector gesture={dragDown}>
            <View style={styles.top} collapsable={false}>
              <View style={[styles.handle, usesDialogs && styles.hidden]} />
              <View ref={heading} accessible tabIndex={-1}>
                <Text variant="title" role="heading" aria-level={2} maxScale={1.3}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="caption" tone="secondary" maxScale={1.3}>
                    {subtitle}
                  </Text>
                ) : null}
              </View>
            </View>
          </GestureDetector>
          {hasFields ? (
            <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...scroller} />
          ) : (
            <ScrollView {...scroller} />
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Appear>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderWidth: 1,
    borderColor: colors.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: SHADOW,
  },
  dialog: {
    width: DIALOG_WIDTH,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  top: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.sm,
  },
  handle: {
    alignSelf: 'center',
    width: 48,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
  hidden: { opacity: 0 },
  scroller: { flexGrow: 0 },
  content: { gap: space.snug, paddingHorizontal: space.md, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.sm },
}));
