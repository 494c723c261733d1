// React captures a stack trace for every element that it creates, and Jest raises the limit to 100.
Error.stackTraceLimit = 10;
