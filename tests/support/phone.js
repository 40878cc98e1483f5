import { Platform } from 'react-native';

const { setImmediate } = jest.requireActual('node:timers');

/** No real code runs on after a kill, so what this makes the app log is not held against it. */
export const KILLED = new Error('The app has been killed');

const never = () => new Promise(() => {});
const nextTurn = () => new Promise(setImmediate);

/** The simulated phone behind the native doubles: its disk, camera, clipboard and mishaps. */
class Phone {
  /** Counts the app's processes. Native calls made by an earlier one never answer. */
  process = 0;
  calls = 0;

  wipe() {
    this.kill();
    this.isDead = false;
    this.home = Platform.OS === 'ios' ? '/var/mobile/Application/A1' : '/data/user/0/app';
    this.disk = new Map();
    /** Nothing more fits, whatever is removed. */
    this.isFull = false;
    this.capacity = 1e10;
    this.languages = ['en'];
    this.mishap = null;
    this.onStatement = null;
    /** What the picker meets next: `{ bytes, name }`, or `{ error }` with one of its codes. */
    this.nextPick = null;
    /** `{ text }`, `{ bytes, type }`, or null when empty. */
    this.clipboard = null;
    /** The name of the folder that the folder picker meets next, or null to cancel. */
    this.nextFolder = null;
    this.allowedFolders = new Set();
  }

  get freeSpace() {
    const used = [...this.disk.values()].reduce((sum, bytes) => sum + bytes.length, 0);
    return this.isFull ? 0 : Math.max(this.capacity - used, 0);
  }

  /** Fills the disk with other apps' files. What the app removes is free again. */
  leaveFree(bytes) {
    this.capacity -= this.freeSpace - bytes;
  }

  get notebookFolder() {
    return `${this.home}/Documents/notebook`;
  }

  /** The notebook's image files, by the paths that the database holds. */
  get imageFiles() {
    const folder = `${this.notebookFolder}/`;
    const paths = [...this.disk.keys()].filter((path) => path.startsWith(`${folder}images/`));
    return paths.map((path) => path.slice(folder.length)).sort();
  }

  read(path) {
    return this.disk.get(`${this.notebookFolder}/${path}`);
  }

  /** Replaces a file of the notebook or, without bytes, removes it. */
  write(path, bytes) {
    const full = `${this.notebookFolder}/${path}`;
    return bytes ? this.disk.set(full, bytes) : this.disk.delete(full);
  }

  readUri(uri) {
    if (uri.startsWith('data:')) {
      return Buffer.from(uri.split(',')[1], 'base64');
    }
    return this.disk.get(decodeURIComponent(uri.replace(/^file:\/\//, '')));
  }

  /** As iOS does when it updates an app. */
  moveHome(home) {
    this.disk = new Map(
      [...this.disk].map(([path, data]) => [path.replace(this.home, home), data]),
    );
    this.home = home;
  }

  kill() {
    this.process++;
    this.isDead = true;
  }

  async restart() {
    this.kill();
    await this.settle();
    this.isDead = false;
    this.mishap = null;
  }

  /** Makes a coming write, counted from 0, `'fail'` or `'kill'` the app. */
  planMishap(kind, writesBefore) {
    this.mishap = { kind, writesBefore, hasStruck: false };
    return this.mishap;
  }

  /**
   * Runs native work at once. In an app that has been killed it throws, having done nothing.
   * @param write For a write: the `bytes` that it needs, the `error` of a full disk, and what it
   *   `leaves` when cut short.
   */
  callNow(work, write) {
    this.calls++;
    if (this.isDead) {
      throw KILLED;
    }
    const strikes = write && this.mishap && this.mishap.writesBefore-- === 0;
    if (strikes || (write && !write.frees && this.freeSpace < (write.bytes ?? 1))) {
      write.leaves?.();
      if (strikes) {
        this.mishap.hasStruck = true;
      }
      if (strikes && this.mishap.kind === 'kill') {
        this.kill();
        throw KILLED;
      }
      throw new Error(write.error);
    }
    return work();
  }

  /** Runs native work a turn later, as the real thread does. A killed app gets no answer. */
  async call(work, write) {
    const caller = this.process;
    this.calls++;
    await nextTurn();
    try {
      return caller === this.process ? this.callNow(work, write) : never();
    } catch (error) {
      return error === KILLED ? never() : Promise.reject(error);
    }
  }

  /** Native work that takes its own time. The phone is not settled before it ends. */
  async during(work) {
    let isOver = false;
    const result = work.finally(() => (isOver = true));
    do {
      await this.call(() => {});
    } while (!isOver);
    return result;
  }

  /** Resolves when the app has stopped making native calls. */
  async settle() {
    for (let quiet = 0; quiet < 3;) {
      const before = this.calls;
      await nextTurn();
      quiet = this.calls === before ? quiet + 1 : 0;
    }
  }
}

export const phone = new Phone();
