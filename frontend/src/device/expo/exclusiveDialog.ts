/** Wraps a function that opens a system dialog. A second call while one is open would throw, so it is ignored. */
export function ignoreWhileOpen<Argument, Result>(
  openDialog: (argument: Argument) => Promise<Result>,
  ignoredResult: Result,
): (argument: Argument) => Promise<Result> {
  let isOpen = false;
  return async (argument) => {
    if (isOpen) return ignoredResult;
    isOpen = true;
    try {
      return await openDialog(argument);
    } finally {
      isOpen = false;
    }
  };
}
