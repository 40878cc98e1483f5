// Enough to keep the codecs' threads busy while one result is written.
const AHEAD = 6;

/**
 * Makes something of each input, a few at a time, and hands the results on in order. Only a few are
 * in memory at once, and none is handed on after a failure.
 * @template Input, Result
 * @param {Input[]} inputs
 * @param {(input: Input) => Promise<Result>} make
 * @param {(result: Result, input: Input) => Promise<void>} take
 */
export async function inPipeline(inputs, make, take) {
  /** @type {Promise<Result>[]} */
  const making = [];
  let started = 0;
  for (const input of inputs) {
    while (making.length < AHEAD && started < inputs.length) {
      const result = make(inputs[started++]);
      // Its failure is thrown when its turn comes.
      result.catch(() => {});
      making.push(result);
    }
    await take(await /** @type {Promise<Result>} */ (making.shift()), input);
  }
}
