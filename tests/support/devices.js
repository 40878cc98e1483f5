/** Several devices on the one simulated phone. Each has its own disk, and a clock that may be wrong. */

import { backUp } from './archives';
import { now, reopen, setNow } from './notebook';
import { phone } from './phone';

export function createDevices() {
  const devices = new Map();
  let trueTime = now();
  let inUse;

  /** Opens a device's notebook, a minute later than whatever came before. */
  async function on(name, { clockError } = {}) {
    const device = devices.get(name) ?? devices.set(name, { disk: new Map(), error: 0 }).get(name);
    device.error = clockError ?? device.error;
    trueTime += 60_000;
    setNow(trueTime + device.error);
    if (inUse !== device) {
      await phone.settle();
      await phone.restart();
      phone.disk = device.disk;
      device.notebook = await reopen();
      inUse = device;
    }
    return device.notebook;
  }

  return {
    on,
    backUpOf: async (name) => backUp(await on(name)),
    wait: (ms) => (trueTime += ms),
  };
}

/** All that a learner can see of a notebook, in an order that does not depend on the device. */
export async function seenIn(notebook) {
  const items = [];
  for (const id of (await notebook.findItemIds({})).sort()) {
    const { subjectId, updatedAt, sides, ...item } = await notebook.readItem(id);
    items.push({
      ...item,
      sides: sides.map(({ kind, crop, masks, originalPath }) => ({
        ...{ kind, crop, masks },
        photo: phone.read(originalPath).length,
      })),
      ratings: (await notebook.readReviews(id)).map((review) => review.id).sort(),
    });
  }
  const names = {};
  for (const kind of ['subjects', 'learningContents', 'reasons', 'tags']) {
    names[kind] = (await notebook.readNameList(kind)).map(({ name, subject, colour, count }) => ({
      name,
      subject,
      colour,
      count,
    }));
  }
  const papers = (await notebook.readPapers()).sort((a, b) => a.id.localeCompare(b.id));
  return { items, names, papers };
}
