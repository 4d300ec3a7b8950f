// Keeps a slow read from undoing a change that finished while the read was under way.
let changes = 0;

export async function changeOnServer(request) {
  try {
    return await request();
  } finally {
    changes += 1;
  }
}

export async function readFromServer(request) {
  const changesBefore = changes;
  const reply = await request();
  return changes === changesBefore ? reply : readFromServer(request);
}
