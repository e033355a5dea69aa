import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOW } from '@/theme/colors';
import { radius, SHEET_GUTTER, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Appear } from './Appear';
import { Backdrop } from './Backdrop';
import { SheetHeader, type SheetTitles } from './SheetHeader';
import { useOutlineReport } from './sheetOutline';
import { SheetScroller } from './SheetScroller';
import { useOverlayFocus } from './useOverlayFocus';
import { useWindowLayout } from '../layout/useWindowLayout';
import { useKeyboardHeight } from '../platform/useKeyboardHeight';

const DIALOG_WIDTH = 480;
const DRAG_TO_CLOSE = 48;
/** What a title, one labelled field and a footer need. */
const LEAST_ROOM = 260;

const stayOpen = (): void => undefined;

interface Props extends SheetTitles {
  /** Without it, the user cannot close the sheet. */
  onClose?: () => void;
  /** Stays in view below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  /** The footer has its own way out, so the title needs no close button. */
  hasCancel?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog on a wide window, in one tree. */
export function Sheet({ onClose, footer, hasCancel, children, ...titles }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { usesDialogs } = useWindowLayout();
  const { height } = useWindowDimensions();
  const keyboard = useKeyboardHeight();
  const titleRef = useOverlayFocus();
  const report = useOutlineReport();
  const dragDown = Gesture.Pan()
    .runOnJS(true)
    .enabled(!usesDialogs)
    .onEnd(({ translationY }) => translationY > DRAG_TO_CLOSE && onClose?.());

  const margins = { marginLeft: insets.left, marginRight: insets.right };
  const homeBar = keyboard > 0 ? 0 : insets.bottom;
  // On a phone on its side, the keyboard leaves room for the field alone, so the rest scrolls too.
  const isCramped = keyboard > 0 && height - keyboard - insets.top < LEAST_ROOM;

  const header = (
    <SheetHeader
      {...titles}
      titleRef={titleRef}
      onClose={hasCancel ? undefined : onClose}
      onLayout={report('header')}
    />
  );

  return (
    <>
      <Backdrop onClose={onClose ?? stayOpen} />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.frame}>
        <View
          style={[styles.gap, { flexBasis: insets.top + space.sm }]}
          onLayout={report('above')}
        />
        <Appear
          rise={space.xl}
          role="dialog"
          aria-label={titles.title}
          onAccessibilityEscape={onClose}
          onLayout={report('whole')}
          style={[styles.sheet, margins, usesDialogs && styles.dialog]}
        >
          <GestureDetector gesture={dragDown}>
            <View style={styles.top} collapsable={false}>
              {!isCramped && header}
            </View>
          </GestureDetector>
          <SheetScroller>
            {isCramped && header}
            {children}
            {isCramped && footer}
          </SheetScroller>
          <View
            style={{ paddingBottom: space.md + (usesDialogs ? 0 : homeBar) }}
            onLayout={report('footer')}
          >
            {!isCramped && footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </Appear>
        {usesDialogs && <View style={[styles.gap, { flexBasis: homeBar + space.sm }]} />}
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1 },
  gap: { flexGrow: 1, pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: SHADOW,
  },
  dialog: {
    alignSelf: 'center',
    width: DIALOG_WIDTH,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  top: { paddingHorizontal: SHEET_GUTTER },
  footer: { gap: space.sm, paddingHorizontal: SHEET_GUTTER, paddingTop: space.sm },
}));
