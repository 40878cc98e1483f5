/** Files that the notebook makes for other apps. None that has failed is left behind. */

/** @import { Exchange, OutgoingFile } from '../ports' */
/** @typedef {{ uri: string, name: string, mimeType: string }} NamedFile */
/** @typedef {(file: NamedFile) => Promise<boolean>} Deliver False when the learner cancels. */

/**
 * @template {object} Result
 * @param {Exchange} exchange
 * @param {Omit<NamedFile, 'uri'>} kind
 * @param {(file: OutgoingFile) => Promise<Result>} write
 */
export async function writeOutgoing(exchange, { name, mimeType }, write) {
  const outgoing = await exchange.create(name);
  try {
    const result = await write(outgoing);
    const file = { uri: await outgoing.finish(), name, mimeType };
    return { ...result, file, discard: outgoing.discard };
  } catch (error) {
    await outgoing.discard();
    throw error;
  }
}

/**
 * The receiving app may read the file later, so one that is taken stays until the next start.
 * @param {{ file: NamedFile, discard: () => Promise<void> }} outgoing
 * @param {Deliver} share
 */
export async function shareOutgoing({ file, discard }, share) {
  let isTaken = false;
  try {
    isTaken = await share(file);
    return isTaken;
  } finally {
    if (!isTaken) {
      await discard();
    }
  }
}
