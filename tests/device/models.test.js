import { models } from '../../src/device/models/models';

const grey = (level) => new Uint8Array(512 * 512 * 4).fill(level);

test('a model gives typed outputs, which its next run leaves alone', async () => {
  const model = await models.load('eraser');
  const [facts, patch] = await model.run([grey(250)]);
  expect([facts.constructor.name, patch.constructor.name]).toEqual(['Float32Array', 'Uint8Array']);

  patch.fill(7);
  await model.run([grey(90)]);
  expect(patch.every((value) => value === 7)).toBe(true);
});

test.each([
  ['size', new Uint8Array(12)],
  ['type', new Float32Array(512 * 512 * 4)],
])('an input of the wrong %s is refused', async (_fault, input) => {
  const model = await models.load('eraser');
  await expect(model.run([input])).rejects.toThrow('must be 1048576 values of uint8');
});
