/** Something that the person running a command can put right. It is printed as one line, without a stack. */
export class OperatorError extends Error {}
