// What she and the system do to the app from outside it.
import { setTimeout as sleep } from 'node:timers/promises';
import { submitPage } from '../../../server/client/worker';
import { device, emit, isIos } from '../fakes/device';
import { fireDueNotifications } from '../fakes/notifications';
import { runOverdueTimers } from '../fakes/timers';
import { transport } from './network';

// iOS allows about five seconds.
const GRACE_MS = 2000;

/** No thumb is quicker than the effects of the frame that it sees. */
export const FRAME_MS = 30;

function enterStates(states) {
  for (const state of states) emit('appState', (device.appState = state));
}

export const leaveApp = () => enterStates(isIos() ? ['inactive', 'background'] : ['background']);

/** The app's connections end, and it hears nothing until it is back. */
export async function suspendApp() {
  leaveApp();
  await sleep(GRACE_MS);
  const suspension = {};
  suspension.ended = new Promise((resolve) => (suspension.end = resolve));
  device.suspension = suspension;
  emit('suspended');
}

function wake() {
  device.suspension?.end();
  device.suspension = undefined;
  // The worst order: before the app has heard that it is back.
  runOverdueTimers();
}

export function returnToApp() {
  wake();
  enterStates(['active']);
}

/** Gives the task's result: 1 for success. */
export function runBackgroundTask() {
  device.isRunningTask = true;
  wake();
  return [...device.tasks.values()][0].run().finally(() => (device.isRunningTask = false));
}

/** The notifications that she would see on pulling down the shade. */
export const shade = () =>
  [...device.notifications.shown.values()].map(({ identifier, content, channel, buttons }) => ({
    identifier,
    title: content.title,
    body: content.body,
    channel,
    buttons: buttons?.map(({ buttonTitle }) => buttonTitle),
  }));

export const swipeAway = ({ identifier }) => device.notifications.shown.delete(identifier);

/** Taps a notification, or its button with this title. Android leaves it showing after a button. */
export function tapNotification({ identifier }, title) {
  const request = device.notifications.shown.get(identifier);
  const button = title && request.buttons.find(({ buttonTitle }) => buttonTitle === title);
  if (!button || isIos()) swipeAway(request);
  device.notifications.lastTap = {
    actionIdentifier: button?.identifier ?? 'expo.modules.notifications.actions.DEFAULT',
    notification: { request },
  };
  emit('notificationTap', device.notifications.lastTap);
  if (!button || button.options.opensAppToForeground) returnToApp();
}

/** Sets the phone's clock, which then runs on. The test must restore its mocks. */
export function moveClockTo(instant) {
  const ahead = new Date(instant) - new Date();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + ahead);
  return fireDueNotifications();
}

/** She types her password into the real hosted page. Gives the link that it ends on. */
export const submitSignInPage = async (password) =>
  (await submitPage(transport, device.signInPage, { password })).headers.location;

export function openLink(url) {
  device.lastLink = url;
  emit('link', { url });
  returnToApp();
}

/** Android's Back button. Gives `left` or `stayed`. */
export async function pressBack() {
  await sleep(FRAME_MS);
  const { BackHandler, DeviceEventEmitter } = require('react-native');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  exitApp.mockClear();
  DeviceEventEmitter.emit('hardwareBackPress');
  return exitApp.mock.calls.length > 0 ? 'left' : 'stayed';
}
