// React captures a stack trace for every element that it creates, and Jest raises the limit to 100.
// A lower limit breaks jest-expo, which finds a native module's mock through the stack trace.
Error.stackTraceLimit = 10;
