import { expect, jest, test } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  control,
  field,
  heading,
  launch,
  openTab,
  PHONE,
  press,
  resize,
  settle,
  TABLET,
  type,
} from './app';
import { stub } from './nativeModules';
import { aDream, aHabit } from '../support/records';

const journal = { habits: [aHabit(), aHabit({ name: 'Run' })] };
const panesInReach = () => ['list-pane', 'detail-pane'].filter((id) => screen.queryByTestId(id));

test('a tablet shows both panes and marks the open row; narrowed, Back leads to the list', async () => {
  await launch({ size: TABLET, journal });
  await openTab('Habits');
  expect(heading('This week')).toBeOnTheScreen();
  await press(/^Run, 0\//);
  expect(panesInReach()).toEqual(['list-pane', 'detail-pane']);
  expect(screen.getByTestId('list-pane')).toHaveStyle({ width: 350 });
  expect(control(/^Run, 0\//)).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await resize(PHONE);
  expect(panesInReach()).toEqual(['detail-pane']);
  expect(heading('Run')).toBeOnTheScreen();
  await press('Back');
  expect(panesInReach()).toEqual(['list-pane']);
});

test('resizing keeps the very same field, with what was typed', async () => {
  await launch({ size: TABLET, journal });
  await openTab('Habits');
  await press('Add habit');
  await type('Name', 'Stretch');
  const typedIn = field('Name');
  for (const size of [{ width: 820, height: 1180 }, PHONE, { width: 844, height: 390 }, TABLET]) {
    await resize(size);
    expect(field('Name') === typedIn).toBe(true);
    expect(typedIn).toHaveDisplayValue('Stretch');
  }
});

test('the "+" still shows that its menu is open after moving to the rail', async () => {
  await launch({ journal });
  await press('Add something');
  await resize(TABLET);
  const [underMenu] = screen.getAllByLabelText('Add something', { includeHiddenElements: true });
  expect(underMenu).toBeExpanded();
  await press('Add habit', 'menuitem');
  await openTab('Today');
  expect(control('Add something')).toBeCollapsed();
});

test('text at 200% falls back to one pane', async () => {
  await launch({ size: { width: 820, height: 1180, fontScale: 2 }, journal });
  await openTab('Habits');
  expect(panesInReach()).toEqual(['list-pane']);
});

const hostViews = (root, matches) =>
  root.findAll((view) => typeof view.type === 'string' && matches(view));
const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const finishMoving = () => act(() => jest.advanceTimersByTimeAsync(400));

test('on a phone the list shows through the stack, which stays drawn while a screen leaves', async () => {
  await launch({ journal });
  await openTab('Habits');
  await press(/^Run, 0\//);
  const pane = screen.getByTestId('detail-pane');
  const [stack] = hostViews(pane, ({ type }) => type === 'RNSScreenStack');
  expect(stack.props.nativeContainerBackgroundColor).toBe('transparent');
  const grounds = hostViews(stack, ({ type }) => type === 'RNSScreenContentWrapper');
  expect(grounds.map((view) => styleOf(view).backgroundColor)).toEqual(['transparent', '#E3D8CA']);

  await press('Back');
  for (let view = stack; view !== pane.parent; view = view.parent)
    expect(styleOf(view)).not.toHaveProperty('opacity');
  expect(pane).toHaveProp('pointerEvents', 'none');
});

test('on a phone the overview slides in, follows a swipe from the edge, and stays mounted', async () => {
  await launch({ journal: { dreams: [aDream()] } });
  await openTab('Dreams');
  const page = screen.getByTestId('pushed-page', { includeHiddenElements: true });
  const left = () => getAnimatedStyle(page).transform[0].translateX;
  expect(left()).toBe(PHONE.width);
  await press('Dream insights');
  await finishMoving();
  expect(left()).toBe(0);
  const title = heading('Dream insights');

  let time = 0;
  function move(previousPageX, currentPageX) {
    const finger = {
      touchActive: true,
      previousPageX,
      currentPageX,
      previousPageY: 0,
      currentPageY: 0,
      currentTimeStamp: (time += 1000),
    };
    const touchHistory = {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: time,
      touchBank: [finger],
    };
    return { touchHistory, nativeEvent: { touches: [finger] } };
  }
  /** Resolves to where the page was as the finger lifted. */
  async function swipe(from, distance) {
    const { props } = page;
    props.onStartShouldSetResponderCapture(move(from, from));
    if (!props.onMoveShouldSetResponderCapture(move(from, from + 20))) return left();
    props.onResponderGrant(move(from + 20, from + 20));
    props.onResponderMove(move(from + 20, from + 20 + distance));
    await settle();
    const reached = left();
    act(() => props.onResponderRelease(move(0, 0)));
    await finishMoving();
    return reached;
  }
  expect([await swipe(100, 234), left()]).toEqual([0, 0]);
  expect([await swipe(5, 78), left()]).toEqual([78, 0]);
  expect([await swipe(5, 234), left()]).toEqual([234, PHONE.width]);
  expect(panesInReach()).toEqual(['list-pane']);

  await resize(TABLET);
  expect(left()).toBe(0);
  expect(heading('Dream insights') === title).toBe(true);
});

test("Android cannot flatten a tab's pill, which would bring it back square", async () => {
  await launch({ journal });
  const pills = screen
    .getAllByRole('tab')
    .flatMap((tab) => hostViews(tab, (view) => styleOf(view).borderRadius > 0));
  expect(pills.map(({ props }) => props.collapsable)).toEqual(Array(5).fill(false));
});

test("the rail and the headers start below an iPad window's controls", async () => {
  const tops = () =>
    hostViews(screen.root, ({ props }) => ['main', 'navigation'].includes(props.role))
      .map(styleOf)
      .map(({ top, paddingTop = 0 }) => top + paddingTop);
  stub('WindowControls', 'topInset', 53);
  await launch({ size: { width: 1040, height: 700 }, journal });
  expect(tops()).toEqual([53, 69]);

  stub('WindowControls', 'topInset', 0);
  await resize(TABLET);
  expect(tops()).toEqual([0, 16]);
});

test('a wide window that is too short for the rail gets the bar', async () => {
  await launch({ size: { width: 1180, height: 400 }, journal });
  const [bar] = hostViews(screen.root, ({ props }) => props.role === 'navigation');
  expect(bar).toHaveStyle({ height: 52 });
  expect(within(bar).getAllByRole('tab')).toHaveLength(5);
});
