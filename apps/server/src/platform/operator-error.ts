/** Something that whoever runs the server must put right. The message is printed as it is, with no stack. */
export class OperatorError extends Error {}
