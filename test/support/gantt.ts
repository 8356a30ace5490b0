import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { toIsoDate } from '@/lib/calendar/epoch-day';
import { DAY_WIDTHS } from '@/lib/gantt/time-scale';
import type { Project } from '@/lib/model/types';

import { advanceTime, renderProject, type RenderedApp } from './render-app';
import { pressControl } from './user-actions';

type RenderOptions = Parameters<typeof renderProject>[2];
type GestureEvent = Record<string, number>;

interface GanttOptions extends NonNullable<RenderOptions> {
  window?: { width?: number; height?: number; fontScale?: number };
  taskId?: string;
}

/** On the default 390-point window. */
export const LIST_WIDTH = 164;
export const ROW_HEIGHT = 46;
export const LIST_HEIGHT = 600;
const SETTLE_MS = 600;
export const HIDDEN = { includeHiddenElements: true };

/** Opens the Gantt tab on a phone in portrait, on Monday 2027-01-04. */
export async function renderGantt(project: Project, options: GanttOptions = {}): Promise<RenderedApp> {
  const { window, taskId, ...renderOptions } = options;
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 1, ...window });
  const path = taskId === undefined ? 'gantt' : `gantt?taskId=${taskId}`;
  const app = await renderProject(project, path, { today: '2027-01-04', ...renderOptions });
  const body = screen.queryByTestId('gantt-body');
  if (body !== null) fireEvent(body, 'layout', { nativeEvent: { layout: { height: LIST_HEIGHT } } });
  await advanceTime(SETTLE_MS);
  return app;
}

export function getRow(taskName: string) {
  return screen.getByTestId(`task-row-${taskName}`);
}

/** Returns the names of the mounted task rows, top to bottom. */
export function listRowNames(): string[] {
  const getTop = (element: ReturnType<typeof getRow>): number =>
    StyleSheet.flatten(element.props.style)?.top ?? getTop(element.parent!);
  const rows = screen.queryAllByTestId(/^task-row-/).sort((first, second) => getTop(first) - getTop(second));
  return rows.map((row) => row.props.testID.replace('task-row-', ''));
}

export async function pressRow(taskName: string): Promise<void> {
  fireEvent.press(getRow(taskName));
  await advanceTime(SETTLE_MS);
}

/** Scrolls the list so that `rowIndex` is at the top, as the user does. */
export async function scrollToRow(rowIndex: number): Promise<void> {
  const contentOffset = { x: 0, y: rowIndex * ROW_HEIGHT };
  fireEvent.scroll(screen.getByTestId('gantt-rows'), { nativeEvent: { contentOffset } });
  await advanceTime(SETTLE_MS);
}

/** Runs an action of the selected task's More menu. */
export async function pressMenuAction(label: string | RegExp): Promise<void> {
  await pressControl('More');
  await pressControl(label);
}

export async function runAccessibilityAction(element: ReturnType<typeof getRow>, label: string): Promise<void> {
  const { name } = element.props.accessibilityActions.find((action: { label: string }) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await advanceTime(SETTLE_MS);
}

/** Returns the props of the paths that a row draws, by shape kind. */
export function getShapes(
  taskName: string,
): Record<string, { d: string; fill: string; stroke: string; strokeWidth: number }> {
  const drawing = screen.queryByTestId(`row-drawing-${taskName}`, HIDDEN);
  const paths = drawing === null ? [] : within(drawing).UNSAFE_getAllByType(Path);
  return Object.fromEntries(paths.map(({ props }) => [props.testID.replace('shape-', ''), props]));
}

/** Returns the date at `x` points from the chart's left edge. It needs the real Reanimated. */
export function getDateAt(x: number, dayWidth = DAY_WIDTHS.week): string {
  const [layer] = screen.getAllByTestId('time-layer');
  const [{ translateX }] = getAnimatedStyle(layer).transform as [{ translateX: number }];
  return toIsoDate(Math.floor((x - translateX) / dayWidth));
}

/** Activates a gesture without releasing it, which the library's `fireGestureHandler` cannot do. */
export async function startGesture(testId: string, startEvent: GestureEvent = {}) {
  const { handlerTag } = getByGestureTestId(testId);
  let event: GestureEvent = { translationX: 0, translationY: 0, velocityX: 0, scale: 1, absoluteX: 270, y: 22 };

  async function emitEvent(eventName: string, changes: GestureEvent, states: object): Promise<void> {
    event = { ...event, ...changes };
    await act(async () => DeviceEventEmitter.emit(eventName, { ...event, ...states, handlerTag }));
    await advanceTime();
  }
  const changeState = (oldState: State, state: State, changes: GestureEvent = {}) =>
    emitEvent('onGestureHandlerStateChange', changes, { oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN, startEvent);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    move: (changes: GestureEvent) => emitEvent('onGestureHandlerEvent', changes, { state: State.ACTIVE }),
    release: (changes?: GestureEvent) => changeState(State.ACTIVE, State.END, changes),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED),
  };
}

/** Starts a gesture, moves once and releases. */
export async function performGesture(testId: string, changes: GestureEvent, startEvent?: GestureEvent): Promise<void> {
  const gesture = await startGesture(testId, startEvent);
  await gesture.move(changes);
  await gesture.release();
  await advanceTime(SETTLE_MS);
}
