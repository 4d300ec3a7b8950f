/** A key handler that runs `actions[key]`, and leaves the browser's own shortcuts alone. */
export const onKeys = (actions) => (event) => {
  if (!actions[event.key] || event.ctrlKey || event.metaKey || event.altKey) return;
  event.preventDefault();
  event.stopPropagation();
  actions[event.key]();
};
