/** Refuses a whole file. The message is written for the user and names the cause. */
export class InvalidFileError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'InvalidFileError';
  }
}
