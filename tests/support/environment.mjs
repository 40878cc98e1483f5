import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import initSqlite from '@sqlite.org/sqlite-wasm';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

import { compileModel } from './liteRt.mjs';

const startingZone = process.env.TZ;

/** Loads the WebAssembly engines, which cannot start inside Jest's sandbox. */
export default class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initCanvasKit();
    // Tests provoke SQLite's errors on purpose, and each is thrown as well as logged.
    globalThis.sqlite3ApiConfig = { warn() {} };
    this.global.sqlite3 = await initSqlite();
    this.global.compileModel = compileModel;
    // The sandbox's process.env is a copy, which Date does not follow.
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = startingZone ?? 'UTC';
    await super.teardown();
  }
}
