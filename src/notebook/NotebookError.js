/** A refusal whose message is written for the learner. */
export class NotebookError extends Error {
  name = 'NotebookError';
}
