import { postFiles } from './files.js';

const form = document.querySelector('#import-form');
const result = document.querySelector('#import-result');

function showError(message) {
  const notice = document.createElement('div');
  Object.assign(notice, { className: 'notice danger', role: 'alert', textContent: message });
  result.replaceChildren(notice);
}

// A preview holds the import button, so it must not outlive the file that it describes.
form.elements.files.addEventListener('change', () => result.replaceChildren());

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  const button = event.submitter;
  button.classList.add('btn-loading');
  form.inert = true;
  try {
    const response = await postFiles(button.formAction, new FormData(form));
    result.innerHTML = await response.text();
  } catch (error) {
    showError(error.message);
  } finally {
    button.classList.remove('btn-loading');
    form.inert = false;
  }
});
