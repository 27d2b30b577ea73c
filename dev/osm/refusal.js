/** An API error: a status, and plain text that is repeated in the Error header. */
export class Refusal extends Error {
  constructor(status, message = '') {
    super(message);
    this.status = status;
  }
}

export const sendRefusal = (response, { status, message }) => {
  if (message) response.set('Error', message.replace(/[^ -~]/g, '?').slice(0, 1000));
  response.status(status).type('text/plain').send(message);
};
