/** Wraps a function that opens a system dialog. While one is open, a call goes to `handleOverlap` instead. */
export function allowOneAtATime<Argument, Result>(
  openDialog: (argument: Argument) => Promise<Result>,
  handleOverlap: () => Result,
): (argument: Argument) => Promise<Result> {
  let isOpen = false;
  return async (argument) => {
    if (isOpen) return handleOverlap();
    isOpen = true;
    try {
      return await openDialog(argument);
    } finally {
      isOpen = false;
    }
  };
}
