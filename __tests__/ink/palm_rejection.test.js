import {startAnnotating} from '../support/ink';

test.each([
  [399, true],
  [400, false],
])('%i ms after pen up, isTouchBlocked is %s', async (delayMs, expected) => {
  const {ink, stylus} = await startAnnotating();

  stylus.draw([200, 200]);
  jest.advanceTimersByTime(delayMs);

  expect(ink.isTouchBlocked).toBe(expected);
});

test('touch stays blocked throughout the next stroke', async () => {
  const {ink, stylus} = await startAnnotating();

  stylus.draw([200, 200]);
  stylus.press([210, 200]);
  jest.advanceTimersByTime(900);

  expect(ink.isTouchBlocked).toBe(true);
});

test('a touch during a stylus stroke has no effect on it', async () => {
  const {stylus, finger, getPosition, getStrokes} = await startAnnotating();

  stylus.press(getPosition(0.2, 0.2));
  finger.draw([600, 600], [650, 650]);
  stylus.move(getPosition(0.3, 0.2));
  stylus.lift();

  expect(getStrokes()).toMatchObject([{points: [{x: 0.2}, {x: 0.3}]}]);
});

test('a palm that landed before the stylus leaves no stroke', async () => {
  const {stylus, finger, getPosition, getStrokes} = await startAnnotating();

  finger.press([600, 600]);
  stylus.draw(getPosition(0.2, 0.2));
  finger.lift();

  expect(getStrokes()).toMatchObject([{points: [{x: 0.2}]}]);
});

test('a finger stroke does not block touch', async () => {
  const {finger, getStrokes} = await startAnnotating();

  finger.draw([200, 200], [300, 200]);
  finger.draw([200, 300], [300, 300]);

  expect(getStrokes()).toHaveLength(2);
});
