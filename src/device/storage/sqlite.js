import { mkdir } from '@dr.pogodin/react-native-fs';
import { openAsync } from '@op-engineering/op-sqlite';

import { notebookFolder } from './folder';
import { toSql } from './toSql';

/**
 * @param {() => void} _onWaiting Called when another instance holds the notebook, which a phone
 *   never allows.
 */
export async function openSql(_onWaiting) {
  await mkdir(notebookFolder());
  return toSql(openAsync({ name: 'notebook.db', location: notebookFolder() }));
}
