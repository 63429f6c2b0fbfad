/** Two associations of one dream cannot be merged. */
export class AssociationMergeError extends Error {
  constructor(readonly dreamTitle: string) {
    super('The joined association text is longer than MAX_ASSOCIATION_LENGTH.');
  }
}
