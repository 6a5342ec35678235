import { findSizeError, postFiles } from './files.js';

const BASE_PATH = '/back-office';
const PREVIEW_TAG_BY_SOURCE = { image: 'img', audio: 'audio', video: 'video' };

function createPreview(source, path, className) {
  const element = document.createElement(PREVIEW_TAG_BY_SOURCE[source]);
  const src = `${BASE_PATH}/files${path}`;
  return Object.assign(element, { src, className, alt: '', controls: true });
}

function renderOption(source, { id, text }) {
  const element = Object.assign(document.createElement('span'), { className: 'lookup-option' });
  if (id && source === 'image') {
    element.append(createPreview(source, id, 'thumbnail'));
  }
  element.append(text);
  return element;
}

function selectOption(select, { id, text }) {
  select.replaceChildren(new Option(), new Option(text, id, true, true));
  $(select).trigger('change');
}

async function uploadFile(fileInput, form) {
  const sizeError = findSizeError(fileInput);
  if (sizeError) {
    throw new Error(sizeError);
  }
  const formData = new FormData();
  formData.append('csrftoken', form.elements.csrftoken.value);
  formData.append('files', fileInput.files[0]);
  const response = await postFiles(`${BASE_PATH}/uploads/attachment`, formData);
  const body = await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

/** Saving during an upload would store the form without the file. */
function setUploading(element, form, isUploading) {
  element.querySelector('.btn').classList.toggle('btn-loading', isUploading);
  form.querySelector('.form-buttons button').disabled = Boolean(form.querySelector('.btn-loading'));
}

function initializeMedia(element, select, form) {
  const fileInput = element.querySelector('input[type="file"]');
  const status = element.querySelector('.lookup-status');

  function showPreview() {
    element.querySelector('.preview')?.remove();
    if (select.value) {
      const preview = createPreview(element.dataset.source, select.value, 'preview');
      element.querySelector('.scene').prepend(preview);
    }
  }
  $(select).on('change', showPreview);
  showPreview();

  fileInput.addEventListener('change', async () => {
    status.textContent = '';
    setUploading(element, form, true);
    try {
      selectOption(select, await uploadFile(fileInput, form));
    } catch (error) {
      status.textContent = error.message;
    } finally {
      fileInput.value = '';
      setUploading(element, form, false);
    }
  });
}

/** The page holds only the selected value, so its text is fetched. */
async function loadSelectedText(select, url) {
  const response = await fetch(`${url}?${new URLSearchParams({ id: select.value })}`);
  const [option] = (await response.json()).results;
  if (option?.id === select.value) {
    selectOption(select, option);
  }
}

export function initializeLookup(element, form) {
  const { source } = element.dataset;
  const select = element.querySelector('select');
  const url = `${BASE_PATH}/lookups/${source}`;
  $(select).select2({
    width: '100%',
    allowClear: true,
    placeholder: 'Search by name',
    templateResult: (option) => renderOption(source, option),
    ajax: {
      url,
      delay: 200,
      data: ({ term }) => ({ q: term ?? '', chapter_id: form.elements.chapter_id?.value }),
    },
  });
  if (source in PREVIEW_TAG_BY_SOURCE) {
    initializeMedia(element, select, form);
  }
  if (select.value) {
    loadSelectedText(select, url);
  }
}
