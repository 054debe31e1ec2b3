/** Thrown by a route to answer with a problem document. */
export class ProblemError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string) {
    super(`Refused with status ${status} and code ${code}.`);
    this.status = status;
    this.code = code;
  }
}
