import { findSizeError } from './files.js';

for (const select of document.querySelectorAll('select[data-navigates]')) {
  select.addEventListener('change', () => location.assign(select.value));
}

for (const button of document.querySelectorAll('[data-opens-dialog]')) {
  button.addEventListener('click', () => button.nextElementSibling.showModal());
}

for (const fileInput of document.querySelectorAll('.file-input')) {
  fileInput.addEventListener('change', () => {
    fileInput.setCustomValidity(findSizeError(fileInput));
    fileInput.reportValidity();
  });
}

// A second click would submit the form again. The back button can restore a submitted page.
for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', ({ submitter }) => {
    submitter.disabled = true;
    window.addEventListener('pageshow', () => (submitter.disabled = false), { once: true });
  });
}
