import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { READABLE_WIDTH, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Header, type HeaderProps } from './Header';
import { usePane, type Pane } from './pane';
import { KeeperContext, KeptRow, useKeptPlace } from './useKeptPlace';
import { ScrollerContext } from '../forms/scroller';

/** Lets the last row scroll clear of the floating "+". */
const ROOM_FOR_ADD_BUTTON = 96;

interface Props {
  header: HeaderProps;
  /** Forms keep a readable width, and keep the focused field above the keyboard. */
  isForm?: boolean;
  children: ReactNode;
}

function FormScroller(content: ScrollViewProps): ReactElement {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <ScrollerContext value={scroller}>
      <KeyboardAwareScrollView ref={scroller} bottomOffset={space.xl} {...content} />
    </ScrollerContext>
  );
}

export function Page({ header, isForm, children }: Props): ReactElement {
  const styles = useStyles();
  const { gutters } = usePane();
  const scroller = useRef<ScrollView>(null);
  const { scrollProps, frameProps } = useKeptPlace((y) =>
    scroller.current?.scrollTo({ y, animated: false }),
  );
  const content: ScrollViewProps = {
    contentContainerStyle: [styles.content, gutters],
    keyboardShouldPersistTaps: 'handled',
    children,
  };
  return (
    <View style={styles.page} {...frameProps}>
      <View style={[styles.page, isForm && styles.readable]}>
        <Header {...header} />
        {/* The tab stop lets a keyboard scroll a page that has no control of its own. */}
        {isForm ? (
          <FormScroller {...content} />
        ) : (
          <ScrollView ref={scroller} tabIndex={0} {...scrollProps} {...content} />
        )}
      </View>
    </View>
  );
}

/** Padding, not `gap`: a long list finds no row at an offset that falls in a gap, and loses its place. */
const ROW_SPACING = { paddingBottom: space.sm };

function SpacedRow<Item>(cell: CellRendererProps<Item>): ReactElement {
  return <KeptRow {...cell} style={[cell.style, ROW_SPACING]} />;
}

interface ListProps<Item> extends Omit<
  FlatListProps<Item>,
  'onScroll' | 'onLayout' | 'onContentSizeChange' | 'CellRendererComponent'
> {
  header: HeaderProps;
  /** Stays in place between the header and the list. */
  toolbar?: ReactNode;
  /** In place of the pane's own. */
  gutters?: Pane['gutters'];
  /** When this changes, the list shows other records and goes back to its top. */
  scrollsToTopOn?: unknown;
  /** When this changes, the rows are of another kind, and none that was drawn is kept. */
  startsAfreshOn?: string;
  /** The rows form one card, with no gap between them. */
  isJoined?: boolean;
  /** What `keyExtractor` gives for the open record, whose row is brought into view. */
  selectedKey?: string;
  /** When this changes, that row is brought into view again. */
  revealsOn?: unknown;
}

export function ListPage<Item>({
  header,
  toolbar,
  gutters: ownGutters,
  scrollsToTopOn,
  startsAfreshOn,
  isJoined,
  selectedKey,
  revealsOn,
  ...list
}: ListProps<Item>): ReactElement {
  const styles = useStyles();
  const pane = usePane();
  const gutters = ownGutters ?? pane.gutters;
  const scroller = useRef<FlatList<Item>>(null);
  const { keeper, scrollProps, frameProps } = useKeptPlace((offset) =>
    scroller.current?.scrollToOffset({ offset, animated: false }),
  );
  useEffect(() => keeper.goToTop(), [keeper, scrollsToTopOn, startsAfreshOn]);

  const index = Array.from(selectedKey === undefined ? [] : (list.data ?? [])).findIndex(
    (item, place) => list.keyExtractor?.(item, place) === selectedKey,
  );
  const key = index < 0 ? undefined : selectedKey;
  const reveal = useEffectEvent(() => keeper.reveal(key === undefined ? key : { key, index }));
  useEffect(() => reveal(), [key, revealsOn]);

  return (
    <View style={styles.page} {...frameProps}>
      <Header {...header} />
      {toolbar && <View style={[styles.toolbar, gutters]}>{toolbar}</View>}
      <KeeperContext value={keeper}>
        <FlatList
          key={startsAfreshOn}
          ref={scroller}
          contentContainerStyle={[styles.content, styles.rows, gutters]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          initialNumToRender={14}
          windowSize={7}
          CellRendererComponent={isJoined ? KeptRow : SpacedRow}
          ListHeaderComponentStyle={!isJoined && ROW_SPACING}
          {...scrollProps}
          {...list}
        />
      </KeeperContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.snug, paddingBottom: ROOM_FOR_ADD_BUTTON },
  rows: { gap: 0 },
  toolbar: { gap: space.sm, paddingBottom: space.sm },
}));
