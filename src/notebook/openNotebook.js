import { createArchives } from './backup/createArchives';
import { createFolderBackup } from './backup/folder/createFolderBackup';
import { clearAll } from './deleting/clearAll';
import { createItemDeleter } from './deleting/createItemDeleter';
import { createDraftActions } from './drafts/createDraftActions';
import { createDraftSaver } from './drafts/createDraftSaver';
import { createDraftStarter } from './drafts/createDraftStarter';
import { createDraftStore } from './drafts/createDraftStore';
import { readDraft } from './drafts/draftQueries';
import { openBrush } from './erasing/openBrush';
import { createImageReader } from './images/createImageReader';
import { createImporter } from './images/createImporter';
import { createPainter } from './images/createPainter';
import { createPreviews } from './images/createPreviews';
import { createRenderer } from './images/createRenderer';
import { createItemWriter } from './items/createItemWriter';
import { retag } from './items/retag';
import { createNameActions } from './names/createNameActions';
import { logUnexpected } from './NotebookError';
import { createPrinting } from './print/createPrinting';
import { clearMarks, markQuestion } from './print/papers';
import { createReads } from './reads';
import * as reviews from './review/reviews';
import { writeSettings } from './settings/settings';
import { createFileJobs } from './storage/createFileJobs';
import { createReservedSpace } from './storage/createReservedSpace';
import { openDatabase } from './storage/openDatabase';
import { restoreSpareCopies } from './storage/spareCopies';
import { createSubscription } from './subscription/createSubscription';

/** @import { Device } from './ports' */
/** @import { Database, Transaction } from './storage/database' */
/** @typedef {Awaited<ReturnType<typeof openNotebook>>} Notebook */

/**
 * What the notebook is built from. Each part is handed those that it needs.
 * @typedef {object} Parts
 * @property {Device} device
 * @property {Database} db
 * @property {ReturnType<typeof createReservedSpace>} reservedSpace
 * @property {import('./drafts/createDraftStore').DraftStore} drafts
 * @property {import('./storage/createFileJobs').FileJobs} fileJobs
 * @property {import('./images/createPainter').Painter} painter
 * @property {ReturnType<typeof createPreviews>} previews
 * @property {ReturnType<typeof createImporter>} importer
 * @property {ReturnType<typeof createRenderer>} renderer
 * @property {ReturnType<typeof createImageReader>} images
 * @property {import('./items/createItemWriter').ItemWriter} writer
 * @property {ReturnType<typeof createItemDeleter>} deleter
 */

/**
 * Opens the notebook and gives all that the screens may do with it.
 * @param {Device} device
 */
export async function openNotebook(device) {
  const { files, now } = device;
  const db = await openDatabase(device);
  await restoreSpareCopies(db, files, now()).catch(logUnexpected);
  const stored = await db.read(readDraft);

  const reservedSpace = createReservedSpace(db, files);
  const drafts = createDraftStore({ db, reservedSpace }, stored.draft);
  const fileJobs = createFileJobs({
    db,
    device,
    reservedSpace,
    readHeldFiles: drafts.readHeldFiles,
  });
  const painter = createPainter({ db, device });
  const previews = createPreviews({ files, painter });
  const importer = createImporter({ device, fileJobs, painter, previews });
  const renderer = createRenderer({ device, fileJobs, painter });
  const images = createImageReader({ db, device, fileJobs, renderer });
  const writer = createItemWriter({ db, device, fileJobs, renderer });
  const deleter = createItemDeleter({ db, device, drafts, fileJobs, reservedSpace });
  /** @type {Parts} */
  const parts = {
    device,
    db,
    reservedSpace,
    drafts,
    fileJobs,
    painter,
    previews,
    importer,
    renderer,
    images,
    writer,
    deleter,
  };
  const draftActions = createDraftActions(parts);
  const { salvageDraft, ...draftStarter } = createDraftStarter(parts, draftActions);

  device.exchange.sweep().catch(logUnexpected);
  if (stored.isUnreadable) {
    await salvageDraft();
  } else {
    fileJobs.clearLeftovers();
  }

  /**
   * @template {unknown[]} Args
   * @template Result
   * @param {(tx: Transaction, now: number, ...args: Args) => Promise<Result>} work
   * @returns {(...args: Args) => Promise<Result>}
   */
  const write =
    (work) =>
    (...args) =>
      db.write((tx) => work(tx, now(), ...args));

  return {
    now,
    openImage: images.open,
    openPage: previews.openPage,
    guessCorners: previews.guessCorners,
    openBrush: () => openBrush(parts),
    /** Calls back after each write that a screen could show, draft changes aside. */
    onChange: db.onChange,
    /** Calls back when a read or a write meets a damaged part of the database. */
    onDamage: db.onDamage,
    onDraftChange: drafts.subscribe,
    getDraftState: drafts.getState,

    ...createReads(db),
    ...draftStarter,
    ...draftActions,
    ...createDraftSaver(parts),
    ...createNameActions(parts),
    ...createArchives(parts),
    ...createPrinting(parts),
    ...createFolderBackup(parts),
    ...createSubscription(parts),
    ...deleter,
    retag: write(retag),
    /** @param {Partial<import('./settings/settings').Settings>} changes */
    changeSettings: (changes) => db.write((tx) => writeSettings(tx, changes)),
    /** Has those who show or schedule the reminder look again at whether it is allowed. */
    recheckReminder: () => db.write(async (tx) => tx.report('settings')),
    /** Waits for files that are on their way out. */
    measureStorage: () => fileJobs.clearLeftovers().then(files.measure),
    clearAll: () => clearAll(parts),
    rate: write(reviews.rate),
    markQuestion: write(markQuestion),
    clearMarks: write(clearMarks),
    resetSchedule: write(reviews.resetSchedule),
    markCompleted: write(reviews.markCompleted),
    undoRescheduling: write(reviews.undoRescheduling),
  };
}
