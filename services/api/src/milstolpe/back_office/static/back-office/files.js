const MEGABYTE = 1024 * 1024;

/** Returns a message if the chosen files exceed the input's `data-max-megabytes`, else ''. */
export function findSizeError(fileInput) {
  const maxMegabytes = Number(fileInput.dataset.maxMegabytes);
  const byteCount = [...fileInput.files].reduce((sum, file) => sum + file.size, 0);
  return byteCount > maxMegabytes * MEGABYTE ? `That is more than ${maxMegabytes} MB.` : '';
}

/** Resolves to a 200 or 422 response. Otherwise rejects with a message for the editor. */
export async function postFiles(url, formData) {
  const response = await fetch(url, { method: 'POST', body: formData }).catch(() => {
    throw new Error('The file could not be sent. Check the connection and choose it again.');
  });
  if (response.redirected) {
    throw new Error('You are signed out. Sign in in another tab and try again.');
  }
  if (!response.ok && response.status !== 422) {
    throw new Error(`The server refused the file (${response.status}). Reload and try again.`);
  }
  return response;
}
