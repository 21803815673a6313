/** `reason` is 'empty', 'unsupported', 'damaged', 'tooLarge', 'undecodable' or 'inaccessible'. */
export class UnreadableImageError extends Error {
  constructor(reason, options) {
    super(`The image cannot be analyzed: ${reason}`, options);
    this.name = 'UnreadableImageError';
    this.reason = reason;
  }
}
