import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, View, type FlatListProps, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { READABLE_WIDTH, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Header, type HeaderProps } from './Header';
import { usePane, type Pane } from './pane';

/** Lets the last row scroll clear of the floating "+". */
const ROOM_FOR_ADD_BUTTON = 96;

interface Props {
  header: HeaderProps;
  /** Forms keep a readable width, and keep the focused field above the keyboard. */
  isForm?: boolean;
  children: ReactNode;
}

export function Page({ header, isForm, children }: Props): ReactElement {
  const styles = useStyles();
  const { gutters } = usePane();
  const scroller: ScrollViewProps = {
    contentContainerStyle: [styles.content, gutters],
    keyboardShouldPersistTaps: 'handled',
    children,
  };
  return (
    <View style={styles.page}>
      <View style={[styles.page, isForm && styles.readable]}>
        <Header {...header} />
        {/* The tab stop lets a keyboard scroll a page that has no control of its own. */}
        {isForm ? (
          <KeyboardAwareScrollView bottomOffset={space.xl} {...scroller} />
        ) : (
          <ScrollView tabIndex={0} {...scroller} />
        )}
      </View>
    </View>
  );
}

interface ListProps<Item> extends FlatListProps<Item> {
  header: HeaderProps;
  /** Stays in place between the header and the list. */
  toolbar?: ReactNode;
  /** In place of the pane's own. */
  gutters?: Pane['gutters'];
  /** When this changes, the list shows other records and goes back to its top. */
  scrollsToTopOn?: unknown;
}

export function ListPage<Item>({
  header,
  toolbar,
  gutters: ownGutters,
  scrollsToTopOn,
  ...list
}: ListProps<Item>): ReactElement {
  const styles = useStyles();
  const pane = usePane();
  const gutters = ownGutters ?? pane.gutters;
  const scroller = useRef<FlatList<Item>>(null);
  useEffect(
    () => scroller.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollsToTopOn],
  );
  return (
    <View style={styles.page}>
      <Header {...header} />
      {toolbar && <View style={[styles.toolbar, gutters]}>{toolbar}</View>}
      <FlatList
        ref={scroller}
        contentContainerStyle={[styles.content, styles.rows, gutters]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={14}
        windowSize={7}
        {...list}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.snug, paddingBottom: ROOM_FOR_ADD_BUTTON },
  rows: { gap: space.sm },
  toolbar: { gap: space.sm, paddingBottom: space.sm },
}));
