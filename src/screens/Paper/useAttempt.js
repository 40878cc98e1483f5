import { dequal } from 'dequal/lite';
import { useState } from 'react';

import { useLongTask } from '../../components/hooks/useLongTask';

/**
 * A long task on the paper. Its error goes when the paper is changed, which may have mended it.
 * @param {import('../../notebook/print/design').Design} design
 * @returns {import('../../components/hooks/useLongTask').LongTask}
 */
export function useAttempt(design) {
  const task = useLongTask();
  const [attempted, setAttempted] = useState(design);
  return {
    ...task,
    error: dequal(attempted, design) ? task.error : null,
    run(work) {
      setAttempted(design);
      return task.run(work);
    },
  };
}
