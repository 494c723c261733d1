// React captures a stack trace for every element that it creates, and Jest raises the limit to 100.
// Three frames reach from a failed query through a user step to its test. Raise it to debug an error.
Error.stackTraceLimit = 3;
