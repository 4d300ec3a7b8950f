/** Returns a function that runs each job it is given once those before it have settled. */
export function oneAtATime() {
  let last = Promise.resolve();
  return (job) => {
    const run = () => job();
    last = last.then(run, run);
    return last;
  };
}
