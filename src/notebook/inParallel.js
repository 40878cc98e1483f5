/**
 * Works through inputs, a few at a time. After a failure none is begun, and it rejects only when
 * those under way have ended, since they may be using what the caller then frees.
 * @template T
 * @param {T[]} inputs
 * @param {number} atOnce
 * @param {(input: T) => Promise<unknown>} work
 */
export async function inParallel(inputs, atOnce, work) {
  let next = 0;
  /** @type {unknown[]} */
  const failures = [];
  async function takeTurns() {
    while (next < inputs.length && failures.length === 0) {
      await work(inputs[next++]).catch((error) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: atOnce }, takeTurns));
  if (failures.length > 0) {
    throw failures[0];
  }
}
