/** Something that the developer must put right. The message is one line that says what to do. */
export class SetupProblem extends Error {
  name = 'SetupProblem';
}
