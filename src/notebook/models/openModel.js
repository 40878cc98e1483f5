import { unlessCancelled } from '../progress';

/** @import { Model, ModelName, Models, Tensor } from '../ports' */
/** @typedef {ReturnType<typeof openModel>} OpenModel */

/**
 * Runs a model, until `close`. A run takes a copy that is free, and loads another if there is none.
 * So runs may overlap, and one that hangs holds up no other.
 * @param {Models} models
 * @param {ModelName} name
 */
export function openModel(models, name) {
  /** @type {Promise<Model>[]} */
  const copies = [];
  function loadCopy() {
    const copy = models.load(name);
    copies.push(copy);
    return copy;
  }
  const free = [loadCopy()];

  /** @param {Tensor[]} inputs */
  async function runOnCopy(inputs) {
    const copy = free.pop() ?? loadCopy();
    const outputs = await (await copy).run(inputs);
    free.push(copy);
    return outputs;
  }

  return {
    /** Rejects if the model cannot load. */
    ready: free[0].then(() => {}),

    /** @type {(inputs: Tensor[], signal?: AbortSignal) => Promise<Tensor[]>} */
    run: (inputs, signal) => unlessCancelled(runOnCopy(inputs), signal),

    close() {
      copies.splice(0).forEach((copy) =>
        copy.then(
          (model) => model.close(),
          () => {},
        ),
      );
    },
  };
}
