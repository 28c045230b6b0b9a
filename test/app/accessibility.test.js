// What the keyboard covers and what a screen reader says, which a browser does its own way.
import { device } from './fakes/device';
import { eventually, signedIn } from './support/phone';

const KEYBOARD = 300;

function openKeyboard() {
  require('react-native').DeviceEventEmitter.emit('keyboardDidShow', {
    endCoordinates: { height: KEYBOARD },
  });
}

/** The values of this style, on the node and around it. */
function stylesAround(node, name) {
  if (!node) return [];
  const value = require('react-native').StyleSheet.flatten(node.props.style)?.[name];
  return [...(value === undefined ? [] : [value]), ...stylesAround(node.parent, name)];
}

const hears = (words) =>
  eventually(() =>
    expect(require('react-native').AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(words),
    ),
  );

test('a dialog opened over the keyboard fits above it, by a height in points', async () => {
  const { app } = await signedIn();
  openKeyboard();
  await app.tap('Decline');
  const title = await app.sees('Decline this job?');
  const dialog = app.screen.getByLabelText('Decline this job?');
  const { height } = require('react-native').Dimensions.get('window');
  expect(stylesAround(title, 'maxHeight')[0]).toBeLessThan(height - KEYBOARD);
  expect(stylesAround(dialog, 'marginBottom')).toContain(KEYBOARD);
});

test('a toast is spoken', async () => {
  const { office, worker } = await signedIn();
  await eventually(() => expect(device.storage.told).toContain('"hasBegun":true'));
  await office.assignAt(worker, 'Barn');
  await hears('New job. Barn');
});

test('a field’s error and a notice are spoken', async () => {
  let barn;
  const { app, office } = await signedIn(async (it) => {
    barn = await it.worker.step(await it.office.assignAt(it.worker, 'Barn'), 'accepted');
  });
  await app.tap('Decline');
  await app.tap('Decline', 'Decline this job?');
  await hears('Give a reason for declining.');
  await app.tap('Cancel');
  await office.cancel(barn);
  await hears('The office cancelled this job.');
});
